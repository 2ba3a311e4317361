import type {Page} from '@playwright/test';
import {MINUTE_MS} from '../../domain/rules/time';
import {getBody} from '../support/apiClient';
import {SATURDAY} from '../support/clock';
import type {TestServer} from '../support/server';
import {
  bookSlots,
  buildRange,
  reloadBooking,
  requestHold,
  signInUser,
  startCheckout,
} from '../support/serverActions';
import {
  buildTurfPath,
  getSlot,
  payAtCheckout,
  submitGatewayPage,
} from './support/booking';
import {getButton, pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';

const EVENING = buildRange('19:00', '20:00');

/** Stops both clocks, so that the countdown stays at its first value. */
async function freezeClocks(server: TestServer, page: Page, deviceSkewMs = 0) {
  const now = server.clock.now();
  server.clock.now = () => now;
  await page.clock.setFixedTime(now + deviceSkewMs);
}

test('90 minutes at ₹1,200 an hour opens Checkout with ₹1,800 and a 10:00 countdown', async ({
  server,
  openApp,
  player,
  turf,
}) => {
  const page = await openApp({user: player, path: buildTurfPath(turf)});
  await getSlot(page, '7:00 pm').click();
  await getSlot(page, '7:30 pm').click();
  await getSlot(page, '8:00 pm').click();
  await freezeClocks(server, page);

  await pressButton(page, 'Book');

  await expect(getButton(page, 'Pay ₹1,800')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('10:00');
  await expect(
    page.getByText('Full refund until Thu 14 Jan, 7:00 pm'),
  ).toBeVisible();
});

test('a device in Los Angeles with a fast clock shows IST and a full countdown', async ({
  server,
  openApp,
  player,
  turf,
}) => {
  const page = await openApp({
    user: player,
    path: `turfs/${turf.id}?date=${SATURDAY}`,
    timezoneId: 'America/Los_Angeles',
  });
  const expectedTime = /Sat 16 Jan.*6:00 – 6:30\sam/;
  await getSlot(page, '6:00 am', 'Sat 16 Jan').click();
  await freezeClocks(server, page, 7 * MINUTE_MS);

  await pressButton(page, 'Book');
  await expect(page.getByRole('timer')).toHaveText('10:00');
  await expect(page.getByRole('main')).toContainText(expectedTime);

  await payAtCheckout(page, '₹600');
  await expect(page.getByText('You’re booked')).toBeVisible();
  await expect(page.getByRole('main')).toContainText(expectedTime);
});

test('the payment page is three taps from Home', async ({
  openApp,
  player,
  turf,
}) => {
  const page = await openApp({user: player});

  await page
    .getByRole('button', {name: `free at ${turf.name}`})
    .first()
    .click();
  await pressButton(page, 'Book');
  await pressButton(page, 'Pay ₹1,200');

  await expect(page).toHaveTitle('Test gateway');
});

test('Checkout warns when the cancellation deadline has already passed', async ({
  openApp,
  player,
  turf,
}) => {
  const hold = await getBody(
    requestHold(player, turf, buildRange('19:00', '20:00', '2027-01-08')),
  );

  const page = await openApp({user: player, path: `checkout/${hold.id}`});

  await expect(page.getByText('Can’t be cancelled')).toBeVisible();
});

test('a hold left unpaid for 10 minutes expires and its slot is free again', async ({
  server,
  openApp,
  player,
  turf,
}) => {
  const hold = await getBody(requestHold(player, turf, EVENING));
  const page = await openApp({user: player, path: `checkout/${hold.id}`});
  await expect(page.getByRole('timer')).toBeVisible();

  server.clock.advance(10 * MINUTE_MS);

  await expect(page.getByText('Your hold has ended')).toBeVisible();
  await pressButton(page, 'Choose a time');
  await expect(getSlot(page, '7:00 pm')).toContainText('₹600');
  expect((await reloadBooking(player, hold)).status).toBe('expired');
});

test('Retry after a failed payment confirms the booking', async ({
  openApp,
  player,
  turf,
}) => {
  const hold = await getBody(requestHold(player, turf, EVENING));
  const page = await openApp({user: player, path: `checkout/${hold.id}`});
  await pressButton(page, 'Pay ₹1,200');
  await submitGatewayPage(page, 'Fail payment');
  await expect(page.getByText('Payment failed')).toBeVisible();

  await pressButton(page, 'Retry');
  await submitGatewayPage(page, 'Pay ₹1,200');

  await expect(page.getByText('You’re booked')).toBeVisible();
});

test('an earlier failure is not shown while a later attempt awaits its webhook', async ({
  server,
  openApp,
  player,
  turf,
}) => {
  const {booking, orderId} = await startCheckout(player, turf, EVENING);
  await server.gateway.payOrder(orderId, {status: 'failed'});
  const page = await openApp({user: player, path: `checkout/${booking.id}`});

  await pressButton(page, 'Retry');
  await submitGatewayPage(page, 'Pay late');

  await expect(page.getByText('Checking your payment')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeHidden();
});

test('an app reopened after paying shows the payment as being checked, then confirmed', async ({
  server,
  openApp,
  player,
  turf,
}) => {
  const {booking, orderId} = await startCheckout(player, turf, EVENING);
  const event = server.gateway.recordPayment(orderId);

  const page = await openApp({user: player, path: `checkout/${booking.id}`});
  await expect(page.getByText('Checking your payment')).toBeVisible();
  await expect(getButton(page, 'Pay ₹1,200')).toBeHidden();

  await server.gateway.deliverEvent(event);
  await expect(page.getByText('You’re booked')).toBeVisible();
  expect(server.gateway.getNetAmount()).toBe(120_000);
});

test('a player who went back from the payment page can still pay', async ({
  openApp,
  player,
  turf,
}) => {
  const hold = await getBody(requestHold(player, turf, EVENING));
  const page = await openApp({user: player, path: `checkout/${hold.id}`});
  await pressButton(page, 'Pay ₹1,200');
  await expect(page).toHaveTitle('Test gateway');
  await page.goBack();

  await pressButton(page, 'I haven’t paid yet');
  await submitGatewayPage(page, 'Pay ₹1,200');

  await expect(page.getByText('You’re booked')).toBeVisible();
});

test('leaving Checkout before Pay releases the hold', async ({
  openApp,
  player,
  turf,
}) => {
  const page = await openApp({
    user: player,
    path: buildTurfPath(turf, EVENING),
  });
  await pressButton(page, 'Book');
  await expect(page.getByRole('timer')).toBeVisible();

  await page.goBack();

  await expect
    .poll(() => getBody(player.get('/bookings')))
    .toMatchObject({items: [{status: 'cancelled'}]});
  await expect(getSlot(page, '7:00 pm')).toContainText('₹600');
});

for (const [choice, expectedStatus] of [
  ['Keep slot and leave', 'held'],
  ['Release slot', 'cancelled'],
] as const) {
  test(`leaving Checkout with an open order asks for confirmation, and "${choice}" leaves the booking ${expectedStatus}`, async ({
    openApp,
    player,
    turf,
  }) => {
    const {booking} = await startCheckout(player, turf, EVENING);
    const page = await openApp({user: player, path: `checkout/${booking.id}`});
    await expect(page.getByRole('timer')).toBeVisible();

    await pressButton(page, 'Back');
    await pressButton(page, choice);

    await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
    expect((await reloadBooking(player, booking)).status).toBe(expectedStatus);
  });
}

test('a payment after the hold confirms a slot that is still free, with a notice', async ({
  server,
  openApp,
  player,
  turf,
}) => {
  const {booking, orderId} = await startCheckout(player, turf, EVENING);
  server.clock.advance(12 * MINUTE_MS);
  const page = await openApp({user: player, path: `checkout/${booking.id}`});
  await expect(page.getByText('Still checking your payment')).toBeVisible();

  await server.gateway.payOrder(orderId);

  await expect(
    page.getByText('The slot was still free, so it’s yours'),
  ).toBeVisible();
});

test('a payment after the hold for a slot that is now booked shows its refund', async ({
  server,
  openApp,
  player,
  turf,
}) => {
  const {booking, orderId} = await startCheckout(player, turf, EVENING);
  server.clock.advance(12 * MINUTE_MS);
  await bookSlots(server, await signInUser(server), turf, EVENING);
  await server.gateway.payOrder(orderId);

  const page = await openApp({user: player, path: `checkout/${booking.id}`});

  await expect(
    page.getByRole('heading', {name: 'We’re refunding ₹1,200'}),
  ).toBeVisible();
});
