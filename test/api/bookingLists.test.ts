import {MINUTE_MS} from '../../domain/rules/time';
import {getBody, getOutcome} from '../support/apiClient';
import {setUpBooking} from '../support/bookingFixture';
import {
  bookSlots,
  buildRange,
  listInbox,
  requestHold,
  startCheckout,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';

async function listStatuses(player, scope: string) {
  return (await getBody(player.get(`/bookings?scope=${scope}`))).items.map(
    booking => booking.status,
  );
}

test('a booking moves from upcoming to past when it ends', async () => {
  const {server, player, booking} = await setUpBooking();
  server.clock.set(Date.parse(booking.end) - 1);
  expect([
    await listStatuses(player, 'upcoming'),
    await listStatuses(player, 'past'),
  ]).toEqual([['confirmed'], []]);
  server.clock.advance(1);
  expect([
    await listStatuses(player, 'upcoming'),
    await listStatuses(player, 'past'),
  ]).toEqual([[], ['completed']]);
});

test('a hold that expired unpaid is in neither list', async () => {
  const {server, turf, player} = await setUpVenue();
  await getBody(requestHold(player, turf, buildRange('20:00', '21:00')));
  expect(await listStatuses(player, 'upcoming')).toEqual(['held']);
  server.clock.advance(10 * MINUTE_MS);
  expect([
    await listStatuses(player, 'upcoming'),
    await listStatuses(player, 'past'),
  ]).toEqual([[], []]);
});

describe('a hold that expires with an order', () => {
  async function setUpExpiredOrder() {
    const {server, turf, player} = await setUpVenue();
    const {orderId} = await startCheckout(
      player,
      turf,
      buildRange('20:00', '21:00'),
    );
    server.clock.advance(10 * MINUTE_MS);
    await server.runJobs();
    return {server, player, orderId};
  }

  test('stays upcoming while its payment is unknown', async () => {
    const {player} = await setUpExpiredOrder();

    expect(await listStatuses(player, 'upcoming')).toEqual(['expired']);
  });

  test('leaves the list once the order look-up finds no payment', async () => {
    const {server, player} = await setUpExpiredOrder();
    server.clock.advance(30 * MINUTE_MS);
    await server.runJobs();

    expect(await listStatuses(player, 'upcoming')).toEqual([]);
  });
});

test('paging does not skip bookings that start at the same time', async () => {
  const {server, turf, player, booking} = await setUpBooking({
    pitches: [{name: 'A'}, {name: 'B'}],
  });
  const secondBooking = await bookSlots(
    server,
    player,
    turf,
    buildRange('20:00', '21:00'),
  );
  const firstPage = await getBody(
    player.get('/bookings?scope=upcoming&limit=1'),
  );
  const secondPage = await getBody(
    player.get(
      `/bookings?scope=upcoming&limit=1&cursor=${firstPage.nextCursor}`,
    ),
  );
  expect([firstPage, secondPage]).toMatchObject([
    {items: [{id: booking.id}]},
    {items: [{id: secondBooking.id}], nextCursor: null},
  ]);
});

test('a malformed cursor is rejected', async () => {
  const {player} = await setUpVenue();
  expect(await getOutcome(player.get('/bookings?cursor=abc'))).toBe(
    '400 invalid_request',
  );
});

test('reading a notification lowers the unread count', async () => {
  const {player} = await setUpBooking();
  const [notification] = await listInbox(player);
  expect((await getBody(player.get('/notifications'))).unreadCount).toBe(1);
  await getBody(
    player.patch(`/notifications/${notification.id}`, {read: true}),
  );
  expect(await getBody(player.get('/notifications'))).toMatchObject({
    unreadCount: 0,
    items: [{read: true}],
  });
});
