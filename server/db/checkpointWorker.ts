// The entry point of the thread that `startCheckpointer` starts.
import {parentPort, workerData} from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const CHECKPOINT_INTERVAL_MS = 50;

const connection = new Sqlite(workerData.databaseFile, {fileMustExist: true});
connection.pragma('synchronous = FULL');

// Counted from the end of each checkpoint, so that other connections can also take the checkpoint lock.
const timer = setTimeout(() => {
  connection.pragma('wal_checkpoint(PASSIVE)');
  timer.refresh();
}, CHECKPOINT_INTERVAL_MS);

parentPort?.once('message', () => {
  clearTimeout(timer);
  connection.close();
});
