import path from 'node:path';
import {Worker} from 'node:worker_threads';
import type {DestinationStream} from 'pino';
import {ApiError} from '../http/apiError';
import type {ServerSettings} from '../settings';
import {
  connectRpc,
  type MainThreadFunctions,
  type WriterThreadFunctions,
} from './rpc';
import type {Writer} from './writer';

/** A quarter of the default, because the thread holds only the writes in progress. */
const YOUNG_GENERATION_MB = 12;

interface WriterThread extends Writer {
  /** Call it after the last request and job step have finished. */
  close(): Promise<void>;
}

/**
 * Runs a writer on its own thread and connection, so that reads wait for neither SQLite's write lock
 * nor the disk. An uncaught error in the thread ends the process, as it would on the main thread.
 */
export function startWriterThread(
  settings: ServerSettings,
  logDestination: DestinationStream,
): WriterThread {
  const worker = new Worker(path.join(__dirname, 'writerWorker.js'), {
    workerData: settings,
    resourceLimits: {maxYoungGenerationSizeMb: YOUNG_GENERATION_MB},
  });
  const commitListeners: (() => void)[] = [];
  const thread = connectRpc<WriterThreadFunctions, MainThreadFunctions>(
    worker,
    {
      reportCommit: () => commitListeners.forEach(listener => listener()),
      writeLogLine: line => logDestination.write(line),
    },
  );

  return {
    async runHandler(routeName, request) {
      const outcome = await thread.runHandler(routeName, request);
      if ('error' in outcome) {
        const {code, message, details, stack} = outcome.error;
        throw Object.assign(new ApiError(code, message, details), {stack});
      }
      return outcome.body;
    },
    jobRunner: thread,
    onCommit(listener) {
      commitListeners.push(listener);
    },
    async close() {
      await thread.closeDatabase();
      await worker.terminate();
    },
  };
}
