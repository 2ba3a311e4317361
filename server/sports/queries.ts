import type {Sport} from '../../domain/api/catalog';
import type {Database} from '../db/database';

/** Every sport, retired ones included, in the order in which they were added. */
export function listAllSports(db: Database): Sport[] {
  return db
    .all<{code: string; label: string; active: number}>(
      'SELECT code, label, active FROM sports ORDER BY rowid',
    )
    .map(row => ({...row, active: row.active === 1}));
}

export function listActiveSports(db: Database): Sport[] {
  return listAllSports(db).filter(sport => sport.active);
}

export function listRetiredSportCodes(db: Database): string[] {
  return db
    .allTuples<[string]>('SELECT code FROM sports WHERE NOT active')
    .flat();
}

/** `code` must exist. */
export function getSportLabel(db: Database, code: string): string {
  return db.get<Sport>('SELECT label FROM sports WHERE code = ?', code)!.label;
}

export function upsertActiveSport(
  db: Database,
  code: string,
  label: string,
): void {
  db.run(
    'INSERT INTO sports (code, label) VALUES (:code, :label) ON CONFLICT DO UPDATE SET label = :label, active = 1',
    {code, label},
  );
}

/** Returns whether the sport exists. */
export function markSportRetired(db: Database, code: string): boolean {
  return db.run('UPDATE sports SET active = 0 WHERE code = ?', code) > 0;
}
