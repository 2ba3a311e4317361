import {notifyUser} from '../../server/notifications/notify';
import {getBody} from '../support/apiClient';
import {FRIDAY} from '../support/clock';
import {
  bookSlots,
  buildRange,
  listInbox,
  signInUser,
} from '../support/serverActions';
import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';

const EVENING = buildRange('19:00', '20:30');

test('a notification that arrives while the inbox is open is listed and shown as a toast', async ({
  server,
  player,
  turf,
  openApp,
}) => {
  const page = await openApp({user: player, path: 'notifications'});
  await expect(page.getByText('Nothing here yet')).toBeVisible();

  await bookSlots(server, player, turf, EVENING);

  await expect(page.getByRole('alert')).toContainText('Booking confirmed');
  await expect(
    page.getByRole('button', {name: 'Booking confirmed Unread'}),
  ).toBeVisible();
});

test('pressing the toast of a notification opens its booking', async ({
  server,
  player,
  turf,
  openApp,
}) => {
  const page = await openApp({user: player, path: 'notifications'});
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  const booking = await bookSlots(server, player, turf, EVENING);

  await page.getByRole('alert').getByRole('button').click();

  await expect(page).toHaveURL(`bookings/${booking.id}`);
});

test('pressing a notification marks it read and opens its booking', async ({
  server,
  player,
  turf,
  openApp,
}) => {
  const booking = await bookSlots(server, player, turf, EVENING);
  const page = await openApp({user: player, path: 'notifications'});

  await page.getByRole('button', {name: 'Booking confirmed Unread'}).click();
  await expect(page).toHaveURL(`./bookings/${booking.id}`);
  await pressButton(page, 'Back');

  await expect(
    page.getByRole('button', {name: 'Booking confirmed'}),
  ).toBeVisible();
  await expect(page.getByRole('img', {name: 'Unread'})).toBeHidden();
});

test("an owner's notification opens the owner's view of the booking", async ({
  server,
  owner,
  player,
  turf,
  openApp,
}) => {
  const booking = await bookSlots(server, player, turf, EVENING);
  const [notification] = await listInbox(owner);
  const page = await openApp({user: owner, path: 'notifications'});

  await page.getByRole('button', {name: notification.title}).click();

  await expect(page).toHaveURL(`./owner/bookings/${booking.id}`);
});

test('a payout notification switches to the owner role and opens Payouts', async ({
  server,
  owner,
  openApp,
}) => {
  await server.db.write(() =>
    notifyUser(server.context, owner.id, {
      type: 'update',
      audience: 'owner',
      title: '₹1,800 paid out',
      body: 'For 1 booking.',
    }),
  );
  const page = await openApp({
    user: owner,
    role: 'player',
    path: 'notifications',
  });

  await page.getByRole('button', {name: 'paid out'}).click();

  await expect(
    page.getByRole('tab', {name: 'Payouts', selected: true}),
  ).toBeVisible();
});

test('a slot alert opens the turf at the freed run', async ({
  server,
  player,
  turf,
  openApp,
}) => {
  const otherPlayer = await signInUser(server);
  const booking = await bookSlots(server, otherPlayer, turf, EVENING);
  await getBody(
    player.post('/slot-alerts', {
      turfId: turf.id,
      sport: 'football',
      ...EVENING,
    }),
  );
  await getBody(otherPlayer.post(`/bookings/${booking.id}/cancel`, {}));
  const page = await openApp({user: player, path: 'notifications'});

  await page.getByRole('button', {name: 'Unread'}).click();

  await expect(page).toHaveURL(new RegExp(`/turfs/${turf.id}`));
  expect(Object.fromEntries(new URL(page.url()).searchParams)).toEqual({
    sport: 'football',
    date: FRIDAY,
    ...EVENING,
  });
});

test('Mark all read clears every unread mark', async ({
  server,
  player,
  turf,
  openApp,
}) => {
  await bookSlots(server, player, turf, EVENING);
  await bookSlots(server, player, turf, buildRange('06:00', '07:00'));
  const page = await openApp({user: player, path: 'notifications'});
  const unreadMarks = page.getByRole('img', {name: 'Unread'});
  await expect(unreadMarks).toHaveCount(2);

  await page.getByRole('button', {name: 'Mark all read'}).click();

  await expect(unreadMarks).toHaveCount(0);
});
