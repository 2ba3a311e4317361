import type {DataContext} from '../context';
import {recordRefundEvent} from '../refunds/settle';
import type {GatewayEvent} from '../vendors/gateway';
import {recordAttempt} from './attempts';
import {findPaymentByOrder} from './queries';

export function recordGatewayEvent(
  context: DataContext,
  event: GatewayEvent,
): void {
  if (event.kind === 'refund') {
    recordRefundEvent(context, event.reference, event.outcome);
  } else if (event.kind === 'payment') {
    const payment = findPaymentByOrder(context.db, event);
    if (payment) {
      recordAttempt(context, payment, event.attempt, 'webhook');
    }
  }
}
