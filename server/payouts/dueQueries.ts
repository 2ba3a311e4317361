import type {BookingStatus} from '../../domain/rules/booking';
import type {Database} from '../db/database';
import {PAYOUT_STATUS} from './queries';

export interface DuePayee {
  payeeId: string;
  /** Null, like `phone` and `upiId`, once the owner is erased. */
  name: string | null;
  phone: string | null;
  upiId: string | null;
  deletionRequestedAt: number | null;
  turfNames: string;
  bookingCount: number;
  amount: number;
}

export interface DueBooking {
  id: string;
  amount: number;
  storedStatus: BookingStatus;
}

export interface Payout {
  payeeId: string;
  amount: number;
  reference: string;
}

/** A payee is an owner, or a turf whose owner has been erased. */
const PAYEE_ID = 'coalesce(turfs.owner_id, turfs.id)';
const IS_DUE = `b.status IN ('confirmed', 'completed') AND ${PAYOUT_STATUS} = 'due'`;

/** Owners who asked for deletion come first, because erasure removes their UPI id. */
export function listDuePayees(db: Database, now: number): DuePayee[] {
  return db.all(
    `SELECT ${PAYEE_ID} AS payeeId, users.name, users.phone, users.payout_upi_id AS upiId,
            users.deletion_requested_at AS deletionRequestedAt, group_concat(turfs.name, ', ') AS turfNames,
            sum(due.booking_count) AS bookingCount, sum(due.turf_amount) AS amount
     FROM (SELECT turf_id, count(*) AS booking_count, sum(amount) AS turf_amount
           FROM bookings b WHERE ${IS_DUE} GROUP BY turf_id) due
     JOIN turfs ON turfs.id = due.turf_id
     LEFT JOIN users ON users.id = turfs.owner_id
     GROUP BY payeeId ORDER BY deletionRequestedAt NULLS LAST, users.id IS NULL DESC, amount DESC`,
    {now},
  );
}

/** In the order in which they became due. */
export function listDueBookings(
  db: Database,
  payeeId: string,
  now: number,
): DueBooking[] {
  return db.all(
    `SELECT id, amount, status AS storedStatus FROM bookings b
     WHERE turf_id IN (SELECT id FROM turfs WHERE ${PAYEE_ID} = :payeeId) AND ${IS_DUE}
     ORDER BY end_at, rowid`,
    {payeeId, now},
  );
}

export function findPayout(
  db: Database,
  reference: string,
): Payout | undefined {
  return db.get(
    `SELECT ${PAYEE_ID} AS payeeId, payouts.amount, reference FROM payouts
     JOIN bookings ON bookings.payout_id = payouts.id
     JOIN turfs ON turfs.id = bookings.turf_id
     WHERE reference = ? LIMIT 1`,
    reference,
  );
}

export function insertPayout(
  db: Database,
  payout: Payout & {id: string; now: number},
): void {
  db.run(
    'INSERT INTO payouts (id, amount, reference, created_at) VALUES (:id, :amount, :reference, :now)',
    payout,
  );
}

export function markBookingPaidOut(
  db: Database,
  bookingId: string,
  payoutId: string,
): void {
  db.run('UPDATE bookings SET payout_id = ? WHERE id = ?', payoutId, bookingId);
}
