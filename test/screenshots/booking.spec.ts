import {submitGatewayPage} from '../e2e/support/booking';
import {getButton, pressButton} from '../e2e/support/buttons';
import {captureSheet, captureState} from './support/captureState';
import {test} from './support/fixtures';

test('turf and reviews', async ({openScreen, scenes}) => {
  const page = await openScreen(scenes.player, `turfs/${scenes.arena.id}`);
  await captureState(page, 'turf', {isLong: true});
  await captureSheet(page, /, Booked$/, 'slot-alert-sheet');
  await pressButton(page, 'See all reviews');
  await captureState(page, 'reviews');
  await captureSheet(page, 'Report review', 'report-sheet');
});

test('checkout and confirmation', async ({openScreen, scenes}) => {
  const page = await openScreen(
    scenes.payer,
    `turfs/${scenes.arena.id}?${new URLSearchParams(scenes.freeRange)}`,
  );
  await captureState(page, 'turf-selection');
  await pressButton(page, 'Book');
  const payLabel = await page.getByRole('button', {name: /^Pay/}).innerText();
  await captureState(page, 'checkout');

  await pressButton(page, payLabel);
  await submitGatewayPage(page, 'Fail payment');
  await getButton(page, 'Retry').waitFor();
  await captureState(page, 'checkout-failed');
  await captureSheet(page, 'Back', 'leave-checkout-sheet');

  await pressButton(page, 'Retry');
  await submitGatewayPage(page, payLabel);
  await page.getByText('You’re booked').waitFor();
  await captureState(page, 'confirmation', {isLong: true});
});
