import type {Reservation} from '../../domain/rules/availability';
import {DAY_MS, type Interval} from '../../domain/rules/time';
import type {Database} from '../db/database';

/** Reservations that overlap `interval`, in start order. A lapsed hold is not one. */
export function listReservations(
  db: Database,
  turfId: string,
  {start, end}: Interval,
  now: number,
): Reservation[] {
  return db.all(
    `SELECT pitch_id AS pitchId, start_at AS start, end_at AS end, iif(expires_at IS NULL, 'booked', 'held') AS status
     FROM reservations
     WHERE turf_id = ? AND start_at > ? AND start_at < ? AND end_at > ? AND (expires_at IS NULL OR expires_at > ?)
     ORDER BY start_at`,
    turfId,
    start - DAY_MS,
    end,
    start,
    now,
  );
}
