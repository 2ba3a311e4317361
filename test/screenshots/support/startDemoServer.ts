import {createDevRouter} from '../../../dev/server/devRouter';
import webpackConfig from '../../../dev/web/webpack.config';
import {runWebpack} from '../../e2e/support/runWebpack';
import {parseIstDateTime} from '../../../domain/rules/time';
import {startTestServer} from '../../support/server';
import {createStoredSession} from '../../support/storedSession';
import {seedScenes} from './seedScenes';

/**
 * Playwright's global setup. Seeding is slow, so every worker shares this server and reaches it
 * through the `/scenes` routes. Its clock is frozen on a Friday evening.
 */
export default async function startDemoServer() {
  // The development build, because it logs React's warnings.
  await runWebpack(webpackConfig);
  const server = await startTestServer({
    webDirectory: webpackConfig.output.path,
    now: parseIstDateTime('2027-01-08', '17:10'),
    isManual: true,
  });
  const scenes = await seedScenes(server);
  server.frontRouter
    .use(createDevRouter(server.smsRelay))
    .get('/scenes', (_request, response) => response.json(scenes))
    .post('/scenes/sessions/:id', async (request, response) =>
      response.send(await createStoredSession(server, request.params)),
    );
  process.env.DEMO_SERVER_URL = server.url;
  return server.close;
}
