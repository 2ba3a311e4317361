import Sqlite from 'better-sqlite3';
import {migrateDatabase} from './migrate';
import {createQueryCache} from './queryCache';
import {createWriteQueue, type WriteQueue} from './writeQueue';

const BUSY_TIMEOUT_MS = 30_000;

/** `parameters` are positional values, or one object of named values. */
export interface Database {
  connection: Sqlite.Database;
  get<Row>(sql: string, ...parameters: unknown[]): Row | undefined;
  all<Row>(sql: string, ...parameters: unknown[]): Row[];
  allTuples<Row extends unknown[]>(
    sql: string,
    ...parameters: unknown[]
  ): Row[];
  /** Returns the first column of a query that always yields one number, such as a count. */
  getNumber(sql: string, ...parameters: unknown[]): number;
  /** Returns the number of changed rows. Call it inside `write`. */
  run(sql: string, ...parameters: unknown[]): number;
  /** Runs `operation` on one snapshot, up to its first `await`. That is also faster than one per query. */
  read<Result>(operation: () => Result): Result;
  write: WriteQueue['write'];
  onCommit: WriteQueue['onCommit'];
}

export function openDatabase(filename: string): Database {
  const connection = new Sqlite(filename, {timeout: BUSY_TIMEOUT_MS});
  try {
    migrateDatabase(connection);
  } catch (error) {
    connection.close();
    throw error;
  }
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // 8 MB, half the default. A commit by another connection empties it, and one that splits a page can scan it.
  connection.pragma('cache_size = -8000');
  // Each write's savepoint journal would otherwise spill to a temporary file.
  connection.pragma('temp_store = MEMORY');
  // Erased personal data must not remain in free pages.
  connection.pragma('secure_delete = ON');

  const getQuery = createQueryCache(connection);

  // The driver rejects a promise as the result of a transaction, so the result is wrapped.
  const runInTransaction = connection.transaction(
    (operation: () => unknown) => ({result: operation()}),
  );

  return {
    connection,
    get<Row>(sql: string, ...parameters: unknown[]) {
      const {statement, toRow} = getQuery(sql);
      const values = statement.get(...parameters);
      return values && (toRow(values) as Row);
    },
    all<Row>(sql: string, ...parameters: unknown[]) {
      const {statement, toRow} = getQuery(sql);
      return statement.all(...parameters).map(toRow) as Row[];
    },
    allTuples: <Row>(sql: string, ...parameters: unknown[]) =>
      getQuery(sql).statement.all(...parameters) as Row[],
    getNumber: (sql, ...parameters) =>
      getQuery(sql).statement.get(...parameters)?.[0] as number,
    run: (sql, ...parameters) =>
      getQuery(sql).statement.run(...parameters).changes,
    read: <Result>(operation: () => Result) =>
      runInTransaction(operation).result as Result,
    ...createWriteQueue(connection),
  };
}
