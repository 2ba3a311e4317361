import type Sqlite from 'better-sqlite3';
import {createBatchQueue} from '../batchQueue';

export interface WriteQueue {
  /** Runs the synchronous `operation` atomically, and settles once its changes are durable. */
  write<Result>(operation: () => Result): Promise<Result>;
  onCommit(listener: () => void): void;
}

interface PendingWrite {
  operation(): unknown;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Group commit: the writes of one event-loop turn share a transaction, each in its own savepoint. */
export function createWriteQueue(connection: Sqlite.Database): WriteQueue {
  const commitListeners: (() => void)[] = [];
  const runAtomically = connection.transaction((operation: () => unknown) =>
    operation(),
  );

  /** Returns the function that settles the write's promise. */
  function runInSavepoint({
    operation,
    resolve,
    reject,
  }: PendingWrite): () => void {
    try {
      const result = runAtomically(operation);
      return () => resolve(result);
    } catch (error) {
      // An I/O error or a full disk rolls back the whole transaction, and with it the whole batch.
      if (!connection.inTransaction) {
        throw error;
      }
      return () => reject(error);
    }
  }

  const runBatch = connection.transaction((batch: PendingWrite[]) =>
    batch.map(runInSavepoint),
  );

  function commitBatch(batch: PendingWrite[]): void {
    try {
      runBatch.immediate(batch).forEach(settleWrite => settleWrite());
    } catch (error) {
      batch.forEach(write => write.reject(error));
      return;
    }
    commitListeners.forEach(listener => listener());
  }

  const enqueueWrite = createBatchQueue(commitBatch);

  return {
    write: <Result>(operation: () => Result) =>
      new Promise<Result>((resolve, reject) => {
        enqueueWrite({operation, resolve, reject});
      }),
    onCommit: listener => {
      commitListeners.push(listener);
    },
  };
}
