import {LIMITS} from '../../domain/rules/limits';
import {addDays, MINUTE_MS} from '../../domain/rules/time';
import {getBody} from '../support/apiClient';
import {FRIDAY, toIstInstant} from '../support/clock';
import {
  bookSlots,
  buildRange,
  requestHold,
  startCheckout,
} from '../support/serverActions';
import {payAtCheckout} from './support/booking';
import {getButton, pressButton} from './support/buttons';
import {expect} from './support/fixtures';
import {selectPastTab, test} from './support/organiser';

const HOLD_RANGE = buildRange('06:00', '07:00');

test('an empty list leads to Home', async ({openApp, player}) => {
  const page = await openApp({user: player, path: 'bookings'});
  await expect(page.getByText('No games coming up')).toBeVisible();
  await selectPastTab(page);
  await expect(page.getByText('No past games yet')).toBeVisible();

  await pressButton(page, 'Find a turf');

  await expect(
    page.getByRole('tab', {name: 'Home', selected: true}),
  ).toBeVisible();
});

test('a card shows the code and the IST time, and opens its booking', async ({
  openApp,
  player,
  booking,
}) => {
  const page = await openApp({
    user: player,
    path: 'bookings',
    timezoneId: 'America/Los_Angeles',
  });
  const card = page.getByRole('button', {name: booking.code});
  await expect(card).toContainText('Confirmed');
  await expect(card).toContainText('Fri 15 Jan, 7:00 – 8:30 pm');

  await card.click();

  await expect(page).toHaveURL(`./bookings/${booking.id}`);
});

test('Past loads its next page on scrolling', async ({
  server,
  openApp,
  player,
  turf,
  booking,
}) => {
  for (let dayCount = 1; dayCount <= LIMITS.defaultPageSize; dayCount++) {
    await bookSlots(
      server,
      player,
      turf,
      buildRange('06:00', '07:00', addDays(FRIDAY, dayCount)),
    );
  }
  server.clock.set(toIstInstant('2027-02-10', '09:00'));
  const page = await openApp({user: player, path: 'bookings'});
  await selectPastTab(page);
  await getButton(page, 'Rate').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await page.getByText(booking.code).isVisible()).toBe(true);
  }).toPass();
});

test('an unpaid hold shows its countdown and can be paid', async ({
  openApp,
  player,
  turf,
}) => {
  const hold = await getBody(requestHold(player, turf, HOLD_RANGE));
  const page = await openApp({user: player, path: 'bookings'});
  await expect(page.getByRole('timer')).toHaveText(/^\d+:\d\d left$/);

  await pressButton(page, 'Continue to pay');
  await payAtCheckout(page, '₹1,200');

  await expect(page).toHaveURL(`./confirmation/${hold.id}`);
});

test('a hold with an order is shown as being checked until its webhook arrives', async ({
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
  const event = server.gateway.recordPayment(orderId);
  const page = await openApp({user: player, path: 'bookings'});
  await expect(page.getByText('Payment being checked')).toBeVisible();
  await expect(getButton(page, 'Continue to pay')).toBeHidden();

  await server.gateway.deliverEvent(event);

  await expect(page.getByRole('button', {name: hold.code})).toContainText(
    'Confirmed',
  );
});

test('a hold whose payment failed offers another attempt', async ({
  server,
  openApp,
  player,
  turf,
}) => {
  const {orderId} = await startCheckout(player, turf, HOLD_RANGE);
  await server.gateway.payOrder(orderId, {status: 'failed'});

  const page = await openApp({user: player, path: 'bookings'});

  await expect(getButton(page, 'Try paying again')).toBeEnabled();
});

test('an expired hold leaves Upcoming', async ({
  server,
  openApp,
  player,
  turf,
}) => {
  await getBody(requestHold(player, turf, HOLD_RANGE));
  const page = await openApp({user: player, path: 'bookings'});
  await expect(page.getByText('Not paid yet')).toBeVisible();

  server.clock.advance(LIMITS.holdMinutes * MINUTE_MS);

  await expect(page.getByText('No games coming up')).toBeVisible();
});

test('offline, booking codes stay visible while booking and paying are disabled', async ({
  openApp,
  player,
  turf,
  booking,
}) => {
  await getBody(requestHold(player, turf, HOLD_RANGE));
  const page = await openApp({user: player, path: 'bookings'});
  await expect(getButton(page, 'Book again')).toBeEnabled();

  await page.context().setOffline(true);

  await expect(page.getByText('Offline', {exact: true})).toBeVisible();
  await expect(page.getByText(booking.code)).toBeVisible();
  await expect(getButton(page, 'Book again')).toBeDisabled();
  await expect(getButton(page, 'Continue to pay')).toBeDisabled();
  await expect(
    page.getByText('Connect to the internet to book, pay or rate'),
  ).toBeVisible();
});

test('offline, Rate is disabled', async ({
  server,
  openApp,
  player,
  booking,
}) => {
  server.clock.set(booking.end);
  const page = await openApp({user: player, path: 'bookings'});
  await selectPastTab(page);
  await expect(getButton(page, 'Rate')).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getButton(page, 'Rate')).toBeDisabled();
});
