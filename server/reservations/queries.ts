import type {Reservation} from '../../domain/rules/availability';
import {DAY_MS, type Interval} from '../../domain/rules/time';
import type {Database} from '../db/database';

export const FROM_LIVE_RESERVATIONS = `
  FROM reservations
  WHERE turf_id = :turfId AND start_at > :start - ${DAY_MS} AND start_at < :end AND end_at > :start
    AND (expires_at IS NULL OR expires_at > :now)
  ORDER BY start_at`;

/** Reservations that overlap `interval`, in start order, without expired holds. */
export function listReservations(
  db: Database,
  turfId: string,
  {start, end}: Interval,
  now: number,
): Reservation[] {
  return db.all(
    `SELECT pitch_id AS pitchId, start_at AS start, end_at AS end, iif(expires_at IS NULL, 'booked', 'held') AS status
     ${FROM_LIVE_RESERVATIONS}`,
    {turfId, start, end, now},
  );
}

type ReservationTuple = [
  start: number,
  end: number,
  pitchId: string,
  expiresAt: number | null,
];

/** In start order. Tuples, because start-up reads those of every turf. */
export function listUnfinishedReservations(
  db: Database,
  turfId: string,
  now: number,
): ReservationTuple[] {
  return db.allTuples(
    `SELECT start_at, end_at, pitch_id, expires_at ${FROM_LIVE_RESERVATIONS}`,
    {turfId, start: now, end: Number.MAX_SAFE_INTEGER, now},
  );
}
