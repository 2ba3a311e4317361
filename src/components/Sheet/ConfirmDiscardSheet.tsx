import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from './ConfirmSheet';

interface ConfirmDiscardSheetProps {
  isOpen: boolean;
  onClose(): void;
  onConfirm(): void;
}

export function ConfirmDiscardSheet(
  props: ConfirmDiscardSheetProps,
): ReactElement {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
    />
  );
}
