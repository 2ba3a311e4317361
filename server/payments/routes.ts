import type {paymentRoutes} from '../../domain/api/payments';
import {ApiError} from '../http/apiError';
import type {Handlers} from '../http/handler';
import {getCheckoutOrder} from './checkout';
import {recordGatewayEvent} from './webhook';

export const paymentHandlers: Handlers<typeof paymentRoutes> = {
  payBooking: (context, {caller, params}) =>
    getCheckoutOrder(context, caller.id, params.id),

  async receivePaymentEvent(context, {body}) {
    const event = context.gateway.parseWebhook(
      Buffer.from(body.bytes),
      body.headers,
    );
    if (event.kind === 'unverified') {
      throw new ApiError(
        'invalid_signature',
        'X-Gateway-Signature does not match the body',
      );
    }
    await context.db.write(() => recordGatewayEvent(context, event));
    return {received: true};
  },
};
