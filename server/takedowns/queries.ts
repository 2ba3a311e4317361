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

interface TurfMatch {
  id: string;
  status: string;
  name: string;
  city: string;
  ownerName: string | null;
  ownerPhone: string | null;
}

export function listMatchingTurfs(db: Database, text: string): TurfMatch[] {
  return db.all(
    `SELECT turfs.id, status, turfs.name, city, users.name AS ownerName, phone AS ownerPhone
     FROM turfs LEFT JOIN users ON users.id = owner_id
     WHERE turfs.id = :text OR instr(lower(concat_ws(' ', turfs.name, city, users.name)), lower(:text))
        OR instr(phone, replace(:text, ' ', ''))
     ORDER BY turfs.name, city`,
    {text},
  );
}
