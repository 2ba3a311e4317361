import type {Interval} from '../../domain/rules/time';
import type {Database} from '../db/database';

export interface ClosureRecord extends Interval {
  id: string;
  turfId: string;
  pitchId: string | null;
  bookingIds: string[];
  counterBookingIds: string[];
  holdCount: number;
}

type IdListName = 'bookingIds' | 'counterBookingIds';
type ClosureRow = Omit<ClosureRecord, IdListName> & Record<IdListName, string>;

export function findClosure(
  db: Database,
  turfId: string,
  closureId: string,
): ClosureRecord | undefined {
  const row = db.get<ClosureRow>(
    `SELECT id, turf_id AS turfId, pitch_id AS pitchId, start_at AS start, end_at AS end, booking_ids AS bookingIds,
            counter_booking_ids AS counterBookingIds, hold_count AS holdCount
     FROM closures WHERE turf_id = ? AND id = ?`,
    turfId,
    closureId,
  );
  return (
    row && {
      ...row,
      bookingIds: JSON.parse(row.bookingIds),
      counterBookingIds: JSON.parse(row.counterBookingIds),
    }
  );
}

export function insertClosure(db: Database, closure: ClosureRecord): void {
  db.run(
    `INSERT INTO closures (turf_id, id, pitch_id, start_at, end_at, booking_ids, counter_booking_ids, hold_count)
     VALUES (:turfId, :id, :pitchId, :start, :end, :bookingIds, :counterBookingIds, :holdCount)`,
    {
      ...closure,
      bookingIds: JSON.stringify(closure.bookingIds),
      counterBookingIds: JSON.stringify(closure.counterBookingIds),
    },
  );
}
