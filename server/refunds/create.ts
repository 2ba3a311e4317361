// A refund is a row written in the same transaction as its cause. The refunds job sends it.
import {formatRupees} from '../../domain/rules/format';
import {getBooking} from '../bookings/access';
import {describeBooking, notifyPlayer} from '../bookings/messages';
import type {DataContext} from '../context';
import {insertRefund, listAppliedBalances} from './queries';

const UNAPPLIED_EXPLANATIONS = {
  duplicate_payment:
    'This was already paid for, so we are returning the second payment.',
  wrong_amount:
    'The amount paid did not match the price, so we are returning it in full.',
  slot_unavailable:
    'The time you paid for was no longer available, so we are returning the payment in full.',
  unconfirmed_payment:
    'The payment was not confirmed to us in time, so we are returning it in full.',
};

export type UnappliedReason = keyof typeof UNAPPLIED_EXPLANATIONS;

/** Refunds `amount` from the applied payment attempts of the booking. */
export function refundBookingAmount(
  {db, clock}: DataContext,
  bookingId: string,
  amount: number,
  reason: 'cancelled' | 'cheaper_move',
): void {
  let remainingAmount = amount;
  for (const {attemptId, balance} of listAppliedBalances(db, bookingId)) {
    const refundAmount = Math.min(balance, remainingAmount);
    if (refundAmount > 0) {
      insertRefund(
        db,
        {attemptId, bookingId, amount: refundAmount, reason},
        clock.now(),
      );
      remainingAmount -= refundAmount;
    }
  }
  if (remainingAmount > 0) {
    throw new Error(
      `Payments of booking ${bookingId} are ${remainingAmount} paise short of refund amount ${amount}`,
    );
  }
}

/** Refunds `attempt` in full and notifies the player of `reason`. */
export function refundUnappliedAttempt(
  context: DataContext,
  bookingId: string,
  attempt: {id: string; amount: number},
  reason: UnappliedReason,
): void {
  insertRefund(
    context.db,
    {attemptId: attempt.id, bookingId, amount: attempt.amount, reason},
    context.clock.now(),
  );
  const booking = getBooking(context, bookingId);
  notifyPlayer(context, booking, {
    type: 'update',
    title: `We are refunding ${formatRupees(attempt.amount)}`,
    body: `${describeBooking(booking)}. ${UNAPPLIED_EXPLANATIONS[reason]}${booking.status === 'confirmed' ? ' Your booking stands.' : ''}`,
    sendsSms: true,
  });
}
