import type {Payment} from '../../../../domain/api/payments';
import {usePaymentStore} from '../../../store/paymentStore';

/** `checking`: an order exists, so the player may have paid. Only the webhook reports the result. */
export type OrderPhase = 'unpaid' | 'checking' | 'failed';

/** A failure counts only if it followed the last opening of the order. */
export function useOrderPhase(payment: Payment | null): OrderPhase {
  const openedOrder = usePaymentStore(({openedOrders}) =>
    openedOrders.find(({orderId}) => orderId === payment?.gatewayOrderId),
  );
  if (!payment?.gatewayOrderId) {
    return 'unpaid';
  }
  return payment.failedAttemptCount > (openedOrder?.failedAttemptCount ?? 0)
    ? 'failed'
    : 'checking';
}
