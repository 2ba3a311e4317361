import {io, type Socket} from 'socket.io-client';
import {addDays, MINUTE_MS} from '../../domain/rules/time';
import {getBody} from '../support/apiClient';
import {FRIDAY, SATURDAY} from '../support/clock';
import {requestBlock} from '../support/ownerActions';
import type {TestServer} from '../support/server';
import {
  bookSlots,
  buildDailyHours,
  buildRange,
  createTurf,
  requestHold,
  signInUser,
  startCheckout,
} from '../support/serverActions';
import {setUpServer, setUpVenue} from '../support/serverFixture';
import {waitUntil} from '../support/waitUntil';

const EVENING = buildRange('20:00', '21:00');
const MARKER_DATE = '2027-02-01';

const openSockets: Socket[] = [];

afterEach(() => openSockets.splice(0).forEach(socket => socket.close()));

function openSocket(server: TestServer, token: unknown) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: {token},
    forceNew: true,
    reconnection: false,
  });
  openSockets.push(socket);
  return socket;
}

function waitForEvent(socket: Socket, eventName: string) {
  return new Promise(resolve => socket.once(eventName, resolve));
}

/** A second player who watches the turf. */
async function setUpWatcher(turfOverrides = {}) {
  const venue = await setUpVenue(turfOverrides);
  const {server, owner, turf} = venue;
  const watcher = await signInUser(server);
  const socket = openSocket(server, watcher.tokens.accessToken);
  const events: [name: string, payload?: {date: string}][] = [];
  socket.onAny((...event: (typeof events)[number]) => events.push(event));
  socket.emit('watchTurf', turf.id);
  let markerCount = 0;

  /** Events arrive in order, so a marker block's event shows that all earlier ones are in. */
  async function takeEvents() {
    const date = addDays(MARKER_DATE, markerCount++);
    await waitUntil('the marker event arrives', async () => {
      const block = await getBody(
        requestBlock(owner, turf, buildRange('10:00', '11:00', date)),
      );
      await owner.delete(`/owner/blocks/${block.id}`);
      await server.runJobs();
      return events.some(([, payload]) => payload?.date === date);
    });
    return events
      .splice(0)
      .filter(([, payload]) => !payload || payload.date < MARKER_DATE);
  }

  await takeEvents();
  const fridayChanged = ['slotsChanged', {turfId: turf.id, date: FRIDAY}];
  return {...venue, watcher, socket, takeEvents, fridayChanged};
}

async function setUpWatchedHold() {
  const venue = await setUpWatcher();
  const checkout = await startCheckout(venue.player, venue.turf, EVENING);
  await venue.takeEvents();
  return {...venue, ...checkout};
}

test.each([undefined, 'not-a-token', {length: 1}])(
  'a connection with the token %j is rejected',
  async token => {
    const socket = openSocket(await setUpServer(), token);
    expect(await waitForEvent(socket, 'connect_error')).toMatchObject({
      message: 'unauthenticated',
    });
  },
);

test('a connection with an expired token is rejected', async () => {
  const {server, player} = await setUpVenue();
  server.clock.advance(15 * MINUTE_MS);
  const socket = openSocket(server, player.tokens.accessToken);
  expect(await waitForEvent(socket, 'connect_error')).toMatchObject({
    message: 'unauthenticated',
  });
});

test('signing out closes the connection', async () => {
  const {server, watcher, socket} = await setUpWatcher();
  const disconnection = waitForEvent(socket, 'disconnect');
  await server.anonymous.post('/auth/sign-out', watcher.tokens);
  await server.runJobs();
  expect(await disconnection).toBe('io server disconnect');
});

describe('another player receives only the turf and the day', () => {
  test('of a hold', async () => {
    const {player, turf, takeEvents, fridayChanged} = await setUpWatcher();
    await requestHold(player, turf, EVENING);
    expect(await takeEvents()).toEqual([fridayChanged]);
  });

  test('of a confirmation', async () => {
    const {server, orderId, takeEvents, fridayChanged} =
      await setUpWatchedHold();
    await server.gateway.payOrder(orderId);
    expect(await takeEvents()).toEqual([fridayChanged]);
  });

  test('of a release', async () => {
    const {player, booking, takeEvents, fridayChanged} =
      await setUpWatchedHold();
    await player.post(`/bookings/${booking.id}/cancel`);
    expect(await takeEvents()).toEqual([fridayChanged]);
  });

  test('of an expiry', async () => {
    const {server, takeEvents, fridayChanged} = await setUpWatchedHold();
    server.clock.advance(10 * MINUTE_MS);
    expect(await takeEvents()).toEqual([fridayChanged]);
  });

  test('of a block', async () => {
    const {owner, turf, takeEvents, fridayChanged} = await setUpWatcher();
    await requestBlock(owner, turf, EVENING);
    expect(await takeEvents()).toEqual([fridayChanged]);
  });
});

test('a slot after midnight is reported under the day that opened', async () => {
  const {player, turf, takeEvents, fridayChanged} = await setUpWatcher();
  await requestHold(player, turf, buildRange('00:30', '01:30', SATURDAY));
  expect(await takeEvents()).toEqual([fridayChanged]);
});

test('a hold that spans two grids is reported under both days', async () => {
  const {player, turf, takeEvents, fridayChanged} = await setUpWatcher({
    openingHours: buildDailyHours('00:00', '00:00'),
  });
  await requestHold(player, turf, buildRange('23:30', '00:30'));
  expect(await takeEvents()).toEqual([
    fridayChanged,
    ['slotsChanged', {turfId: turf.id, date: SATURDAY}],
  ]);
});

test('a turf that is not watched sends nothing', async () => {
  const {owner, player, takeEvents} = await setUpWatcher();
  await getBody(requestHold(player, await createTurf(owner), EVENING));
  expect(await takeEvents()).toEqual([]);
});

test("a notification is announced on its recipient's connection", async () => {
  const {server, watcher, turf, takeEvents} = await setUpWatcher();
  await bookSlots(server, watcher, turf, EVENING);
  expect(await takeEvents()).toContainEqual(['inboxChanged']);
});
