import {getButton, pressButton} from '../e2e/support/buttons';
import {captureSheet, captureState} from './support/captureState';
import {test} from './support/fixtures';
import {CLOSURE_DATE} from './support/seedScenes';

test('dashboard', async ({openScreen, scenes}) => {
  const page = await openScreen(scenes.owner, 'owner');
  await captureState(page, 'dashboard', {isLong: true});
  await captureSheet(page, /to collect/, 'unpaid-sheet');
  await captureSheet(page, 'Find a booking', 'code-search-sheet');
});

test('calendar and online booking', async ({openScreen, scenes}) => {
  const page = await openScreen(
    scenes.owner,
    `owner/calendar?turfId=${scenes.arena.id}`,
  );
  await captureState(page, 'calendar');
  await captureSheet(page, /^Choose a date/, 'month-sheet');
  await captureSheet(page, /^Nutmeg Arena/, 'turf-picker-sheet');
  await getButton(page, /Paid online/)
    .last()
    .click();
  await captureState(page, 'owner-booking');
  await captureSheet(page, 'Cancel booking', 'refund-sheet');
});

test('counter bookings and blocks', async ({openScreen, scenes}) => {
  const page = await openScreen(
    scenes.owner,
    `owner/calendar?turfId=${scenes.arena.id}&date=2027-01-09`,
  );
  await captureSheet(page, /^Turf brushing/, 'unblock-sheet');
  await pressButton(page, /^Little Boots/);
  await captureState(page, 'counter-sheet');
  const stepButtons = {
    payment: 'Record payment',
    move: 'Move',
    edit: 'Edit',
    removal: 'Remove',
  };
  for (const [step, buttonName] of Object.entries(stepButtons)) {
    await pressButton(page, buttonName);
    await captureState(page, `counter-${step}-sheet`);
    await page.keyboard.press('Escape');
  }
  await pressButton(page, 'Close');

  await page.getByRole('checkbox').first().click();
  await captureState(page, 'calendar-selection');
  await captureSheet(page, 'Block', 'block-sheet');
  await captureSheet(page, 'Add booking', 'new-booking-sheet');
});

test('closure', async ({openScreen, scenes}) => {
  const page = await openScreen(
    scenes.owner,
    `owner/turfs/${scenes.arena.id}/closure`,
  );
  await captureState(page, 'closure', {isLong: true});
  await captureSheet(page, 'Continue', 'closure-sheet');
});

test('closure result', async ({openScreen, scenes: {long}}) => {
  const page = await openScreen(
    long.owner,
    `owner/turfs/${long.turf.id}/closure?date=${CLOSURE_DATE}`,
  );
  await pressButton(page, 'Continue');
  await pressButton(page, 'Close this time');
  await getButton(page, 'Done').waitFor();
  await captureState(page, 'closure-result');
  await page.goto(`owner/calendar?date=${CLOSURE_DATE}`);
  await captureSheet(page, 'View', 'call-list-sheet');
});

test('payouts', async ({openScreen, scenes}) => {
  const page = await openScreen(scenes.owner, 'owner/payouts');
  await captureState(page, 'payouts', {isLong: true});
  await captureSheet(page, /@examplebank/, 'upi-sheet');
});
