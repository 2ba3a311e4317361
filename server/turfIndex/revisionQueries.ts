import type {Database} from '../db/database';

export interface TurfChange {
  revision: number;
  turfId: string;
  /** Null when the turf has been deleted. */
  rowNumber: number | null;
}

export function getLastRevision(db: Database): number {
  return db.getNumber('SELECT coalesce(max(revision), 0) FROM turf_revisions');
}

/** Ordered by 2 km latitude band, then longitude, so that nearby turfs are allocated near each other in memory. */
export function listTurfChanges(
  db: Database,
  afterRevision: number,
): TurfChange[] {
  return db.all(
    `SELECT revision, turf_id AS turfId, turfs.rowid AS rowNumber
     FROM turf_revisions LEFT JOIN turfs ON turfs.id = turf_id
     WHERE revision > ? ORDER BY round(lat * 50), lng`,
    afterRevision,
  );
}
