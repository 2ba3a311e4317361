import {isBooked, type BookingStatus} from './booking';
import {sumAmounts} from './price';

type RefundStatus = 'pending' | 'processed' | 'failed';

interface RefundTotal {
  status: RefundStatus;
  amount: number;
}

const STATUSES_BY_URGENCY: RefundStatus[] = ['failed', 'pending', 'processed'];

/** The total of the refunds in the most urgent status, or null without refunds. */
export function summariseRefunds(refunds: RefundTotal[]): RefundTotal | null {
  const totals = STATUSES_BY_URGENCY.map(status => ({
    status,
    amount: sumAmounts(refunds.filter(refund => refund.status === status)),
  }));
  return totals.find(({amount}) => amount > 0) ?? null;
}

/** `net` is the cost once every refund has settled. Money that is not kept always has a refund. */
export function summarisePayments(booking: {
  status: BookingStatus;
  amount: number;
  refunds: RefundTotal[];
}): {paid: number; net: number} {
  const net = isBooked(booking.status) ? booking.amount : 0;
  return {paid: net + sumAmounts(booking.refunds), net};
}
