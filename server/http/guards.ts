import type {RequestHandler} from 'express';
import type {Route} from '../../domain/api/route';
import {MINUTE_MS} from '../../domain/rules/time';
import {findUser} from '../account/queries';
import {authenticateCaller} from '../auth/sessions';
import type {ServerContext} from '../context';
import {ApiError} from './apiError';
import {createRateLimiter} from './rateLimit';

/** The middleware that enforces each access rule, and sets `response.locals.caller`. */
export function createGuards(
  context: ServerContext,
): Record<Route['access'], RequestHandler[]> {
  const requireSession: RequestHandler = (request, response, next) => {
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '');
    response.locals.caller = authenticateCaller(context, accessToken);
    next();
  };

  const limitUserRate = createRateLimiter({
    windowMs: MINUTE_MS,
    limit: context.rateLimits.requestsPerUserPerMinute,
    keyGenerator: (_request, response) => response.locals.caller.id,
  });

  const requireOwnerRole: RequestHandler = (_request, response, next) => {
    if (!findUser(context.db, response.locals.caller.id)?.isOwner) {
      throw new ApiError(
        'owner_role_required',
        'This route requires "owner" in roles; add it with PATCH /me',
      );
    }
    next();
  };

  return {
    public: [],
    user: [requireSession, limitUserRate],
    owner: [requireSession, limitUserRate, requireOwnerRole],
  };
}
