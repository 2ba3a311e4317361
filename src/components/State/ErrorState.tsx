import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../utils/helpers/errors';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  error: Error;
  onRetry(): void;
}

export function ErrorState({error, onRetry}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      isError
      icon={CloudCross}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
