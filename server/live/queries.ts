import type {Interval} from '../../domain/rules/time';
import type {Database} from '../db/database';

/** Far more than can be written between two polls of another process. */
const RETAINED_EVENT_COUNT = 20_000;

export interface LiveEvent extends Interval {
  sequence: number;
  turfId: string | null;
  userId: string | null;
  endedSessionId: string | null;
}

export function getLastSequence(db: Database): number {
  return db.getNumber('SELECT coalesce(max(sequence), 0) FROM live_events');
}

export function listLiveEvents(
  db: Database,
  afterSequence: number,
): LiveEvent[] {
  return db.all(
    `SELECT sequence, turf_id AS turfId, start_at AS start, end_at AS end, user_id AS userId,
       ended_session_id AS endedSessionId
     FROM live_events WHERE sequence > ? ORDER BY sequence LIMIT 1000`,
    afterSequence,
  );
}

/** The intervals in which reservations changed after `afterSequence`. */
export function listChangedIntervals(
  db: Database,
  afterSequence: number,
): (Interval & {turfId: string})[] {
  return db.all(
    `SELECT turf_id AS turfId, start_at AS start, end_at AS end
     FROM live_events WHERE sequence > ? AND turf_id IS NOT NULL`,
    afterSequence,
  );
}

export function hasLiveEvent(db: Database, sequence: number): boolean {
  return (
    db.get('SELECT 1 FROM live_events WHERE sequence = ?', sequence) !==
    undefined
  );
}

export function deleteOldLiveEvents(db: Database, limit: number): number {
  return db.run(
    'DELETE FROM live_events WHERE sequence <= (SELECT max(sequence) FROM live_events) - ? LIMIT ?',
    RETAINED_EVENT_COUNT,
    limit,
  );
}
