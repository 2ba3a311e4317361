import path from 'node:path';
import {Worker} from 'node:worker_threads';
import type {ServerContext} from '../context';

// Under constant writes the log can restart only after a checkpoint by the writer itself.
const MAX_WAL_PAGES = 25_000;

/**
 * Copies the write-ahead log into the database on another thread, because a checkpoint would block
 * the event loop for tens of milliseconds. Returns the function that stops the thread.
 */
export function startCheckpointer({
  db,
  logger,
}: Pick<ServerContext, 'db' | 'logger'>): () => Promise<unknown> {
  db.connection.pragma(`wal_autocheckpoint = ${MAX_WAL_PAGES}`);
  const worker = new Worker(path.join(__dirname, 'checkpointWorker.js'), {
    workerData: {databaseFile: db.connection.name},
    execArgv: [],
  });
  worker.on('error', ({stack}) =>
    logger.error(
      {stack},
      'The checkpoint thread failed; automatic checkpoints continue',
    ),
  );
  const exitPromise = new Promise(resolve => worker.once('exit', resolve));
  return () => {
    worker.postMessage('stop');
    return exitPromise;
  };
}
