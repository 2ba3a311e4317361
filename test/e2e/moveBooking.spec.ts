import {MINUTE_MS} from '../../domain/rules/time';
import {getBody} from '../support/apiClient';
import {buildRange, reloadBooking} from '../support/serverActions';
import {getSlot, submitGatewayPage} from './support/booking';
import {pressButton} from './support/buttons';
import {expect} from './support/fixtures';
import {openMoveSheet, test} from './support/move';

const PEAK_RANGE = buildRange('21:00', '22:00');

test('a move at the same price can overlap the old time', async ({
  openMoveScreen,
  booking,
}) => {
  const page = await openMoveScreen();
  const sheet = await openMoveSheet(page, '7:30 pm');
  await expect(sheet).toContainText('nothing to pay');
  await expect(sheet).toContainText('Full refund until Thu 14 Jan, 7:30 pm');

  await pressButton(page, 'Move booking');

  await expect(page).toHaveURL(`./bookings/${booking.id}`);
  await expect(page.getByRole('main')).toContainText('7:30 – 8:30 pm');
});

test('a move to a lower price refunds the difference', async ({
  server,
  openMoveScreen,
  booking,
}) => {
  const page = await openMoveScreen();
  const sheet = await openMoveSheet(page, '7:00 am');
  await expect(sheet).toContainText('we’ll refund ₹400');

  await pressButton(page, 'Move booking');

  await expect(page).toHaveURL(`./bookings/${booking.id}`);
  await expect.poll(server.gateway.getNetAmount).toBe(80_000);
});

test('a move to a higher price completes once the difference is paid', async ({
  server,
  openMoveScreen,
  booking,
}) => {
  const page = await openMoveScreen();
  await openMoveSheet(page, '9:00 pm');

  await pressButton(page, 'Pay ₹300 and move');
  await submitGatewayPage(page, 'Pay ₹300');

  await expect(page).toHaveURL(`./bookings/${booking.id}`);
  await expect(page.getByRole('main')).toContainText('9:00 – 10:00 pm');
  expect(server.gateway.getNetAmount()).toBe(150_000);
});

test('the sheet warns when the new time cannot be cancelled', async ({
  openMoveScreen,
}) => {
  const page = await openMoveScreen();
  await page.getByRole('radio', {name: 'Today 8 Jan'}).click();

  const sheet = await openMoveSheet(page, '7:00 pm', 'Fri 8 Jan');

  await expect(sheet).toContainText('Can’t be cancelled');
});

test('discarding a pending move keeps the old time', async ({
  openMoveScreen,
  player,
  booking,
}) => {
  await getBody(player.post(`/bookings/${booking.id}/move`, PEAK_RANGE));
  const page = await openMoveScreen();

  await pressButton(page, 'Discard move');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Discard move'})
    .click();

  await expect(
    page.getByText('You still have Fri 15 Jan, 7:00 – 8:00 pm'),
  ).toBeVisible();
  expect((await reloadBooking(player, booking)).pendingMove).toBeNull();
});

test('a pending move that expires leads back to the grid', async ({
  server,
  openMoveScreen,
  player,
  booking,
}) => {
  await getBody(player.post(`/bookings/${booking.id}/move`, PEAK_RANGE));
  const page = await openMoveScreen();
  await expect(page.getByRole('timer')).toBeVisible();

  server.clock.advance(10 * MINUTE_MS);

  await pressButton(page, 'Choose another time');
  await expect(getSlot(page, '7:00 pm')).toContainText('Yours');
  await expect(getSlot(page, '9:00 pm')).toContainText('₹750');
});
