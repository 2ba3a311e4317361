import type {Page} from '@playwright/test';
import type {Coordinates} from '../../../domain/rules/geo';
import {collectConsoleProblems} from '../../e2e/support/consoleProblems';
import {test as base} from '../../e2e/support/fixtures';
import {seedSession} from '../../e2e/support/seedSession';
import {DEFAULT_TURF} from '../../support/serverActions';
import type {Scenes} from './seedScenes';

/** A development build logs this because the configuration asks for reduced motion. */
const REDUCED_MOTION_NOTICE = '[Reanimated] Reduced motion setting is enabled';

interface Fixtures {
  scenes: Scenes;
  /** `path` is relative to `/app/` and selects the role. A null `position` denies location. */
  openScreen(
    user: {id: string},
    path: string,
    position?: Coordinates | null,
  ): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  baseURL: ({}, provide) => provide(`${process.env.DEMO_SERVER_URL}/app/`),
  context: async ({context, consoleProblems}, provide) => {
    const messages: string[] = [];
    collectConsoleProblems(context, messages);
    await provide(context);
    consoleProblems.push(
      ...messages.filter(text => !text.startsWith(REDUCED_MOTION_NOTICE)),
    );
  },
  scenes: async ({request}, provide) =>
    provide(await (await request.get('/scenes')).json()),

  openScreen: ({context, page, request}, provide) =>
    provide(async (user, path, position = DEFAULT_TURF) => {
      if (position) {
        await context.grantPermissions(['geolocation']);
        await context.setGeolocation({
          latitude: position.lat + 0.004,
          longitude: position.lng,
        });
      }
      const session = await request.post(`/scenes/sessions/${user.id}`);
      const role = path.startsWith('owner') ? 'owner' : 'player';
      await seedSession(page, await session.text(), role);
      await page.goto(`./${path}`);
      return page;
    }),
});
