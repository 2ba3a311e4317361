import type {Request, RequestHandler, Response} from 'express';
import type {Route} from '../../domain/api/route';
import type {Caller, ResponseBody} from './handler';
import {parseRequestPart} from './validation';

function parseBody(route: Route, {body, headers}: Request): unknown {
  if (route.bodyFormat) {
    return {bytes: body ?? new Uint8Array(), headers};
  }
  return route.body && parseRequestPart('body', route.body, body ?? {});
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

/** Unlike `response.send`, does not parse and rebuild the content type for each response. */
function sendBody(route: Route, response: Response, body: ResponseBody): void {
  response.setHeader('Cache-Control', 'no-store');
  if (!route.response) {
    response.status(204).end();
    return;
  }
  response
    .writeHead(route.status ?? 200, {
      'Content-Type': route.responseType
        ? `${route.responseType}; charset=utf-8`
        : 'application/json; charset=utf-8',
      'Content-Length': Buffer.byteLength(body),
    })
    .end(body);
}

/** The last middleware of `route`: validates the request and sends the result of `runHandler`. */
export function createResponder(
  route: Route,
  runHandler: (request: object) => Promise<ResponseBody>,
): RequestHandler {
  return async (request, response) => {
    const handlerRequest = parseRequest(route, request, response.locals.caller);
    sendBody(route, response, await runHandler(handlerRequest));
  };
}
