import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatRupees} from '../../../../../domain/rules/format';
import {getShareBalance, type Share} from '../../../../../domain/rules/split';
import {Button} from '../../../../components/Button/Button';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import {useIsOnline} from '../../../../utils/hooks/useIsOnline';

interface SettleButtonProps {
  share: Share;
  onSettle(): void;
}

/** Asks first, because settling overwrites the amount that the friend had paid. */
export function SettleButton({
  share,
  onSettle,
}: SettleButtonProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const balance = getShareBalance(share);
  const direction = balance > 0 ? 'received' : 'returned';
  const values = {name: share.name, amount: formatRupees(Math.abs(balance))};
  return (
    <>
      <Button
        isCompact
        variant="tonal"
        label={t('organiser.split.shares.settle')}
        accessibilityLabel={t('organiser.split.shares.settleWith', values)}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('organiser.split.settle.title', values)}
        message={t(`organiser.split.settle.${direction}.message`, values)}
        confirmLabel={t(`organiser.split.settle.${direction}.confirm`, values)}
        onConfirm={onSettle}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
