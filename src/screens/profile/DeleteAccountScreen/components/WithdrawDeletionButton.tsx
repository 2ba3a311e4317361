import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/Button/Button';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {showToast} from '../../../../utils/helpers/toast';
import {useWithdrawDeletion} from '../../../../utils/hooks/Account/useDeletionRequest';

export function WithdrawDeletionButton(): ReactElement {
  const {t} = useTranslation();
  const withdrawMutation = useWithdrawDeletion();

  function withdrawRequest(): void {
    withdrawMutation.mutate(undefined, {
      onSuccess: () =>
        showToast('success', t('account.deletion.pending.withdrawn')),
    });
  }

  return (
    <>
      <ErrorNotice error={withdrawMutation.error} />
      <Button
        label={t('account.deletion.pending.withdraw')}
        isLoading={withdrawMutation.isPending}
        onPress={withdrawRequest}
      />
    </>
  );
}
