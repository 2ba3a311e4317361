import type {Locator} from '@playwright/test';
import {buildDailyHours, createTurf} from '../support/serverActions';
import {getSlot} from './support/booking';
import {getButton} from './support/buttons';
import {getNearbyCards} from './support/discovery';
import {expect, test} from './support/fixtures';

const MAX_TAB_COUNT = 100;

function hasFocus(target: Locator) {
  return target.evaluate(element => element.matches(':focus-within'));
}

/** Presses Tab until `target` has a visible focus ring, then presses `key`. */
async function activateByKeyboard(target: Locator, key = 'Enter') {
  const {keyboard} = target.page();
  for (
    let count = 0;
    count < MAX_TAB_COUNT && !(await hasFocus(target));
    count++
  ) {
    await keyboard.press('Tab');
  }
  await expect(target).not.toHaveCSS('outline-style', 'none');
  await keyboard.press(key);
}

test('a player books a slot with the keyboard alone', async ({
  openApp,
  owner,
  player,
}) => {
  await createTurf(owner, {openingHours: buildDailyHours('19:00', '21:00')});
  const page = await openApp({user: player});

  await activateByKeyboard(getNearbyCards(page));
  await activateByKeyboard(getSlot(page, '7:30 pm', 'Fri 8 Jan'), 'Space');
  await activateByKeyboard(getButton(page, 'Book'));
  await activateByKeyboard(getButton(page, 'Pay ₹600'));
  await page.getByText('Test gateway').waitFor();
  await activateByKeyboard(getButton(page, 'Pay ₹600'));

  await expect(
    page.getByRole('heading', {name: 'You’re booked'}),
  ).toBeVisible();
});

test('Tab keeps the focus inside an open sheet', async ({openApp, player}) => {
  const page = await openApp({user: player, path: 'profile'});
  await getButton(page, 'Sign out').press('Enter');

  await getButton(page, 'Not now').press('Tab');

  expect(await hasFocus(page.getByRole('dialog'))).toBe(true);
});
