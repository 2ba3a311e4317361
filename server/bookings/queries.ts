import type {Booking} from '../../domain/api/bookings';
import {getCurrentStatus, type BookingStatus} from '../../domain/rules/booking';
import {DAY_MS, type Interval} from '../../domain/rules/time';
import type {Database} from '../db/database';
import {JOB_BATCH_SIZE} from '../jobs/job';
import {SECOND_LOOKUP_DELAY_MS} from '../payments/lookupSchedule';

export interface NewHold extends Interval {
  id: string;
  code: string;
  turfId: string;
  pitchId: string;
  playerId: string | null;
  sport: string;
  gridDay: number;
  amount: number;
  holdExpiresAt: number;
  cancelWindowHours: number;
  reminderMinutes: number | null;
  createdAt: number;
}

export interface BookingRecord extends NewHold {
  rowNumber: number;
  status: BookingStatus;
  confirmedAt: number | null;
  cancelledBy: Booking['cancelledBy'];
  cancelReason: string | null;
  turfName: string;
  turfStatus: Booking['turf']['status'];
  ownerId: string | null;
  pitchName: string;
  sportLabel: string;
}

/** Where and when a booking takes place, and its price. */
export type BookingSchedule = Pick<
  NewHold,
  'pitchId' | 'start' | 'end' | 'gridDay' | 'amount'
>;

interface BookingPageFilter {
  playerId: string;
  now: number;
  cursorStart: number;
  cursorRowNumber: number;
  limit: number;
}

export const SELECT_BOOKINGS = `
  SELECT b.rowid AS rowNumber, b.id, b.code, b.turf_id AS turfId, b.pitch_id AS pitchId, b.player_id AS playerId,
         b.sport, b.start_at AS start, b.end_at AS end, b.grid_day AS gridDay, b.amount, b.status,
         b.hold_expires_at AS holdExpiresAt, b.cancel_window_hours AS cancelWindowHours,
         b.reminder_minutes AS reminderMinutes, b.confirmed_at AS confirmedAt, b.cancelled_by AS cancelledBy,
         b.cancel_reason AS cancelReason, b.created_at AS createdAt, turfs.name AS turfName,
         turfs.status AS turfStatus, turfs.owner_id AS ownerId, pitches.name AS pitchName, sports.label AS sportLabel
  FROM bookings b
  JOIN turfs ON turfs.id = b.turf_id
  JOIN pitches ON pitches.turf_id = b.turf_id AND pitches.id = b.pitch_id
  JOIN sports ON sports.code = b.sport`;

/** An expired hold whose order may be paid: no webhook or order look-up has reported its outcome yet. */
const IS_AWAITING_PAYMENT = `(b.status IN ('held', 'expired')
  AND EXISTS (SELECT 1 FROM payments
              WHERE booking_id = b.id AND gateway_order_id IS NOT NULL
                AND next_lookup_at < hold_expires_at + ${SECOND_LOOKUP_DELAY_MS})
  AND NOT EXISTS (SELECT 1 FROM refunds WHERE booking_id = b.id))`;
const IS_UPCOMING = `(b.status = 'held' AND b.hold_expires_at > :now OR b.status = 'confirmed' AND b.end_at > :now
  OR ${IS_AWAITING_PAYMENT})`;
const HAS_SUCCESSFUL_PAYMENT =
  '(b.confirmed_at IS NOT NULL OR EXISTS (SELECT 1 FROM refunds WHERE booking_id = b.id))';

const SELECT_BY_ID = `${SELECT_BOOKINGS} WHERE b.id = :bookingId`;

/** Every record carries its status at `now`, whether or not the jobs have stored it. */
export function selectBookings<Filter extends {now: number}>(
  db: Database,
  sql: string,
  filter: Filter,
): BookingRecord[] {
  const bookings = db.all<BookingRecord>(sql, filter);
  for (const booking of bookings) {
    booking.status = getCurrentStatus(booking, filter.now);
  }
  return bookings;
}

export function findBooking(
  db: Database,
  bookingId: string,
  now: number,
): BookingRecord | undefined {
  return selectBookings(db, SELECT_BY_ID, {bookingId, now})[0];
}

export function listUpcomingBookings(
  db: Database,
  filter: BookingPageFilter,
): BookingRecord[] {
  return selectBookings(
    db,
    `${SELECT_BOOKINGS}
     WHERE b.player_id = :playerId AND b.start_at > :now - ${DAY_MS} AND ${IS_UPCOMING}
       AND (b.start_at, b.rowid) > (:cursorStart, :cursorRowNumber)
     ORDER BY b.start_at, b.rowid LIMIT :limit + 1`,
    filter,
  );
}

export function listLatestBookings(
  db: Database,
  filter: BookingPageFilter,
  isPastOnly: boolean,
): BookingRecord[] {
  return selectBookings(
    db,
    `${SELECT_BOOKINGS}
     WHERE b.player_id = :playerId AND (NOT :isPastOnly OR NOT ${IS_UPCOMING} AND ${HAS_SUCCESSFUL_PAYMENT})
       AND (b.start_at, b.rowid) < (:cursorStart, :cursorRowNumber)
     ORDER BY b.start_at DESC, b.rowid DESC LIMIT :limit + 1`,
    {...filter, isPastOnly: Number(isPastOnly)},
  );
}

export function listBookingsToRemind(
  db: Database,
  now: number,
): BookingRecord[] {
  return selectBookings(
    db,
    `${SELECT_BOOKINGS} WHERE b.remind_at <= :now LIMIT ${JOB_BATCH_SIZE}`,
    {now},
  );
}

/** Bookings whose stored status is out of date, each with the status to store. */
export function listDueTransitions(
  db: Database,
  now: number,
): Pick<BookingRecord, 'id' | 'status'>[] {
  return db.all(
    `SELECT id, 'expired' AS status FROM bookings WHERE status = 'held' AND hold_expires_at <= :now
     UNION ALL
     SELECT id, 'completed' FROM bookings WHERE status = 'confirmed' AND end_at <= :now
     LIMIT ${JOB_BATCH_SIZE}`,
    {now},
  );
}

/** The player's holds and moves since `since` that were not paid, oldest first. */
export function listUnpaidHolds(
  db: Database,
  filter: {playerId: string; since: number; now: number},
): {createdAt: number; isLive: number}[] {
  // A hold starts after it is created, so the condition on `start_at` only narrows the index range.
  return db.all(
    `SELECT created_at AS createdAt, status = 'held' AND hold_expires_at > :now AS isLive FROM bookings
     WHERE player_id = :playerId AND start_at > :since AND created_at > :since AND confirmed_at IS NULL
       AND coalesce(cancelled_by, 'player') = 'player'
     UNION ALL
     SELECT created_at, status = 'pending' AND hold_expires_at > :now FROM booking_moves
     WHERE player_id = :playerId AND created_at > :since AND status <> 'applied'
     ORDER BY createdAt`,
    filter,
  );
}

export function isCodeTaken(
  db: Database,
  turfId: string,
  code: string,
): boolean {
  return (
    db.get(
      'SELECT 1 FROM bookings WHERE turf_id = ? AND code = ?',
      turfId,
      code,
    ) !== undefined
  );
}
