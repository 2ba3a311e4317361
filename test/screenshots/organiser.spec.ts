import {selectPastTab} from '../e2e/support/organiser';
import {captureSheet, captureState} from './support/captureState';
import {test} from './support/fixtures';

test('booking lists', async ({openScreen, scenes}) => {
  const page = await openScreen(scenes.player, 'bookings');
  await captureState(page, 'bookings');
  await selectPastTab(page);
  await captureState(page, 'bookings-past');
  await captureSheet(page, 'Book again', 'book-again-sheet');
});

test('booking detail and move', async ({openScreen, scenes}) => {
  const page = await openScreen(
    scenes.player,
    `bookings/${scenes.bookingIds.split}`,
  );
  await captureState(page, 'booking', {isLong: true});
  await captureSheet(page, /^Cancel booking/, 'cancel-sheet');
  await page.getByRole('button', {name: 'Move booking'}).click();
  await page.getByRole('checkbox', {name: ', 1:30 pm'}).click();
  await captureState(page, 'move');
  await captureSheet(page, 'Move', 'move-sheet');
  await page.goto(`bookings/${scenes.bookingIds.cancelled}`);
  await captureState(page, 'booking-cancelled', {isLong: true});
});

test('split the cost', async ({openScreen, scenes}) => {
  const page = await openScreen(
    scenes.player,
    `bookings/${scenes.bookingIds.split}/split`,
  );
  await captureState(page, 'split');
  await captureSheet(page, 'Share link', 'share-sheet');
  await captureSheet(page, 'Stop sharing', 'stop-sharing-sheet');
  await page.goto(`bookings/${scenes.bookingIds.unsplit}/split`);
  await captureState(page, 'split-form');
});

test('write a review', async ({openScreen, scenes}) => {
  const page = await openScreen(
    scenes.player,
    `bookings/${scenes.bookingIds.reviewed}/review`,
  );
  await captureState(page, 'review-form');
  await captureSheet(page, 'Delete review', 'delete-review-sheet');
  await page.getByRole('radio', {name: '1 star'}).click();
  await captureSheet(page, 'Back', 'discard-sheet');
});
