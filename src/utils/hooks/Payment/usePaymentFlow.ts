import {useMutation} from '@tanstack/react-query';
import type {CheckoutOrder, Payment} from '../../../../domain/api/payments';
import {invalidateQueries} from '../../../services/cache/invalidateQueries';
import {queryKeys} from '../../../services/cache/queryKeys';
import {paymentService} from '../../../services/paymentService';
import {
  beginGatewaySession,
  endGatewaySession,
} from '../../../store/paymentStore';
import {useOrderPhase, type OrderPhase} from './useOrderPhase';

export type PaymentPhase = OrderPhase | 'opening';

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
  const orderPhase = useOrderPhase(payment);
  const refetchBooking = (): void =>
    invalidateQueries(queryKeys.booking(bookingId));
  const orderMutation = useMutation({
    mutationFn: async (failedAttemptCount: number) => {
      const order = await paymentService.payBooking({params: {id: bookingId}});
      // Stored before the gateway opens, because the app can be unloaded from then on.
      await beginGatewaySession(order, failedAttemptCount);
      return order;
    },
    onSettled: refetchBooking,
  });

  return {
    phase:
      orderMutation.isPending || orderMutation.isSuccess
        ? 'opening'
        : orderPhase,
    order: orderMutation.data,
    error: orderMutation.error,
    openGateway: () => orderMutation.mutate(payment?.failedAttemptCount ?? 0),
    closeGateway: () => {
      orderMutation.reset();
      endGatewaySession();
      refetchBooking();
    },
  };
}
