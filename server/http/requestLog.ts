import {randomUUID} from 'node:crypto';
import type {RequestHandler} from 'express';
import {SERVER_TIME_HEADER} from '../../domain/api/route';
import type {ServerContext} from '../context';

/** Sets the request id and server time headers, and logs one line per response. */
export function createRequestLog({
  logger,
  clock,
}: Pick<ServerContext, 'logger' | 'clock'>): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startedAt = performance.now();
    response.setHeader('X-Request-Id', requestId);
    response.setHeader(SERVER_TIME_HEADER, clock.now());
    response.on('finish', () => {
      logger.info({
        requestId,
        method: request.method,
        // The route pattern, because a URL can contain coordinates or a link token.
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startedAt),
      });
    });
    next();
  };
}
