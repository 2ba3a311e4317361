import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../../../../../domain/rules/limits';
import {Button} from '../../../../components/Button/Button';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import {showToast} from '../../../../utils/helpers/toast';
import {
  useRequestDeletion,
  useWithdrawDeletion,
} from '../../../../utils/hooks/Account/useDeletionRequest';

export function RequestDeletionButton(): ReactElement {
  const {t} = useTranslation();
  const request = useRequestDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    request.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('account.deletion.request')}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={request.mutate}
        title={t('account.deletion.confirm.title')}
        message={t('account.deletion.confirm.message', LIMITS)}
        confirmLabel={t('account.deletion.confirm.action')}
        cancelLabel={t('account.deletion.confirm.cancel')}
        isLoading={request.isPending}
        error={request.error}
      />
    </>
  );
}

export function WithdrawDeletionButton(): ReactElement {
  const {t} = useTranslation();
  const withdrawal = useWithdrawDeletion();

  function withdrawRequest(): void {
    withdrawal.mutate(undefined, {
      onSuccess: () =>
        showToast('success', t('account.deletion.pending.withdrawn')),
    });
  }

  return (
    <>
      <ErrorNotice error={withdrawal.error} />
      <Button
        label={t('account.deletion.pending.withdraw')}
        isLoading={withdrawal.isPending}
        onPress={withdrawRequest}
      />
    </>
  );
}
