import type {PayoutLine} from '../../domain/api/ownerReports';
import type {Interval} from '../../domain/rules/time';
import type {Database} from '../db/database';
import {MAX_GRID_DAY_SPAN_MS} from '../ownerBookings/queries';
import {
  FROM_SALES,
  IS_IN_RANGE,
  IS_OWNED,
  type ReportFilter,
} from '../reports/queries';

export interface PayoutFilter extends ReportFilter {
  now: number;
}

export interface PayoutLineRecord
  extends
    Interval,
    Omit<PayoutLine, keyof Interval | 'gridDate' | 'amount' | 'payout'> {
  rowNumber: number;
  gridDay: number;
  payoutReference: string | null;
  paidOutAt: number | null;
}

/** For a booking `b` that was confirmed. One that has ended is due whether or not the job has completed it. */
export const PAYOUT_STATUS = `
  CASE WHEN b.payout_id IS NOT NULL THEN 'paid'
       WHEN b.status = 'cancelled' THEN 'refunded'
       WHEN b.status = 'confirmed' AND b.end_at > :now THEN 'upcoming'
       ELSE 'due' END`;

export function sumUpcomingPayouts(db: Database, filter: PayoutFilter): number {
  const firstDay = Math.max(filter.firstDay, filter.now - MAX_GRID_DAY_SPAN_MS);
  return db.getNumber(
    `SELECT total(amount) ${FROM_SALES.online} AND ${IS_IN_RANGE} AND ${PAYOUT_STATUS} = 'upcoming'`,
    {...filter, firstDay},
  );
}

/** Latest first. Only applied attempts count, because an unapplied one is refunded in full. */
export function listPayoutLines(
  db: Database,
  filter: PayoutFilter & {
    cursorStart: number;
    cursorRowNumber: number;
    limit: number;
  },
): PayoutLineRecord[] {
  return db.all(
    `SELECT b.rowid AS rowNumber, b.id AS bookingId, b.code, turfs.name AS turfName, users.name AS playerName,
            b.start_at AS start, b.end_at AS end, b.grid_day AS gridDay, ${PAYOUT_STATUS} AS status,
            (SELECT total(a.amount) FROM payments p JOIN payment_attempts a ON a.payment_id = p.id
             WHERE p.booking_id = b.id AND a.status = 'applied') AS paidAmount,
            (SELECT total(r.amount) FROM refunds r JOIN payment_attempts a ON a.id = r.attempt_id
             WHERE r.booking_id = b.id AND a.status = 'applied') AS refundedAmount,
            payouts.reference AS payoutReference, payouts.created_at AS paidOutAt
     FROM bookings b
     JOIN turfs ON turfs.id = b.turf_id
     LEFT JOIN users ON users.id = b.player_id
     LEFT JOIN payouts ON payouts.id = b.payout_id
     WHERE b.rowid IN (
       SELECT rowid FROM bookings
       WHERE confirmed_at IS NOT NULL AND ${IS_OWNED} AND ${IS_IN_RANGE}
         AND start_at BETWEEN :firstDay AND min(:cursorStart, :lastDay + ${MAX_GRID_DAY_SPAN_MS})
         AND (start_at <> :cursorStart OR rowid < :cursorRowNumber)
       ORDER BY start_at DESC, rowid DESC LIMIT :limit + 1)
     ORDER BY b.start_at DESC, b.rowid DESC`,
    filter,
  );
}
