import path from 'node:path';
import {Eta} from 'eta';
import express, {Router} from 'express';
import {LIMITS} from '../../domain/rules/limits';
import {HOUR_MS, MINUTE_MS} from '../../domain/rules/time';
import type {ServerContext} from '../context';
import {createRateLimiter} from '../http/rateLimit';
import {SPLIT_PATH} from '../splits/urls';
import {buildCalendarFile} from './calendarFile';
import {findSharedGame, type SharedGame} from './sharedGame';
import {buildSplitView} from './splitView';

const TEMPLATE_BY_PATH = {
  '/terms': 'terms',
  '/privacy': 'privacy',
  '/support': 'support',
  '/delete-account': 'deleteAccount',
};

const templates = new Eta({
  views: path.join(__dirname, 'templates'),
  cache: true,
});

function createSplitRouter(context: ServerContext): Router {
  const readGame = (token: string): SharedGame | undefined =>
    context.db.read(() => findSharedGame(context, token));

  const router = Router();
  router.use(
    createRateLimiter({
      windowMs: MINUTE_MS,
      limit: context.rateLimits.requestsPerAddressPerMinute,
    }),
    (_request, response, next) => {
      response.set({
        'Cache-Control': 'no-store',
        'X-Robots-Tag': 'noindex, nofollow',
      });
      next();
    },
  );

  router.get('/:token', async (request, response, next) => {
    const game = readGame(request.params.token);
    if (!game) {
      return next();
    }
    response.send(templates.render('split', await buildSplitView(game)));
  });

  router.get('/:token/game.ics', (request, response, next) => {
    const game = readGame(request.params.token);
    if (!game) {
      return next();
    }
    response.type('ics').send(buildCalendarFile(game, context.clock.now()));
  });

  router.use((_request, response) => {
    response.status(404).send(templates.render('splitEnded', {limits: LIMITS}));
  });
  return router;
}

/** The pages that need no account. */
export function createPageRouter(context: ServerContext): Router {
  const router = Router();
  router.use(
    '/assets',
    express.static(path.join(__dirname, 'assets'), {maxAge: HOUR_MS}),
  );
  router.use(SPLIT_PATH, createSplitRouter(context));
  for (const [pagePath, template] of Object.entries(TEMPLATE_BY_PATH)) {
    router.get(pagePath, (_request, response) => {
      response.send(
        templates.render(template, {
          limits: LIMITS,
          supportEmail: context.supportEmail,
        }),
      );
    });
  }
  return router;
}
