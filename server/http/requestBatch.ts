import type {NextFunction, RequestHandler} from 'express';
import {createBatchQueue} from '../batchQueue';

/**
 * Holds each request until the event-loop turn has read all that are ready. The batch then passes each
 * later `await` together, so one step runs many times in a row while its code is in the CPU's caches.
 */
export function createRequestBatcher(): RequestHandler {
  const enqueueContinuation = createBatchQueue<NextFunction>(continuations =>
    continuations.forEach(next => next()),
  );
  return (_request, _response, next) => enqueueContinuation(next);
}
