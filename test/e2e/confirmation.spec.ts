import {FRIDAY, toIstInstant} from '../support/clock';
import {bookSlots, buildRange, reloadBooking} from '../support/serverActions';
import {buildTurfPath, payAtCheckout} from './support/booking';
import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';

const EVENING = buildRange('20:00', '21:00');

test('a successful payment confirms the booking, notifies the player and lists it under Upcoming', async ({
  openApp,
  player,
  turf,
}) => {
  const page = await openApp({
    user: player,
    path: buildTurfPath(turf, EVENING),
  });
  const main = page.getByRole('main');

  await pressButton(page, 'Book');
  await payAtCheckout(page, '₹1,200');

  await expect(main).toContainText(/You’re booked[A-Z\d]{8}/);
  await pressButton(page, 'Done');
  await expect(page.getByRole('radio', {name: 'Upcoming'})).toBeChecked();
  await expect(main).toContainText('8:00 – 9:00 pm');
  await page.getByRole('tab', {name: 'Home'}).click();
  await page.getByRole('button', {name: /^Notifications/}).click();
  await expect(main.getByText('Booking confirmed')).toBeVisible();
});

test('Back from Confirmation skips Checkout and the payment page', async ({
  openApp,
  player,
  turf,
}) => {
  const page = await openApp({
    user: player,
    path: buildTurfPath(turf, EVENING),
  });
  await pressButton(page, 'Book');
  await payAtCheckout(page, '₹1,200');
  await expect(page.getByText('You’re booked')).toBeVisible();

  await pressButton(page, 'Back');

  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});

test('the reminder starts at 2 hours and can be changed', async ({
  server,
  openApp,
  player,
  turf,
}) => {
  const booking = await bookSlots(server, player, turf, EVENING);
  const page = await openApp({
    user: player,
    path: `confirmation/${booking.id}`,
  });
  await expect(page.getByRole('radio', {name: '2 hr before'})).toBeChecked();

  await page.getByRole('radio', {name: '30 min before'}).click();

  await expect(page.getByRole('switch', {name: 'Add reminder'})).toContainText(
    'Fri 15 Jan, 7:30 pm',
  );
  await expect
    .poll(() => reloadBooking(player, booking))
    .toMatchObject({reminderMinutes: 30});
});

test('a booking made 45 minutes ahead skips the 2-hour reminder and offers shorter ones', async ({
  server,
  openApp,
  player,
  turf,
}) => {
  server.clock.set(toIstInstant(FRIDAY, '19:15'));
  const booking = await bookSlots(server, player, turf, EVENING);
  const page = await openApp({user: player, path: `checkout/${booking.id}`});
  const reminderSwitch = page.getByRole('switch', {name: 'Add reminder'});
  await expect(reminderSwitch).not.toBeChecked();
  await expect(page.getByRole('main').getByRole('alert')).toBeHidden();

  await reminderSwitch.click();

  await expect(page.getByRole('radio')).toHaveText(['15 min', '30 min']);
});
