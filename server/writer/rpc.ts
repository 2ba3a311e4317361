// The calls between the main thread and the writer thread.
import type {MessagePort, Worker} from 'node:worker_threads';
import {createBirpc, type BirpcReturn} from 'birpc';
import type {RouteName} from '../../domain/api/routes';
import type {ApiError} from '../http/apiError';
import type {JobRunner} from '../jobs/runner';

/** Small, so that the other thread can start while this one is still in its turn. */
const MAX_BATCH_SIZE = 8;

type Port = MessagePort | Worker;

/** An error travels as plain data, because cloning an `Error` drops its own fields. */
export type HandlerOutcome =
  | {body: string}
  | {error: Pick<ApiError, 'code' | 'message' | 'details' | 'stack'>};

export interface WriterThreadFunctions extends JobRunner {
  runHandler(routeName: RouteName, request: object): Promise<HandlerOutcome>;
  closeDatabase(): Promise<void>;
}

export interface MainThreadFunctions {
  reportCommit(): void;
  writeLogLine(line: string): void;
}

/** Returns a function that queues a message, and posts the queue as one array when it is full or the event-loop turn ends. */
function createBatchPoster(port: Port): (message: unknown) => void {
  const messages: unknown[] = [];
  function postMessages(): void {
    if (messages.length > 0) {
      port.postMessage(messages.splice(0));
    }
  }
  return message => {
    messages.push(message);
    if (messages.length === 1) {
      setImmediate(postMessages);
    } else if (messages.length === MAX_BATCH_SIZE) {
      postMessages();
    }
  };
}

export function connectRpc<Remote extends object, Local extends object>(
  port: Port,
  localFunctions: Local,
): BirpcReturn<Remote, Local> {
  return createBirpc<Remote, Local>(localFunctions, {
    post: createBatchPoster(port),
    on(handleMessage) {
      port.on('message', (messages: unknown[]) =>
        messages.forEach(message => handleMessage(message)),
      );
    },
    // No timeout: a write that is reported as failed must not commit later.
    timeout: -1,
  });
}
