import type {Database} from '../db/database';
import type {TurfRecord} from '../turfs/queries';

export function saveTurfStatus(
  db: Database,
  turfId: string,
  status: TurfRecord['status'],
): void {
  db.run('UPDATE turfs SET status = ? WHERE id = ?', status, turfId);
}

export function insertRepublishMark(db: Database, turfId: string): void {
  db.run('INSERT OR IGNORE INTO turfs_to_republish VALUES (?)', turfId);
}

/** Returns whether the turf was marked. */
export function deleteRepublishMark(db: Database, turfId: string): boolean {
  return db.run('DELETE FROM turfs_to_republish WHERE turf_id = ?', turfId) > 0;
}
