import type {Booking} from '../../../domain/api/bookings';
import {SECOND_MS} from '../../../domain/rules/time';

const PAYMENT_POLL_MS = 3 * SECOND_MS;
const REFUND_POLL_MS = 10 * SECOND_MS;

/** Only the gateway's webhooks settle payments and refunds, so a screen that shows one polls. */
export function getPollInterval(bookings: Booking[]): number | false {
  if (
    bookings.some(({status, pendingMove}) => status === 'held' || pendingMove)
  ) {
    return PAYMENT_POLL_MS;
  }
  const hasPendingRefund = bookings
    .flatMap(booking => booking.refunds)
    .some(refund => refund.status === 'pending');
  return hasPendingRefund && REFUND_POLL_MS;
}
