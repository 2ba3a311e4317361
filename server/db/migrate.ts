import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import type Sqlite from 'better-sqlite3';

const MIGRATION_DIRECTORY = path.join(__dirname, 'migrations');

/** Applies pending migrations. `user_version` is the number of migration files applied. */
export function migrateDatabase(connection: Sqlite.Database): void {
  const filenames = readdirSync(MIGRATION_DIRECTORY).sort();
  const applyPendingMigrations = connection.transaction(() => {
    const version = connection.pragma('user_version', {simple: true}) as number;
    if (version > filenames.length) {
      throw new Error(
        `Database schema version ${version} is newer than the supported version ${filenames.length}`,
      );
    }
    filenames.slice(version).forEach((filename, index) => {
      connection.exec(
        readFileSync(path.join(MIGRATION_DIRECTORY, filename), 'utf8'),
      );
      connection.pragma(`user_version = ${version + index + 1}`);
    });
  });
  applyPendingMigrations.immediate();
}
