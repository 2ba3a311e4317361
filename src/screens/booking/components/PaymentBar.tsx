import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatRupees} from '../../../../domain/rules/format';
import {Button} from '../../../components/Button/Button';
import {ErrorNotice} from '../../../components/Notice/ErrorNotice';
import {Notice} from '../../../components/Notice/Notice';
import {OfflineHint} from '../../../components/Notice/OfflineHint';
import type {PaymentFlow} from '../../../utils/hooks/Payment/usePaymentFlow';
import {useIsOnline} from '../../../utils/hooks/useIsOnline';

interface PaymentBarProps {
  flow: PaymentFlow;
  amount: number;
}

function PaymentNotice({flow}: {flow: PaymentFlow}): ReactNode {
  const {t} = useTranslation();
  if (flow.error) {
    return <ErrorNotice error={flow.error} />;
  }
  switch (flow.phase) {
    case 'checking':
      return (
        <Notice
          tone="violet"
          icon={Clock}
          title={t('booking.payment.checking.title')}
          message={t('booking.payment.checking.message')}
        />
      );
    case 'failed':
      return (
        <Notice
          tone="danger"
          icon={Danger}
          title={t('booking.payment.failed.title')}
          message={t('booking.payment.failed.message')}
        />
      );
    default:
      return null;
  }
}

export function PaymentBar({flow, amount}: PaymentBarProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const phase = flow.error ? 'failed' : flow.phase;
  return (
    <>
      <PaymentNotice flow={flow} />
      <Button
        label={t(`booking.payment.actions.${phase}`, {
          amount: formatRupees(amount),
        })}
        variant={phase === 'checking' ? 'outlined' : 'filled'}
        isLoading={phase === 'opening'}
        isDisabled={!isOnline}
        onPress={flow.openGateway}
      />
      <OfflineHint message={t('booking.payment.offline')} />
    </>
  );
}
