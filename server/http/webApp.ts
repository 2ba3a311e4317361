import {Router} from 'express';
import expressStaticGzip from 'express-static-gzip';
import {webAppSecurityHeaders} from './securityHeaders';

const CONTENT_HASH_PATTERN = /[0-9a-f]{16,}/;

/** Serves the precompressed web build, with `index.html` for every path that has no file extension. */
export function createWebAppRouter(webDirectory: string): Router {
  const serveFiles = expressStaticGzip(webDirectory, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders: (response, filePath) => {
        if (CONTENT_HASH_PATTERN.test(filePath.slice(webDirectory.length))) {
          response.setHeader(
            'Cache-Control',
            'public, max-age=31536000, immutable',
          );
        }
      },
    },
  });
  return Router()
    .use(webAppSecurityHeaders, serveFiles)
    .get(/^[^.]*$/, (_request, response) =>
      response.sendFile('index.html', {root: webDirectory}),
    );
}
