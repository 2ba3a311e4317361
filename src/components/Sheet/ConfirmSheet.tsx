import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button/Button';
import {ErrorNotice} from '../Notice/ErrorNotice';
import {AppText} from '../Text/AppText';
import {Sheet} from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose(): void;
  onConfirm(): void;
  title: string;
  /** What will happen, including what happens to any money. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  /** The failure of the last attempt. */
  error?: Error | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  onConfirm,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  isConfirmDisabled,
  error = null,
  children,
}: ConfirmSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            isLoading={isLoading}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.notNow')}
            variant="tonal"
            isDisabled={isLoading}
            onPress={onClose}
          />
        </>
      }>
      <AppText tone="soft">{message}</AppText>
      {children}
      <ErrorNotice error={error} />
    </Sheet>
  );
}
