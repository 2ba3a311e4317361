import {useMutation} from '@tanstack/react-query';
import type {CheckoutOrder, Payment} from '../../../../domain/api/payments';
import {invalidateQueries} from '../../../services/cache/invalidateQueries';
import {queryKeys} from '../../../services/cache/queryKeys';
import {paymentService} from '../../../services/paymentService';
import {usePaymentStore} from '../../../store/paymentStore';

/** `checking`: an order exists, so the player may have paid. Only the webhook can tell. */
export type PaymentPhase = 'unpaid' | 'opening' | 'checking' | 'failed';

export interface PaymentFlow {
  phase: PaymentPhase;
  /** Set while the gateway is open. */
  order: CheckoutOrder | undefined;
  /** Why the gateway did not open. */
  error: Error | null;
  openGateway(): void;
  closeGateway(): void;
}

/** Pays the booking's hold or pending move, whose current `payment` the caller polls. */
export function usePaymentFlow(
  bookingId: string,
  payment: Payment | null,
): PaymentFlow {
  const lastAttempt = usePaymentStore(state => state.lastAttempt);
  const refetchBooking = (): void =>
    invalidateQueries(queryKeys.booking(bookingId));
  const opening = useMutation({
    mutationFn: async (failedAttemptCount: number) => {
      const order = await paymentService.payBooking({params: {id: bookingId}});
      // Resolves once the state is stored, which must precede a redirect.
      await usePaymentStore.setState({
        lastAttempt: {orderId: order.orderId, failedAttemptCount},
      });
      return order;
    },
    onSettled: refetchBooking,
  });

  function getPhase(): PaymentPhase {
    if (opening.isPending || opening.isSuccess) {
      return 'opening';
    }
    if (!payment?.gatewayOrderId) {
      return 'unpaid';
    }
    const earlierFailureCount =
      lastAttempt?.orderId === payment.gatewayOrderId
        ? lastAttempt.failedAttemptCount
        : 0;
    return payment.failedAttemptCount > earlierFailureCount
      ? 'failed'
      : 'checking';
  }

  return {
    phase: getPhase(),
    order: opening.data,
    error: opening.error,
    openGateway: () => opening.mutate(payment?.failedAttemptCount ?? 0),
    closeGateway: () => {
      opening.reset();
      refetchBooking();
    },
  };
}
