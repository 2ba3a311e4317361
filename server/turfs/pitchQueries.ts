import type {Pitch} from '../../domain/rules/schedule';
import {DAY_MS} from '../../domain/rules/time';
import type {Database} from '../db/database';

export interface StoredPitch {
  id: string;
  name: string;
  /** 1 while a hold, booking or block on the pitch has not ended. */
  isReserved: number;
}

/** Current pitches first, then removed ones. */
export function listStoredPitches(
  db: Database,
  turfId: string,
  now: number,
): StoredPitch[] {
  return db.all(
    `SELECT id, name, id IN (SELECT pitch_id FROM reservations
                             WHERE turf_id = :turfId AND start_at > :now - ${DAY_MS} AND end_at > :now) AS isReserved
     FROM pitches WHERE turf_id = :turfId ORDER BY is_removed, sort_index`,
    {turfId, now},
  );
}

export function markPitchesRemoved(db: Database, turfId: string): void {
  db.run('UPDATE pitches SET is_removed = 1 WHERE turf_id = ?', turfId);
}

export function upsertPitch(
  db: Database,
  pitch: Pitch & {turfId: string; sortIndex: number},
): void {
  db.run(
    `INSERT INTO pitches (turf_id, id, name, size, sports, sort_index)
     VALUES (:turfId, :id, :name, :size, :sports, :sortIndex)
     ON CONFLICT (turf_id, id) DO UPDATE SET
       name = :name, size = :size, sports = :sports, sort_index = :sortIndex, is_removed = 0`,
    {
      ...pitch,
      size: pitch.size ?? null,
      sports: pitch.sports ? JSON.stringify(pitch.sports) : null,
    },
  );
}
