import type {Page} from '@playwright/test';
import {buildTurfPath} from '../e2e/support/booking';
import {pressButton} from '../e2e/support/buttons';
import {FRIDAY} from '../support/clock';
import {captureSheet, captureState} from './support/captureState';
import {test} from './support/fixtures';

const REMOTE_POSITION = {lat: 26.9, lng: 70.9};
const DATA_PATH_PATTERN = /^\/(turfs|bookings|owner)/;

async function captureTabs(page: Page, prefix: string, tabNames: string[]) {
  for (const name of tabNames) {
    await page.getByRole('tab', {name}).click();
    await captureState(page, `${prefix}-${name.toLowerCase()}`);
  }
}

test('empty player screens', async ({openScreen, scenes}) => {
  const page = await openScreen(scenes.newUser, '', REMOTE_POSITION);
  await captureTabs(page, 'empty', ['Favourites', 'Bookings', 'Home']);
  await pressButton(page, 'Notifications');
  await captureState(page, 'empty-inbox');
  await page.goto('alerts');
  await captureState(page, 'empty-alerts');
});

test('empty owner screens', async ({openScreen, scenes}) => {
  const page = await openScreen(scenes.newUser, 'owner');
  await captureTabs(page, 'empty', ['Dashboard', 'Calendar', 'Payouts']);
});

test('location denied', async ({openScreen, scenes}) => {
  const page = await openScreen(scenes.newUser, '', null);
  await page.getByRole('dialog').waitFor();
  await captureState(page, 'location-denied');
});

for (const [name, path] of Object.entries({
  home: '',
  bookings: 'bookings',
  dashboard: 'owner',
})) {
  test(`loading and error: ${name}`, async ({page, openScreen, scenes}) => {
    let failRequests = () => {};
    const failure = new Promise<void>(resolve => (failRequests = resolve));
    await page.route(
      url => DATA_PATH_PATTERN.test(url.pathname),
      route => failure.then(() => route.fulfill({status: 500})),
    );
    await openScreen(scenes.owner, path);
    await captureState(page, `loading-${name}`, {isLoading: true});
    failRequests();
    await captureState(page, `error-${name}`);
  });
}

test('offline', async ({context, openScreen, scenes}) => {
  const page = await openScreen(scenes.player, '');
  await page.getByRole('button', {name: 'free at'}).first().click();
  await page.getByRole('button', {name: 'See all reviews'}).waitFor();
  await page.getByRole('checkbox', {checked: true}).first().waitFor();
  await context.setOffline(true);
  await captureState(page, 'offline-turf');
  await pressButton(page, 'Back');
  await captureTabs(page, 'offline', ['Home', 'Bookings']);
});

test('long names in lists', async ({openScreen, scenes: {long}}) => {
  const page = await openScreen(long.player, '', long.turf);
  await captureTabs(page, 'long', ['Home', 'Profile', 'Bookings']);
  await pressButton(page, 'Slot alerts');
  await captureState(page, 'long-alerts');
});

test('long names in a booking', async ({openScreen, scenes: {long}}) => {
  const page = await openScreen(
    long.player,
    buildTurfPath(long.turf, long.lateRange),
  );
  await captureState(page, 'long-turf', {isLong: true});
  await page.goto(`bookings/${long.movedBooking.id}`);
  await captureState(page, 'long-booking');
  await pressButton(page, 'Open');
  await captureState(page, 'long-pending-move');
  await captureSheet(page, 'Discard move', 'discard-move-sheet');
  await page.goto(`checkout/${long.releasedHold.id}`);
  await captureState(page, 'long-ended-hold');
});

test('long names for an owner', async ({openScreen, scenes: {long}}) => {
  const page = await openScreen(long.owner, `owner/calendar?date=${FRIDAY}`);
  const entry = page.getByRole('button', {name: 'Paid online'});
  await entry.scrollIntoViewIfNeeded();
  await captureState(page, 'long-calendar');
  await entry.click();
  await captureState(page, 'long-owner-booking');
});
