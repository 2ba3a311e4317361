import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import type {Request, RequestHandler} from 'express';
import type {Route} from '../../domain/api/route';
import {ApiError} from './apiError';
import {getDeclaredBodyBytes} from './bodyLimit';
import type {Caller, ResponseBody} from './handler';
import {parseRequestPart} from './validation';

/** The JSON parser skips a body of another type, or one whose connection has closed. That is not an empty body. */
function getJsonBody(request: Request): unknown {
  if (request.body !== undefined) {
    return request.body;
  }
  if (
    getDeclaredBodyBytes(request) > 0 ||
    request.headers['transfer-encoding']
  ) {
    throw new ApiError(
      'invalid_request',
      'The body was not read; its Content-Type must be application/json',
    );
  }
  return {};
}

function parseBody(route: Route, request: Request): unknown {
  if (route.bodyFormat) {
    return {bytes: request.body ?? new Uint8Array(), headers: request.headers};
  }
  return (
    route.body && parseRequestPart('body', route.body, getJsonBody(request))
  );
}

function parseRequest(route: Route, request: Request, caller?: Caller): object {
  return {
    caller,
    params:
      route.params && parseRequestPart('params', route.params, request.params),
    query: route.query && parseRequestPart('query', route.query, request.query),
    body: parseBody(route, request),
  };
}

/** The last middleware of `route`: validates the request and sends the result of `runHandler`. */
export function createResponder(
  route: Route,
  runHandler: (request: object) => Promise<ResponseBody>,
): RequestHandler {
  const contentType = `${route.responseType ?? 'application/json'}; charset=utf-8`;
  return async (request, response) => {
    const body = await runHandler(
      parseRequest(route, request, response.locals.caller),
    );
    response.setHeader('Cache-Control', 'no-store');
    if (!route.response) {
      response.status(204).end();
    } else if (body instanceof Readable) {
      await pipeline(body, response.setHeader('Content-Type', contentType));
    } else {
      // Unlike `response.send`, this does not parse and rebuild the content type for each response.
      response
        .writeHead(route.status ?? 200, {
          'Content-Type': contentType,
          'Content-Length': Buffer.byteLength(body),
        })
        .end(body);
    }
  };
}
