import type {Database} from '../db/database';

/** Throws when the database cannot be read. */
export function pingDatabase(db: Database): void {
  db.get('SELECT 1 FROM sports');
}
