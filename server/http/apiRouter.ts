import express, {Router, type RequestHandler} from 'express';
import type {Route} from '../../domain/api/route';
import {routes, type RouteName} from '../../domain/api/routes';
import {HOUR_MS, MINUTE_MS} from '../../domain/rules/time';
import type {ServerContext} from '../context';
import {runHandler} from '../handlers';
import {createPhotoParser} from '../photos/photoParser';
import type {Writer} from '../writer/writer';
import {MAX_BODY_BYTES, rejectLargeBody} from './bodyLimit';
import {createGuards} from './guards';
import {createRateLimiter} from './rateLimit';
import {createResponder} from './responder';

const parseJsonBody = express.json({limit: MAX_BODY_BYTES});
const parseRawBody = express.raw({limit: MAX_BODY_BYTES, type: () => true});

function listBodyParsers({db}: ServerContext, route: Route): RequestHandler[] {
  if (route.bodyFormat === 'multipart') {
    return [createPhotoParser(db)];
  }
  if (route.bodyFormat === 'raw') {
    return [rejectLargeBody, parseRawBody];
  }
  return route.body ? [rejectLargeBody, parseJsonBody] : [];
}

/** Mounts every row of the routes table with its access rule, limits and validation. */
export function createApiRouter(
  context: ServerContext,
  writer: Writer,
): Router {
  const {rateLimits} = context;
  const guardsByAccess = createGuards(context);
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
    // The health check goes through the writer, so that it answers only while both threads do.
    const isRead = route.method === 'get' && name !== 'getHealth';
    router[route.method](
      route.path,
      guardsByAccess[route.access],
      listBodyParsers(context, route),
      createResponder(route, request =>
        isRead
          ? context.db.read(() => runHandler(context, name, request))
          : writer.runHandler(name, request),
      ),
    );
  }
  return router;
}
