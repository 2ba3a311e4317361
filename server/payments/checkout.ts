import {randomUUID} from 'node:crypto';
import type {CheckoutOrder} from '../../domain/api/payments';
import {getPlayerBooking} from '../bookings/access';
import {canAcceptPayment} from '../bookings/confirm';
import type {BookingRecord} from '../bookings/queries';
import type {DataContext, ServerContext} from '../context';
import {ApiError} from '../http/apiError';
import {findLiveMove} from '../moves/queries';
import {getNextLookupTime} from './lookupSchedule';
import {
  findPaymentByTarget,
  insertPayment,
  saveOrder,
  type Charge,
  type PaymentRecord,
} from './queries';

/** What the player owes now: the amount of a live hold, or the price difference of a live move. */
function getOpenCharge(
  {db, clock}: DataContext,
  booking: BookingRecord,
): Charge {
  const now = clock.now();
  const move = findLiveMove(db, booking.id, now);
  if (booking.status === 'confirmed' && !move) {
    throw new ApiError(
      'already_paid',
      `Booking ${booking.id} is confirmed and has no pending move`,
    );
  }
  const isHeld = move ? move.start > now : booking.status === 'held';
  if (!isHeld || !canAcceptPayment(booking, now)) {
    throw new ApiError(
      'hold_ended',
      `The hold of booking ${booking.id} has ended or its slot has started`,
    );
  }
  return move
    ? {
        bookingId: booking.id,
        moveId: move.id,
        amount: move.amount - booking.amount,
        holdExpiresAt: move.holdExpiresAt,
      }
    : {
        bookingId: booking.id,
        moveId: null,
        amount: booking.amount,
        holdExpiresAt: booking.holdExpiresAt,
      };
}

function getOrCreatePayment(
  {db, clock}: DataContext,
  charge: Charge,
): PaymentRecord {
  const existingPayment = findPaymentByTarget(db, charge);
  if (existingPayment) {
    return existingPayment;
  }
  const payment = {
    ...charge,
    id: randomUUID(),
    gatewayOrderId: null,
    checkoutUrl: null,
  };
  insertPayment(db, payment, clock.now());
  return payment;
}

/** The payment's id is the idempotency key, so concurrent and repeated calls share one order. */
export async function getCheckoutOrder(
  context: ServerContext,
  playerId: string,
  bookingId: string,
): Promise<CheckoutOrder> {
  const {db, gateway, logger, publicUrl} = context;
  const payment = await db.write(() => {
    const booking = getPlayerBooking(context, playerId, bookingId);
    return getOrCreatePayment(context, getOpenCharge(context, booking));
  });
  const returnUrl = payment.moveId
    ? `${publicUrl}/app/bookings/${bookingId}/move`
    : `${publicUrl}/app/checkout/${bookingId}`;
  if (payment.gatewayOrderId && payment.checkoutUrl) {
    return {
      orderId: payment.gatewayOrderId,
      checkoutUrl: payment.checkoutUrl,
      returnUrl,
    };
  }

  const {id: orderId, checkoutUrl} = await gateway
    .createOrder({amount: payment.amount, reference: payment.id, returnUrl})
    .catch(error => {
      logger.warn(
        {paymentId: payment.id, cause: String(error)},
        'Order request failed',
      );
      throw new ApiError(
        'gateway_unavailable',
        'The payment gateway did not create the order',
      );
    });
  const nextLookupAt = getNextLookupTime(
    payment.holdExpiresAt,
    payment.holdExpiresAt,
  );
  await db.write(() =>
    saveOrder(db, {paymentId: payment.id, orderId, checkoutUrl, nextLookupAt}),
  );
  return {orderId, checkoutUrl, returnUrl};
}
