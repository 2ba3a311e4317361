import {HOUR_MS, MINUTE_MS} from '../../domain/rules/time';
import {getBody} from '../support/apiClient';
import {
  buildRange,
  reloadBooking,
  requestHold,
  signInUser,
  startCheckout,
} from '../support/serverActions';
import {pressButton} from './support/buttons';
import {expect} from './support/fixtures';
import {cancelOpenBooking, selectPastTab, test} from './support/organiser';

const CHANGE_BUTTONS = {name: /Cancel booking|Move booking/};
const HOLD_RANGE = buildRange('06:00', '07:00');

test('cancelling 30 hours ahead refunds in full and frees the slot', async ({
  server,
  player,
  turf,
  booking,
  openBooking,
}) => {
  server.clock.set(Date.parse(booking.start) - 30 * HOUR_MS);
  const page = await openBooking();

  await cancelOpenBooking(page);

  await expect(page.getByText('You cancelled this booking')).toBeInViewport();
  expect((await reloadBooking(player, booking)).status).toBe('cancelled');
  await expect
    .poll(() => server.gateway.ledger.refunds)
    .toMatchObject([{amount: 180_000}]);
  const {start, end} = booking;
  const otherHold = await requestHold(await signInUser(server), turf, {
    start,
    end,
  });
  expect(otherHold.status).toBe(201);
});

test('the cancel sheet states the refund and can keep the booking', async ({
  player,
  booking,
  openBooking,
}) => {
  const page = await openBooking();
  await page.getByRole('button', {name: 'Cancel booking'}).click();
  await expect(page.getByRole('dialog')).toContainText(
    'We’ll refund the full ₹1,800',
  );

  await pressButton(page, 'Keep booking');

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await reloadBooking(player, booking)).status).toBe('confirmed');
});

test('a failed cancellation shows its error in the sheet', async ({
  server,
  openBooking,
}) => {
  server.frontRouter.post('/bookings/:id/cancel', (_request, response) =>
    response.sendStatus(500),
  );
  const page = await openBooking();
  await page.getByRole('button', {name: 'Cancel booking'}).click();

  await pressButton(page, 'Cancel and refund');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'Something went wrong',
  );
});

test('Cancel and Move are not shown 10 hours ahead', async ({
  server,
  booking,
  openBooking,
}) => {
  server.clock.set(Date.parse(booking.start) - 10 * HOUR_MS);

  const page = await openBooking();

  await expect(
    page.getByText('could be changed or refunded until Thu 14 Jan, 7:00 pm'),
  ).toBeVisible();
  await expect(page.getByRole('button', CHANGE_BUTTONS)).toHaveCount(0);
});

test('Cancel, its open sheet and Move disappear at the deadline without a request', async ({
  server,
  booking,
  openBooking,
}) => {
  const remainingMs = 5 * MINUTE_MS;
  server.clock.set(Date.parse(booking.cancellableUntil) - remainingMs);
  const page = await openBooking();
  await page.clock.install();
  await page.reload();
  await page.getByRole('button', {name: 'Cancel booking'}).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.context().setOffline(true);

  await page.clock.fastForward(remainingMs);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', {name: 'Confirmed'})).toBeVisible();
  await expect(page.getByRole('button', CHANGE_BUTTONS)).toHaveCount(0);
});

test('a refund shows its progress until it settles', async ({
  server,
  openBooking,
}) => {
  const {gateway} = server;
  gateway.setRefundOutcome('pending');
  // Without the inbox, only polling can update the screen.
  server.frontRouter.get('/notifications', (_request, response) =>
    response.sendStatus(500),
  );
  const page = await openBooking();
  await cancelOpenBooking(page);
  await expect(page.getByText('On its way to you')).toBeVisible();
  await expect.poll(() => gateway.ledger.refunds).toHaveLength(1);

  await gateway.deliverEvent(
    gateway.settleRefund(gateway.ledger.refunds[0]!.id, 'processed'),
  );

  await expect(page.getByText('Sent to your account')).toBeVisible();
});

test('a cancellation by the venue is listed under Past with its refund and reason', async ({
  server,
  openApp,
  owner,
  player,
  booking,
}) => {
  server.gateway.setRefundOutcome('pending');
  await getBody(
    owner.post(`/bookings/${booking.id}/cancel`, {reason: 'Waterlogged'}),
  );
  const page = await openApp({user: player, path: 'bookings'});
  await selectPastTab(page);

  await page.getByRole('button', {name: '₹1,800 refund on its way'}).click();

  await expect(page.getByRole('main')).toContainText(
    'The venue cancelled this booking',
  );
  await expect(page.getByRole('main')).toContainText('Reason: Waterlogged');
});

test('a pending move leads to its payment', async ({
  player,
  booking,
  openBooking,
}) => {
  await getBody(
    player.post(`/bookings/${booking.id}/move`, buildRange('19:00', '21:00')),
  );
  const page = await openBooking();
  await expect(
    page.getByText('To Fri 15 Jan, 7:00 – 9:00 pm, for ₹600 more'),
  ).toBeVisible();

  await pressButton(page, 'Open');

  await expect(page).toHaveURL(`./bookings/${booking.id}/move`);
});

test('a released hold shows neither a code nor a payment', async ({
  openApp,
  player,
  turf,
}) => {
  const hold = await getBody(requestHold(player, turf, HOLD_RANGE));
  await getBody(player.post(`/bookings/${hold.id}/cancel`, {}));

  const page = await openApp({user: player, path: `bookings/${hold.id}`});

  await expect(
    page.getByRole('heading', {name: 'Slot released'}),
  ).toBeVisible();
  await expect(page.getByText(hold.code)).toBeHidden();
  await expect(page.getByRole('heading', {name: 'Payment'})).toBeHidden();
});

test('an expired hold is confirmed when its payment arrives late', async ({
  server,
  openApp,
  player,
  turf,
}) => {
  const {booking: hold, orderId} = await startCheckout(
    player,
    turf,
    HOLD_RANGE,
  );
  server.clock.advance(12 * MINUTE_MS);
  const page = await openApp({user: player, path: `bookings/${hold.id}`});
  await expect(page.getByRole('heading', {name: 'Hold ended'})).toBeVisible();

  await server.gateway.payOrder(orderId);

  await expect(page.getByText(hold.code, {exact: true})).toBeVisible();
});

test("another player's booking is not found", async ({
  server,
  openApp,
  booking,
}) => {
  const page = await openApp({
    user: await signInUser(server),
    path: `bookings/${booking.id}`,
  });

  await expect(page.getByRole('alert')).toContainText('We couldn’t find that');
});
