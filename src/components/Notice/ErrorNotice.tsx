import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../utils/helpers/errors';
import {Notice} from './Notice';

interface ErrorNoticeProps {
  /** Nothing is rendered for null. */
  error: Error | null;
  onRetry?(): void;
}

export function ErrorNotice({error, onRetry}: ErrorNoticeProps): ReactNode {
  const {t} = useTranslation();
  return (
    error && (
      <Notice
        tone="danger"
        icon={Danger}
        message={getErrorMessage(error)}
        action={onRetry && {label: t('common.retry'), onPress: onRetry}}
      />
    )
  );
}
