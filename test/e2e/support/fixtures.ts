import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {createDevRouter} from '../../../dev/server/devRouter';
import type {Role} from '../../../domain/api/account';
import {startTestServer, type TestServer} from '../../support/server';
import {
  createTurf,
  DEFAULT_TURF,
  signInOwner,
  signInUser,
  type TestUser,
} from '../../support/serverActions';
import {createStoredSession} from '../../support/storedSession';
import {collectConsoleProblems} from './consoleProblems';
import {seedSession} from './seedSession';
import {WEB_DIRECTORY} from './webDirectory';

/** About 1 km from the default turf. */
const DEVICE_POSITION = {
  latitude: DEFAULT_TURF.lat + 0.009,
  longitude: DEFAULT_TURF.lng,
};

interface OpenAppOptions extends BrowserContextOptions {
  /** Omit it to open the app signed out. */
  user?: {id: string};
  role?: Role;
  /** Relative to `/app/`. */
  path?: string;
}

interface Fixtures {
  server: TestServer;
  owner: TestUser;
  player: TestUser;
  /** `DEFAULT_TURF`, published by `owner`. */
  turf: Awaited<ReturnType<typeof createTurf>>;
  /** Console errors, console warnings and uncaught exceptions. Any that remain fail the test. */
  consoleProblems: string[];
  /** Each call opens a separate browser context. Location is granted unless `permissions` is set. */
  openApp(options?: OpenAppOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await startTestServer({webDirectory: WEB_DIRECTORY});
    server.frontRouter.use(createDevRouter(server.smsRelay));
    await provide(server);
    await server.close();
  },
  owner: async ({server}, provide) => provide(await signInOwner(server)),
  player: async ({server}, provide) => provide(await signInUser(server)),
  turf: async ({owner}, provide) => provide(await createTurf(owner)),

  consoleProblems: async ({}, provide) => {
    const problems: string[] = [];
    await provide(problems);
    expect(problems, 'browser console').toEqual([]);
  },

  openApp: async ({browser, server, consoleProblems}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(
      async ({user, role = 'player', path = '', ...contextOptions} = {}) => {
        const context = await browser.newContext({
          baseURL: `${server.url}/app/`,
          geolocation: DEVICE_POSITION,
          permissions: ['geolocation'],
          ...contextOptions,
        });
        contexts.push(context);
        const page = await context.newPage();
        if (user) {
          await seedSession(
            page,
            await createStoredSession(server, user),
            role,
          );
        }
        collectConsoleProblems(context, consoleProblems);
        await page.goto(`./${path}`);
        return page;
      },
    );
    await Promise.all(contexts.map(context => context.close()));
  },
});

export {expect};
