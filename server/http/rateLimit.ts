import type {RequestHandler} from 'express';
import {
  rateLimit,
  type AugmentedRequest,
  type Options,
} from 'express-rate-limit';
import {createRetryLaterError} from './apiError';

/** Counts by client address unless `keyGenerator` is given. */
export function createRateLimiter(
  options: Pick<Options, 'windowMs' | 'limit'> &
    Partial<Pick<Options, 'keyGenerator'>>,
): RequestHandler {
  return rateLimit({
    ...options,
    legacyHeaders: false,
    handler: (request, _response, next) => {
      const resetTime = (request as AugmentedRequest).rateLimit?.resetTime;
      const message = `More than ${options.limit} requests in ${options.windowMs} ms`;
      next(
        createRetryLaterError(
          'rate_limited',
          message,
          Number(resetTime) - Date.now(),
        ),
      );
    },
  });
}
