import type {RequestHandler} from 'express';

/**
 * Holds each request until the event-loop turn has read all that are ready. The batch then passes each
 * later `await` together, so one step runs many times in a row while its code is in the CPU's caches.
 */
export function createRequestBatcher(): RequestHandler {
  const continuations: (() => void)[] = [];

  function continueRequests(): void {
    continuations.splice(0).forEach(next => next());
  }

  return (_request, _response, next) => {
    if (continuations.length === 0) {
      setImmediate(continueRequests);
    }
    continuations.push(next);
  };
}
