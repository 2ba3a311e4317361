import type {Page} from '@playwright/test';
import {FRIDAY} from '../../support/clock';
import {pressButton} from './buttons';

/** Friday's grid, with `range` preselected if given. */
export function buildTurfPath(
  turf: {id: string},
  range?: {start: string; end: string},
) {
  return `turfs/${turf.id}?${new URLSearchParams({date: FRIDAY, ...range})}`;
}

/** `time` is as shown, such as `7:00 pm`. */
export function getSlot(page: Page, time: string, day = 'Fri 15 Jan') {
  return page.getByRole('main').getByLabel(`${day}, ${time},`);
}

/** Presses a button on the gateway's page and waits for the redirect back to the app. */
export async function submitGatewayPage(page: Page, buttonName: string) {
  await page.getByText('Test gateway').waitFor();
  await pressButton(page, buttonName);
  await page.waitForURL('**/app/**');
}

/** Pays from Checkout. `amount` is as shown, such as `₹1,200`. */
export async function payAtCheckout(page: Page, amount: string) {
  await pressButton(page, `Pay ${amount}`);
  await submitGatewayPage(page, `Pay ${amount}`);
}
