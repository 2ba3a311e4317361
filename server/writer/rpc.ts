// The calls between the main thread and the writer thread.
import type {MessagePort, Worker} from 'node:worker_threads';
import {createBirpc, type BirpcReturn} from 'birpc';
import type {RouteName} from '../../domain/api/routes';
import {createBatchQueue} from '../batchQueue';
import type {ApiError} from '../http/apiError';
import type {JobRunner} from '../jobs/runner';

/** Small, so that the other thread can start while this one is still in its turn. */
const MAX_BATCH_SIZE = 8;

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

export function connectRpc<Remote extends object, Local extends object>(
  port: MessagePort | Worker,
  localFunctions: Local,
): BirpcReturn<Remote, Local> {
  return createBirpc<Remote, Local>(localFunctions, {
    post: createBatchQueue(
      messages => port.postMessage(messages),
      MAX_BATCH_SIZE,
    ),
    on(handleMessage) {
      port.on('message', (messages: unknown[]) =>
        messages.forEach(message => handleMessage(message)),
      );
    },
    // No timeout: a write that is reported as failed must not commit later.
    timeout: -1,
  });
}
