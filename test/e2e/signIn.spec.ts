import type {Page} from '@playwright/test';
import {readLatestCode} from '../support/serverActions';
import {expect, test} from './support/fixtures';

const PHONE = '+919876543210';

async function requestCode(page: Page) {
  await page.getByLabel('Phone number').fill('98765 43210');
  await page.getByRole('button', {name: 'Send code'}).click();
  await expect(page.getByLabel('6-digit code')).toBeFocused();
}

test('a new user signs in with a phone number, the code and a name', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await requestCode(page);
  await page.keyboard.type(readLatestCode(server, PHONE));
  await page.getByLabel('Your name').fill('Asha Rao');
  await page.getByRole('button', {name: 'Continue'}).click();

  await expect(
    page.getByRole('tab', {name: 'Home', selected: true}),
  ).toBeVisible();
});

test('an owner who reopens the app is still signed in as an owner', async ({
  owner,
  openApp,
}) => {
  const page = await openApp({user: owner, role: 'owner'});

  await expect(
    page.getByRole('tab', {name: 'Dashboard', selected: true}),
  ).toBeVisible();
});
