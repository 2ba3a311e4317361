import {getBooking} from '../bookings/access';
import {confirmPaidBooking} from '../bookings/confirm';
import type {DataContext} from '../context';
import {applyPaidMove} from '../moves/apply';
import {refundUnappliedAttempt, type UnappliedReason} from '../refunds/create';
import type {GatewayAttempt} from '../vendors/gateway';
import {
  findAttemptStatus,
  hasAppliedAttempt,
  upsertAttempt,
  type PaymentRecord,
} from './queries';

type AttemptSource = 'webhook' | 'lookup';

/** Confirms the booking or applies the move that `payment` is for. Returns null, or the reason for a refund. */
function applyAttempt(
  context: DataContext,
  payment: PaymentRecord,
  amount: number,
  source: AttemptSource,
): UnappliedReason | null {
  if (hasAppliedAttempt(context.db, payment.id)) {
    return 'duplicate_payment';
  }
  if (source !== 'webhook') {
    return 'unconfirmed_payment';
  }
  if (amount !== payment.amount) {
    return 'wrong_amount';
  }
  const booking = getBooking(context, payment.bookingId);
  const isApplied = payment.moveId
    ? applyPaidMove(context, booking, payment.moveId)
    : confirmPaidBooking(context, booking);
  return isApplied ? null : 'slot_unavailable';
}

/** Each success is decided once: it is applied or refunded in full. Only a failure can be superseded. */
export function recordAttempt(
  context: DataContext,
  payment: PaymentRecord,
  attempt: GatewayAttempt,
  source: AttemptSource,
): void {
  const {db, clock} = context;
  const knownStatus = findAttemptStatus(db, attempt.id);
  if (knownStatus === 'applied' || knownStatus === 'unapplied') {
    return;
  }
  const row = {
    id: attempt.id,
    paymentId: payment.id,
    amount: attempt.amount,
    now: clock.now(),
  };
  if (attempt.status === 'failed') {
    return upsertAttempt(db, {...row, status: 'failed'});
  }
  const refundReason = applyAttempt(context, payment, attempt.amount, source);
  upsertAttempt(db, {...row, status: refundReason ? 'unapplied' : 'applied'});
  if (refundReason && attempt.amount > 0) {
    refundUnappliedAttempt(context, payment.bookingId, attempt, refundReason);
  }
}
