// The entry point of the thread that `startWriterThread` starts.
import {parentPort, workerData} from 'node:worker_threads';
import type {RouteName} from '../../domain/api/routes';
import {createContext} from '../createContext';
import {startCheckpointer} from '../db/checkpointer';
import {toApiError} from '../http/errorHandler';
import {
  connectRpc,
  type HandlerOutcome,
  type MainThreadFunctions,
  type WriterThreadFunctions,
} from './rpc';
import {createWriter} from './writer';

// The main thread writes the log, so that lines of the two threads cannot interleave.
const context = createContext(workerData, {
  write: line => mainThread.writeLogLine.asEvent(line),
});
const writer = createWriter(context);
const stopCheckpointer = startCheckpointer(context);

async function runHandler(
  routeName: RouteName,
  request: object,
): Promise<HandlerOutcome> {
  try {
    return {body: await writer.runHandler(routeName, request)};
  } catch (error) {
    const {code, message, details} = toApiError(error as Error);
    return {error: {code, message, details, stack: (error as Error).stack}};
  }
}

async function closeDatabase(): Promise<void> {
  await stopCheckpointer();
  context.db.connection.close();
}

const mainThread = connectRpc<MainThreadFunctions, WriterThreadFunctions>(
  parentPort!,
  {...writer.jobRunner, runHandler, closeDatabase},
);
writer.onCommit(mainThread.reportCommit.asEvent);
