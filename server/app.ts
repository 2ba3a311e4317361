import express, {type Express} from 'express';
import type {ServerContext} from './context';
import {ApiError} from './http/apiError';
import {createApiRouter} from './http/apiRouter';
import {createErrorHandler} from './http/errorHandler';
import {parseQueryString} from './http/queryString';
import {createRequestBatcher} from './http/requestBatch';
import {createRequestLog} from './http/requestLog';
import {
  apiSecurityHeaders,
  setPageSecurityHeaders,
} from './http/securityHeaders';
import {createWebAppRouter} from './http/webApp';
import {createPageRouter} from './pages/router';
import {createPhotoFileHandler} from './photos/files';
import type {Writer} from './writer/writer';

export function createApp(context: ServerContext, writer: Writer): Express {
  const app = express();
  app.set('etag', false);
  app.set('x-powered-by', false);
  app.set('trust proxy', context.trustProxy);
  app.set('query parser', parseQueryString);

  app.use(
    createRequestLog(context),
    createRequestBatcher(),
    apiSecurityHeaders,
  );
  app.use(createApiRouter(context, writer));
  app.use(setPageSecurityHeaders);
  app.use('/photos', createPhotoFileHandler(context.photoDirectory));
  app.use('/app', createWebAppRouter(context.webDirectory));
  app.use(createPageRouter(context));
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use(request => {
    throw new ApiError(
      'not_found',
      `No ${request.method} route matches this path`,
    );
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
