import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../../../../../domain/rules/limits';
import {Button} from '../../../../components/Button/Button';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import {useRequestDeletion} from '../../../../utils/hooks/Account/useDeletionRequest';

export function RequestDeletionButton(): ReactElement {
  const {t} = useTranslation();
  const requestMutation = useRequestDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    requestMutation.reset();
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
        onConfirm={requestMutation.mutate}
        title={t('account.deletion.confirm.title')}
        message={t('account.deletion.confirm.message', LIMITS)}
        confirmLabel={t('account.deletion.confirm.action')}
        cancelLabel={t('account.deletion.confirm.cancel')}
        isLoading={requestMutation.isPending}
        error={requestMutation.error}
      />
    </>
  );
}
