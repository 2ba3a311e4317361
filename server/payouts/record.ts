import {randomUUID} from 'node:crypto';
import {formatRupees} from '../../domain/rules/format';
import {findUser} from '../account/queries';
import {saveBookingStatus} from '../bookings/writeQueries';
import type {DataContext} from '../context';
import {notifyUser} from '../notifications/notify';
import {
  findPayout,
  insertPayout,
  listDueBookings,
  markBookingPaidOut,
  type DueBooking,
  type Payout,
} from './dueQueries';

/** The oldest due bookings that add up to `amount`. Bookings that became due later stay due. */
function selectCoveredBookings(
  dueBookings: DueBooking[],
  {payeeId, amount}: Payout,
): DueBooking[] {
  let dueAmount = 0;
  for (const [index, booking] of dueBookings.entries()) {
    dueAmount += booking.amount;
    if (dueAmount === amount) {
      return dueBookings.slice(0, index + 1);
    }
  }
  throw new Error(
    dueAmount === 0
      ? `Nothing is due to payee ${payeeId}`
      : `Amount ${formatRupees(amount)} is not the sum of the oldest due bookings of payee ${payeeId}; ${formatRupees(dueAmount)} is due in total`,
  );
}

/** Returns false, and changes nothing, when the same payout is already recorded. */
export function recordPayout(context: DataContext, payout: Payout): boolean {
  const {db, clock} = context;
  const {payeeId, amount, reference} = payout;
  const existing = findPayout(db, reference);
  if (existing?.payeeId === payeeId && existing.amount === amount) {
    return false;
  }
  if (existing) {
    throw new Error(
      `Reference ${reference} is already recorded, for ${formatRupees(existing.amount)} to payee ${existing.payeeId}`,
    );
  }

  const now = clock.now();
  const payoutId = randomUUID();
  const bookings = selectCoveredBookings(
    listDueBookings(db, payeeId, now),
    payout,
  );
  insertPayout(db, {...payout, id: payoutId, now});
  for (const {id, storedStatus} of bookings) {
    if (storedStatus !== 'completed') {
      saveBookingStatus(db, {id, status: 'completed'}, now);
    }
    markBookingPaidOut(db, id, payoutId);
  }
  notifyUser(context, findUser(db, payeeId)?.id ?? null, {
    type: 'update',
    audience: 'owner',
    title: `${formatRupees(amount)} paid out`,
    body: `We have sent your payout. Its reference is ${reference}.`,
  });
  return true;
}
