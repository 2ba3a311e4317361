import type Sqlite from 'better-sqlite3';

/** Long enough for the main thread's current read, and short enough not to delay writes. */
const TRUNCATE_TIMEOUT_MS = 50;

/** Checkpoints and empties the log. Returns false while another connection keeps using it. */
export function truncateWriteAheadLog(connection: Sqlite.Database): boolean {
  const busyTimeoutMs = connection.pragma('busy_timeout', {simple: true});
  connection.pragma(`busy_timeout = ${TRUNCATE_TIMEOUT_MS}`);
  try {
    const isBusy = connection.pragma('wal_checkpoint(TRUNCATE)', {
      simple: true,
    });
    return isBusy === 0;
  } finally {
    connection.pragma(`busy_timeout = ${busyTimeoutMs}`);
  }
}
