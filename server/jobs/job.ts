import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import type {Logger} from 'pino';
import {MINUTE_MS} from '../../domain/rules/time';
import type {ServerContext} from '../context';
import type {Database} from '../db/database';

/** Rows per job step. It keeps each transaction short enough not to delay requests. */
export const JOB_BATCH_SIZE = 25;

const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;

export interface Job {
  name: string;
  intervalMs: number;
  /** Also runs after every commit of this process. */
  runsAfterCommit?: boolean;
  /** Processes one batch and returns its row count. The runner repeats it until that is 0. */
  runStep(context: ServerContext): Promise<number> | number;
}

/**
 * Applies `processRow` to the due rows in one transaction and returns them. It reads first, so an
 * idle job takes no write lock, and reads again under the lock, so processes never share a row.
 */
export async function processDueRows<Row>(
  db: Database,
  listDueRows: () => Row[],
  processRow: (row: Row) => void,
): Promise<Row[]> {
  if (listDueRows().length === 0) {
    return [];
  }
  return db.write(() => {
    const rows = listDueRows();
    rows.forEach(row => processRow(row));
    return rows;
  });
}

/** Exponential backoff. */
export function getRetryDelayMs(
  firstDelayMs: number,
  requestCount: number,
): number {
  return Math.min(firstDelayMs * 2 ** requestCount, MAX_RETRY_DELAY_MS);
}

/**
 * Sends one request per row concurrently and returns the row count. The caller has already stored
 * each row's retry time, so a failure or a crash here loses nothing.
 */
export async function sendVendorRequests<Row extends {id: string | number}>(
  logger: Logger,
  requestName: string,
  rows: Row[],
  sendRequest: (row: Row) => Promise<void>,
): Promise<number> {
  const requests: Promise<void>[] = [];
  for (const row of rows) {
    requests.push(
      sendRequest(row).catch(error =>
        logger.warn(
          {rowId: row.id, cause: String(error)},
          `${requestName} request failed and will be retried`,
        ),
      ),
    );
    // Starting a whole batch in one turn would delay incoming requests.
    await yieldToEventLoop();
  }
  await Promise.all(requests);
  return rows.length;
}
