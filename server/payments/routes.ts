import type {paymentRoutes} from '../../domain/api/payments';
import type {DataContext} from '../context';
import {ApiError} from '../http/apiError';
import type {Handlers} from '../http/handler';
import {recordRefundEvent} from '../refunds/settle';
import type {GatewayEvent} from '../vendors/gateway';
import {recordAttempt} from './attempts';
import {getCheckoutOrder} from './checkout';
import {findPaymentByOrder} from './queries';

function recordEvent(context: DataContext, event: GatewayEvent): void {
  if (event.kind === 'refund') {
    recordRefundEvent(context, event.reference, event.outcome);
  } else if (event.kind === 'payment') {
    const payment = findPaymentByOrder(context.db, event);
    if (payment) {
      recordAttempt(context, payment, event.attempt, 'webhook');
    }
  }
}

export const paymentHandlers: Handlers<typeof paymentRoutes> = {
  payBooking: (context, {caller, params}) =>
    getCheckoutOrder(context, caller.id, params.id),

  async receivePaymentEvent(context, {httpRequest}) {
    const event = context.gateway.parseWebhook(
      httpRequest.body ?? Buffer.alloc(0),
      httpRequest.headers,
    );
    if (event.kind === 'unverified') {
      throw new ApiError(
        'invalid_signature',
        'X-Gateway-Signature does not match the body',
      );
    }
    await context.db.write(() => recordEvent(context, event));
    return {received: true};
  },
};
