import type {Page} from '@playwright/test';
import {FRIDAY} from '../../support/clock';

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

export function getButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true});
}

/** Presses a button on the gateway's page and waits for the redirect back to the app. */
export async function submitGatewayPage(page: Page, buttonName: string) {
  await page.getByText('Test gateway').waitFor();
  await getButton(page, buttonName).click();
  await page.waitForURL('**/app/**');
}
