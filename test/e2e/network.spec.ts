import type {Page} from '@playwright/test';
import {MINUTE_MS} from '../../domain/rules/time';
import {ACCESS_TOKEN_EXPIRY_MS} from '../support/storedSession';
import {expect, test} from './support/fixtures';

/** Resolves once the server has accepted the change. */
async function toggleReminders(page: Page) {
  const response = page.waitForResponse(
    candidate =>
      candidate.ok() && !!candidate.request().postData()?.includes('reminders'),
  );
  await page.getByRole('switch', {name: 'Game reminders'}).click();
  await response;
}

test('a call that times out shows Retry, which loads the screen', async ({
  server,
  player,
  openApp,
}) => {
  let isStalled = true;
  server.frontRouter.get('/me', (_request, _response, next) => {
    if (!isStalled) {
      next();
    }
  });
  const page = await openApp({user: player, path: 'profile'});
  await expect(page.getByText('This is taking too long')).toBeVisible({
    timeout: MINUTE_MS,
  });

  isStalled = false;
  await page.getByRole('button', {name: 'Retry'}).click();

  await expect(page.getByText(player.name)).toBeVisible();
});

test('two tabs stay signed in when they refresh concurrently and sequentially', async ({
  server,
  player,
  openApp,
}) => {
  const firstTab = await openApp({user: player, path: 'profile'});
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('./profile');
  await expect(secondTab.getByText(player.name)).toBeVisible();
  const bothTabs = [firstTab, secondTab];

  for (const tabs of [bothTabs, [firstTab], [firstTab], bothTabs]) {
    server.clock.advance(ACCESS_TOKEN_EXPIRY_MS);
    await Promise.all(tabs.map(toggleReminders));
  }

  await expect(firstTab.getByText(player.name)).toBeVisible();
  await expect(secondTab.getByText(player.name)).toBeVisible();
});

test('the Offline banner follows the network', async ({player, openApp}) => {
  const page = await openApp({user: player, path: 'profile'});
  const banner = page.getByText('Offline', {exact: true});
  await expect(page.getByText(player.name)).toBeVisible();

  await page.context().setOffline(true);
  await expect(banner).toBeVisible();

  await page.context().setOffline(false);
  await expect(banner).toBeHidden();
});

test('a change made offline is rejected and reverted', async ({
  player,
  openApp,
}) => {
  const page = await openApp({user: player, path: 'profile'});
  const remindersSwitch = page.getByRole('switch', {name: 'Game reminders'});
  await expect(remindersSwitch).toBeChecked();
  await page.context().setOffline(true);

  await remindersSwitch.click();

  await expect(page.getByRole('alert')).toContainText('No connection');
  await expect(remindersSwitch).toBeChecked();
});
