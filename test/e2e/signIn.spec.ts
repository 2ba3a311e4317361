/* eslint-env browser */
import type {Page} from '@playwright/test';
import {MINUTE_MS} from '../../domain/rules/time';
import {readLatestCode} from '../support/serverActions';
import {expect, test} from './support/fixtures';
import {PHONE, requestCode, signUp} from './support/signIn';

/** Headless Chromium has no permission prompt, so this records the call that would open it. */
function spyOnLocationRequests(page: Page) {
  return page.evaluateHandle(() => {
    const spy = {callCount: 0};
    navigator.geolocation.getCurrentPosition = () => spy.callCount++;
    return spy;
  });
}

test('a new user enters a phone number, the code and a name, and Home asks for the location', async ({
  server,
  openApp,
}) => {
  const page = await openApp({permissions: []});
  const locationSpy = await spyOnLocationRequests(page);

  await signUp(page, server);

  await expect(
    page.getByRole('tab', {name: 'Home', selected: true}),
  ).toBeVisible();
  await expect.poll(() => locationSpy.jsonValue()).toEqual({callCount: 1});
});

test('a link opened while signed out survives a reload and opens after sign-in', async ({
  server,
  openApp,
}) => {
  const page = await openApp({path: 'profile/deletion'});
  await page.getByLabel('Phone number').waitFor();
  await page.reload();

  await signUp(page, server);

  await expect(
    page.getByRole('heading', {name: 'Delete my data'}),
  ).toBeVisible();
});

test('a new code can be requested once the countdown ends', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await page.clock.install();
  await requestCode(page);
  await expect(page.getByText(/Resend in \d+ s/)).toBeVisible();

  server.clock.advance(MINUTE_MS);
  await page.clock.fastForward(MINUTE_MS);
  await page.getByRole('button', {name: 'Resend code'}).click();
  await expect(page.getByText('We sent a new code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(readLatestCode(server, PHONE));

  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('the development inbox shows the latest code', async ({
  server,
  openApp,
}) => {
  const page = await openApp();

  await requestCode(page);

  await expect(page.getByRole('complementary')).toContainText(
    readLatestCode(server, PHONE),
  );
});
