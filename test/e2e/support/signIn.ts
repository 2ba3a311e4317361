import {expect, type Page} from '@playwright/test';
import {readLatestCode, type ServerHandle} from '../../support/serverActions';

export const PHONE = '+919876543210';

export async function requestCode(page: Page) {
  await page.getByLabel('Phone number').fill('98765 43210');
  await page.getByRole('button', {name: 'Send code'}).click();
  await expect(page.getByLabel('6-digit code')).toBeFocused();
}

export async function signUp(page: Page, server: ServerHandle) {
  await requestCode(page);
  await page.keyboard.type(readLatestCode(server, PHONE));
  await page.getByLabel('Your name').fill('Asha Rao');
  await page.getByRole('button', {name: 'Continue'}).click();
}
