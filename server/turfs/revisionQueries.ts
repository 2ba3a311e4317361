import type {Database} from '../db/database';

export interface TurfChange {
  revision: number;
  turfId: string;
  /** Null when the turf has been deleted. */
  rowNumber: number | null;
}

export function findTurfRevision(
  db: Database,
  turfId: string,
): number | undefined {
  return db.get<{revision: number}>(
    'SELECT revision FROM turf_revisions WHERE turf_id = ?',
    turfId,
  )?.revision;
}

export function listTurfChanges(
  db: Database,
  afterRevision: number,
): TurfChange[] {
  return db.all(
    `SELECT revision, turf_id AS turfId, (SELECT rowid FROM turfs WHERE id = turf_id) AS rowNumber
     FROM turf_revisions WHERE revision > ? ORDER BY revision`,
    afterRevision,
  );
}
