import {getBody} from '../support/apiClient';
import {FRIDAY, SATURDAY, toIstInstant} from '../support/clock';
import {bookAtCounter} from '../support/ownerActions';
import {
  bookSlots,
  buildDailyHours,
  buildRange,
  reloadBooking,
  requestHold,
} from '../support/serverActions';
import {getButton, pressButton} from './support/buttons';
import {expect} from './support/fixtures';
import {getCalendarSlot, test} from './support/ownerCalendar';

const EVENING_GAME = {...buildRange('19:00', '20:30'), pitchId: 'north'};

test('an owner blocks every pitch with a reason and unblocks them', async ({
  openCalendar,
}) => {
  const page = await openCalendar();
  await getCalendarSlot(page, '7:00 – 7:30 pm').click();
  await pressButton(page, 'Block');
  await page.getByRole('radio', {name: 'Maintenance'}).click();
  await page.getByRole('switch', {name: 'Block every pitch'}).click();
  await pressButton(page, 'Block time');
  await expect(getButton(page, /Maintenance, Blocked/)).toHaveCount(2);

  await pressButton(page, /^Maintenance.*South$/);
  await pressButton(page, 'Unblock');
  await expect(getCalendarSlot(page, '7:00 – 7:30 pm')).toBeVisible();
});

test("a player's hold appears without a refresh and invalidates the selection", async ({
  openCalendar,
  player,
  turf,
}) => {
  const page = await openCalendar();
  await getCalendarSlot(page, '7:00 – 7:30 pm').click();
  await requestHold(player, turf, EVENING_GAME);

  await expect(
    getButton(page, 'Held, Paying now, 7:00 – 8:30 pm, North'),
  ).toBeVisible();
  await expect(page.getByText('Slot just taken')).toBeVisible();
  await expect(getButton(page, 'Add booking')).toBeDisabled();
});

test('an owner finds a booking by its code and cancels it with a full refund', async ({
  openCalendar,
  server,
  player,
  turf,
}) => {
  const booking = await bookSlots(server, player, turf, EVENING_GAME);
  const page = await openCalendar(SATURDAY);
  await pressButton(page, 'Find a booking');
  await page.getByLabel('Booking code').fill(booking.code.toLowerCase());
  await pressButton(page, /Test Player/);
  await expect(getButton(page, 'Call Test Player')).toBeVisible();
  await pressButton(page, 'Cancel booking');
  await page.getByRole('radio', {name: 'Power cut'}).click();
  await pressButton(page, 'Cancel and refund ₹1,800');

  await expect(page.getByText('You cancelled this booking')).toBeVisible();
  expect(await reloadBooking(player, booking)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Power cut',
    refunds: [{amount: 180_000}],
  });
});

test('after midnight the calendar opens on the previous date until closing time', async ({
  openApp,
  server,
  owner,
  turf,
}) => {
  server.clock.set(toIstInstant(SATURDAY, '00:40'));
  const page = await openApp({user: owner, role: 'owner', path: 'owner'});
  await pressButton(page, `Open calendar of ${turf.name}`);

  await expect(page.getByRole('radio', {name: 'Fri 15 Jan'})).toBeChecked();
  await expect(page.getByRole('img', {name: /^Now, 12:4/})).toBeInViewport();
});

test('a change of date keeps the time of day in view', async ({
  openCalendar,
  server,
}) => {
  server.clock.set(toIstInstant(FRIDAY, '19:10'));
  const page = await openCalendar();
  const nowMarker = page.getByRole('img', {name: /^Now/});
  await expect(nowMarker).toBeInViewport();
  await page.getByRole('radio', {name: 'Sat 16 Jan'}).click();

  await expect(nowMarker).toBeHidden();
  await expect(getCalendarSlot(page, '7:00 – 7:30 pm')).toBeInViewport();
});

