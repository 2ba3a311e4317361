import express, {Router, type RequestHandler, type Response} from 'express';
import type {Route} from '../../domain/api/route';
import {routes, type RouteName, type Routes} from '../../domain/api/routes';
import {HOUR_MS, MINUTE_MS} from '../../domain/rules/time';
import {authenticateCaller} from '../auth/sessions';
import type {ServerContext} from '../context';
import {ApiError} from './apiError';
import {MAX_BODY_BYTES, rejectLargeBody} from './bodyLimit';
import type {Handlers} from './handler';
import {createRateLimiter} from './rateLimit';
import {parseRequestPart} from './validation';

const parseJsonBody = express.json({limit: MAX_BODY_BYTES});
const parseRawBody = express.raw({limit: MAX_BODY_BYTES, type: () => true});

type UntypedHandler = (context: ServerContext, request: object) => unknown;

const requireOwnerRole: RequestHandler = (_request, response, next) => {
  if (!response.locals.caller.isOwner) {
    throw new ApiError(
      'owner_role_required',
      'This route requires "owner" in roles; add it with PATCH /me',
    );
  }
  next();
};

/** Authentication and rate limiting for a route that requires an access token. */
function createUserGuards(context: ServerContext): RequestHandler[] {
  return [
    (request, response, next) => {
      const accessToken = request.headers.authorization?.replace(
        /^Bearer /i,
        '',
      );
      response.locals.caller = authenticateCaller(context, accessToken);
      next();
    },
    createRateLimiter({
      windowMs: MINUTE_MS,
      limit: context.rateLimits.requestsPerUserPerMinute,
      keyGenerator: (_request, response) => response.locals.caller.id,
    }),
  ];
}

/** Unlike `response.json`, does not parse and rebuild the content type for each response. */
function sendJson(response: Response, status: number, value: unknown): void {
  const body = Buffer.isBuffer(value) ? value : JSON.stringify(value);
  response
    .writeHead(status, {
      'Content-Type': 'application/json; charset=utf-8',
      'Content-Length': Buffer.byteLength(body),
    })
    .end(body);
}

function createResponder(
  context: ServerContext,
  route: Route,
  handler: UntypedHandler,
): RequestHandler {
  return async (request, response) => {
    const result = await handler(context, {
      httpRequest: request,
      caller: response.locals.caller,
      params:
        route.params &&
        parseRequestPart('params', route.params, request.params),
      query:
        route.query && parseRequestPart('query', route.query, request.query),
      body:
        route.body && parseRequestPart('body', route.body, request.body ?? {}),
    });
    response.setHeader('Cache-Control', 'no-store');
    if (!route.response) {
      response.status(204).end();
    } else if (route.responseType) {
      response.type(route.responseType).send(result);
    } else {
      sendJson(response, route.status ?? 200, result);
    }
  };
}

/** Mounts every row of the routes table with its access rule, limits and validation. */
export function createApiRouter(
  context: ServerContext,
  handlers: Handlers<Routes>,
): Router {
  const {rateLimits} = context;
  const userGuards = createUserGuards(context);
  const guardsByAccess = {
    public: [],
    user: userGuards,
    owner: [...userGuards, requireOwnerRole],
  };
  const router = Router();
  router.use(
    '/auth',
    createRateLimiter({
      windowMs: MINUTE_MS,
      limit: rateLimits.requestsPerAddressPerMinute,
    }),
  );
  router.use(
    routes.requestOtp.path,
    createRateLimiter({
      windowMs: HOUR_MS,
      limit: rateLimits.otpsPerAddressPerHour,
    }),
  );

  for (const [name, route] of Object.entries(routes) as [RouteName, Route][]) {
    router[route.method](
      route.path,
      guardsByAccess[route.access],
      route.body ? [rejectLargeBody, parseJsonBody] : [],
      route.bodyFormat === 'raw' ? [rejectLargeBody, parseRawBody] : [],
      createResponder(context, route, handlers[name] as UntypedHandler),
    );
  }
  return router;
}
