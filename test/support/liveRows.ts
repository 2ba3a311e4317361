import assert from 'node:assert/strict';
import type {Interval} from '../../domain/rules/time';
import type {Database} from '../../server/db/database';

/** Reads the source tables, because `reservations` is part of the guard under test. */
const WITH_LIVE_ROWS = `
  WITH live AS MATERIALIZED (
    SELECT id, turf_id, pitch_id, start_at, end_at FROM bookings
    WHERE status IN ('confirmed', 'completed') OR status = 'held' AND hold_expires_at > :now
    UNION ALL
    SELECT b.id, b.turf_id, m.pitch_id, m.start_at, m.end_at
    FROM booking_moves m JOIN bookings b ON b.id = m.booking_id
    WHERE m.status = 'pending' AND m.hold_expires_at > :now
    UNION ALL
    SELECT id, turf_id, pitch_id, start_at, end_at FROM blocks WHERE cancelled_at IS NULL)`;

/** A null `pitchId` covers every pitch. */
export function listLiveRows(db: Database, turfId: string, now: number) {
  return db.all<Interval & {pitchId: string | null}>(
    `${WITH_LIVE_ROWS}
     SELECT pitch_id AS pitchId, start_at AS start, end_at AS end FROM live WHERE turf_id = :turfId`,
    {turfId, now},
  );
}

export function assertNoOverlap(db: Database, now: number) {
  const overlap = db.get(
    `${WITH_LIVE_ROWS}
     SELECT a.id AS firstId, b.id AS secondId FROM live a JOIN live b
     ON a.turf_id = b.turf_id AND a.id < b.id AND a.start_at < b.end_at AND b.start_at < a.end_at
       AND coalesce(a.pitch_id = b.pitch_id, TRUE)`,
    {now},
  );
  assert.ok(!overlap, `Live rows overlap: ${JSON.stringify(overlap)}`);
}