test('a day that opens later keeps the time of day in view', async ({
  openCalendar,
  server,
  owner,
  turf,
}) => {
  await getBody(
    owner.patch(`/owner/turfs/${turf.id}`, {
      openingHours: {
        ...buildDailyHours('05:00', '17:00'),
        6: {open: '11:00', close: '23:00'},
      },
    }),
  );
  server.clock.set(toIstInstant(FRIDAY, '12:10'));
  const page = await openCalendar();
  await expect(page.getByRole('img', {name: /^Now/})).toBeInViewport();
  await page.getByRole('radio', {name: 'Sat 16 Jan'}).click();

  await expect(page.getByRole('group', {name: 'Sat 16 Jan'})).toBeVisible();
  await expect(getCalendarSlot(page, '12:00 – 12:30 pm')).toBeInViewport();
});

test("the previous day's slots cannot be selected while another day loads", async ({
  openCalendar,
  server,
  turf,
}) => {
  const page = await openCalendar();
  const slot = getCalendarSlot(page, '7:00 – 7:30 pm');
  await slot.waitFor();
  server.frontRouter.get(`/owner/turfs/${turf.id}/calendar`, () => {});
  await page.getByRole('radio', {name: 'Sat 16 Jan'}).click();
  await expect(page.getByRole('group', {name: 'Fri 15 Jan'})).toHaveAttribute(
    'aria-busy',
    'true',
  );

  await slot.press('Space');

  await expect(slot).not.toBeChecked();
});

test('a booking outside shortened opening hours still opens from the calendar', async ({
  openCalendar,
  server,
  owner,
  player,
  turf,
}) => {
  const booking = await bookSlots(
    server,
    player,
    turf,
    buildRange('23:00', '00:00'),
  );
  await owner.patch(`/owner/turfs/${turf.id}`, {
    openingHours: buildDailyHours('05:00', '22:00'),
  });
  const page = await openCalendar();
  await expect(getCalendarSlot(page, '10:00 – 10:30 pm')).toHaveText('Closed');
  await pressButton(page, /Test Player, Paid online/);

  await expect(page.getByText(booking.code, {exact: true})).toBeVisible();
});

test('a rain closure shows its effect first, refunds players and lists the customers to call', async ({
  openCalendar,
  server,
  owner,
  player,
  turf,
}) => {
  const booking = await bookSlots(server, player, turf, EVENING_GAME);
  await bookAtCounter(owner, turf, {
    ...buildRange('00:30', '01:30', SATURDAY),
    customerPhone: '9876543210',
  });
  server.clock.set(toIstInstant(FRIDAY, '18:10'));
  const page = await openCalendar();
  await pressButton(page, 'Close for rain or repairs');
  await expect(
    page.getByText('Cancels 2 bookings, refunds ₹1,800'),
  ).toBeVisible();

  await pressButton(page, 'Continue');
  await pressButton(page, 'Close and refund ₹1,800');
  await expect(
    page.getByRole('heading', {name: 'Customers to call'}),
  ).toBeVisible();
  expect(await reloadBooking(player, booking)).toMatchObject({
    cancelReason: 'Rain',
    refunds: [{amount: 180_000}],
  });

  await pressButton(page, 'Done');
  await expect(getButton(page, /Rain, Blocked, 6:00 pm – 2:00 am/)).toHaveCount(
    2,
  );
  await pressButton(page, 'View');
  await expect(getButton(page, 'Call Imran')).toBeVisible();
});

test('a closure can cover one pitch for several days', async ({
  openCalendar,
}) => {
  const page = await openCalendar();
  await pressButton(page, 'Close for rain or repairs');
  await pressButton(page, 'Until: Sat 16 Jan');
  await page
    .getByRole('dialog')
    .getByRole('radio', {name: 'Mon 18 Jan'})
    .click();
  await page.getByRole('radio', {name: 'South'}).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Close this time');
  await pressButton(page, 'Done');

  await expect(getButton(page, /Rain, Blocked/)).toHaveAccessibleName(
    'Rain, Blocked, Fri 15 Jan, 5:00 am – Mon 18 Jan, 2:00 am, South',
  );
});
