import express, {Router} from 'express';
import {webAppSecurityHeaders} from './securityHeaders';

const CONTENT_HASH_PATTERN = /[0-9a-f]{16,}/;

/** Serves the web build, with `index.html` for every path that has no file extension. */
export function createWebAppRouter(webDirectory: string): Router {
  const serveFiles = express.static(webDirectory, {
    setHeaders: (response, filePath) => {
      if (CONTENT_HASH_PATTERN.test(filePath.slice(webDirectory.length))) {
        response.setHeader(
          'Cache-Control',
          'public, max-age=31536000, immutable',
        );
      }
    },
  });
  return Router()
    .use(webAppSecurityHeaders, serveFiles)
    .get(/^[^.]*$/, (_request, response) =>
      response.sendFile('index.html', {root: webDirectory}),
    );
}
