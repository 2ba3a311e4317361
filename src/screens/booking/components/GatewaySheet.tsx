import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {endGatewaySession} from '../../../store/paymentStore';
import type {PaymentFlow} from '../../../utils/hooks/Payment/usePaymentFlow';
import {useAdapters} from '../../../utils/hooks/useAdapters';

/** Keep it mounted when the hold ends, so that a payment in progress is not interrupted. */
export function GatewaySheet({flow}: {flow: PaymentFlow}): ReactNode {
  const {t} = useTranslation();
  const {PaymentSheet} = useAdapters();
  const navigation = useNavigation();

  // A confirmation replaces the screen without a call to `closeGateway`.
  useEffect(
    () => navigation.addListener('beforeRemove', endGatewaySession),
    [navigation],
  );
  return (
    flow.order && (
      <PaymentSheet
        checkoutUrl={flow.order.checkoutUrl}
        returnUrl={flow.order.returnUrl}
        labels={{
          title: t('booking.payment.sheet.title'),
          loadError: t('booking.payment.sheet.loadError'),
          noUpiApp: t('booking.payment.sheet.noUpiApp'),
          close: t('common.close'),
          retry: t('common.retry'),
        }}
        onClose={flow.closeGateway}
      />
    )
  );
}
