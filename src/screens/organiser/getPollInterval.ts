import type {Booking} from '../../../domain/api/bookings';
import {SECOND_MS} from '../../../domain/rules/time';

const PAYMENT_POLL_MS = 3 * SECOND_MS;
const SETTLEMENT_POLL_MS = 10 * SECOND_MS;

function isAwaitingPayment({status, pendingMove}: Booking): boolean {
  return status === 'held' || pendingMove !== null;
}

/** A late payment can still confirm an expired hold that has an order. */
function isAwaitingSettlement({status, payment, refunds}: Booking): boolean {
  return refunds.length > 0
    ? refunds.some(refund => refund.status === 'pending')
    : status === 'expired' && payment !== null;
}

/** Only the gateway's webhooks settle payments and refunds, so a screen that shows one polls. */
export function getPollInterval(bookings: Booking[]): number | false {
  if (bookings.some(isAwaitingPayment)) {
    return PAYMENT_POLL_MS;
  }
  return bookings.some(isAwaitingSettlement) && SETTLEMENT_POLL_MS;
}
