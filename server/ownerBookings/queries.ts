import {DAY_MS, type Interval} from '../../domain/rules/time';
import {
  SELECT_BOOKINGS,
  selectBookings,
  type BookingRecord,
} from '../bookings/queries';
import type {Database} from '../db/database';
import {FROM_LIVE_RESERVATIONS} from '../reservations/queries';

/** A booking ends less than this long after the midnight of its grid day. */
export const MAX_GRID_DAY_SPAN_MS = 3 * DAY_MS;

const RESERVES_TIME = `(b.status IN ('confirmed', 'completed') OR b.status = 'held' AND b.hold_expires_at > :now)`;

/** Live holds and confirmed or completed bookings that overlap the interval, in start order. */
export function listOverlappingBookings(
  db: Database,
  turfId: string,
  {start, end}: Interval,
  now: number,
): BookingRecord[] {
  // The subquery only narrows the scan, because a block can have the same id as an unrelated booking.
  return selectBookings(
    db,
    `${SELECT_BOOKINGS}
     WHERE b.id IN (SELECT source_id ${FROM_LIVE_RESERVATIONS})
       AND +b.turf_id = :turfId AND b.start_at < :end AND b.end_at > :start AND ${RESERVES_TIME}
     ORDER BY b.start_at, pitches.sort_index`,
    {turfId, start, end, now},
  );
}

/** Live holds and confirmed bookings that have not ended, in start order. */
export function listUnfinishedBookings(
  db: Database,
  turfId: string,
  now: number,
): BookingRecord[] {
  const future = {start: now, end: Number.MAX_SAFE_INTEGER};
  return listOverlappingBookings(db, turfId, future, now);
}

/** Confirmed and completed bookings that count towards `gridDay`, in start order. */
export function listDayBookings(
  db: Database,
  turfId: string,
  gridDay: number,
  now: number,
): BookingRecord[] {
  return selectBookings(
    db,
    `${SELECT_BOOKINGS}
     WHERE b.turf_id = :turfId AND b.grid_day = :gridDay AND b.status IN ('confirmed', 'completed')
     ORDER BY b.start_at, pitches.sort_index`,
    {turfId, gridDay, now},
  );
}

export function listOwnerBookingsByCode(
  db: Database,
  filter: {ownerId: string; code: string; now: number},
): BookingRecord[] {
  return selectBookings(
    db,
    `${SELECT_BOOKINGS} WHERE b.code = :code AND turfs.owner_id = :ownerId`,
    filter,
  );
}

/** Bookings with a live pending move into the interval. A null `pitchId` means any pitch. */
export function listBookingsMovingInto(
  db: Database,
  filter: Interval & {turfId: string; pitchId: string | null; now: number},
): BookingRecord[] {
  // The unary plus makes SQLite start from the few pending moves instead of all the turf's bookings.
  return selectBookings(
    db,
    `${SELECT_BOOKINGS}
     WHERE +b.turf_id = :turfId AND b.id IN (
       SELECT booking_id FROM booking_moves
       WHERE status = 'pending' AND hold_expires_at > :now AND start_at < :end AND end_at > :start
         AND pitch_id = coalesce(:pitchId, pitch_id))`,
    filter,
  );
}
