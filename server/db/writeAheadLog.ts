import type Sqlite from 'better-sqlite3';

/** Checkpoints and empties the log. Returns false, without waiting, while another connection uses it. */
export function truncateWriteAheadLog(connection: Sqlite.Database): boolean {
  const busyTimeoutMs = connection.pragma('busy_timeout', {simple: true});
  connection.pragma('busy_timeout = 0');
  try {
    const isBusy = connection.pragma('wal_checkpoint(TRUNCATE)', {
      simple: true,
    });
    return isBusy === 0;
  } finally {
    connection.pragma(`busy_timeout = ${busyTimeoutMs}`);
  }
}
