import {HOUR_MS} from '../../domain/rules/time';
import {getBody, getOutcome} from '../support/apiClient';
import {setUpBooking} from '../support/bookingFixture';
import {listInbox, reloadBooking, requestHold} from '../support/serverActions';

test('a cancellation at the deadline is refunded in full', async () => {
  const {server, gateway, player, booking, bookingPath} = await setUpBooking();
  server.clock.set(booking.cancellableUntil);
  await getBody(player.post(`${bookingPath}/cancel`));
  await server.runJobs();
  expect(await reloadBooking(player, booking)).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'player',
    payment: {status: 'refunded', refundAmount: 120_000},
  });
  expect(gateway.getNetAmount()).toBe(0);
});

test('a cancellation frees the slot', async () => {
  const {turf, player, booking, bookingPath} = await setUpBooking();
  await getBody(player.post(`${bookingPath}/cancel`));
  expect(
    await getOutcome(
      requestHold(player, turf, {start: booking.start, end: booking.end}),
    ),
  ).toBe('201');
});

test('the player cannot cancel after the deadline', async () => {
  const {server, player, booking, bookingPath} = await setUpBooking();
  server.clock.set(Date.parse(booking.cancellableUntil) + 1);
  expect(await getOutcome(player.post(`${bookingPath}/cancel`))).toBe(
    '422 deadline_passed',
  );
});

test('the owner can cancel a game in progress, with a full refund', async () => {
  const {server, owner, booking, bookingPath} = await setUpBooking();
  server.clock.set(Date.parse(booking.end) - 1);
  expect(await getBody(owner.post(`${bookingPath}/cancel`))).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'owner',
    refunds: [{amount: 120_000}],
  });
});

test('the owner cannot cancel once the booking has ended', async () => {
  const {server, owner, booking, bookingPath} = await setUpBooking();
  server.clock.set(booking.end);
  expect(await getOutcome(owner.post(`${bookingPath}/cancel`))).toBe(
    '422 deadline_passed',
  );
});

test("the owner's cancellation reaches the player's inbox", async () => {
  const {owner, player, bookingPath} = await setUpBooking();
  await getBody(owner.post(`${bookingPath}/cancel`, {reason: 'Waterlogged'}));
  expect((await listInbox(player))[0]).toMatchObject({
    type: 'cancellation',
    body: expect.stringContaining('Waterlogged'),
  });
});

test("the owner's cancellation sends the player an SMS", async () => {
  const {server, owner, player, bookingPath} = await setUpBooking();
  await getBody(owner.post(`${bookingPath}/cancel`));
  await server.runJobs();
  expect(server.smsRelay.messages.at(-1)).toMatchObject({
    to: player.phone,
    text: expect.stringContaining('₹1,200'),
  });
});

test('an SMS is retried until the relay accepts it, and sent once', async () => {
  const {server, owner, bookingPath} = await setUpBooking();
  await getBody(owner.post(`${bookingPath}/cancel`));
  for (const mode of ['fail', 'ok', 'ok'] as const) {
    server.smsRelay.setMode(mode);
    await server.runJobs();
    server.clock.advance(HOUR_MS);
  }
  expect(
    server.smsRelay.messages.filter(({text}) => text.includes('cancelled')),
  ).toHaveLength(1);
});

test.each([
  [25, 0],
  [23, 1],
])(
  'a cancellation %i hours before the start sends the owner %i SMS',
  async (hoursBefore, expectedCount) => {
    const {server, owner, player, booking, bookingPath} = await setUpBooking({
      cancelWindowHours: 2,
    });
    server.clock.set(Date.parse(booking.start) - hoursBefore * HOUR_MS);
    await getBody(player.post(`${bookingPath}/cancel`));
    await server.runJobs();
    expect((await listInbox(owner))[0]).toMatchObject({
      type: 'cancellation',
      audience: 'owner',
    });
    expect(
      server.smsRelay.messages.filter(
        ({to, text}) => to === owner.phone && text.includes('cancelled'),
      ),
    ).toHaveLength(expectedCount);
  },
);

test('concurrent cancellations by the player and the owner refund once', async () => {
  const {server, gateway, owner, player, bookingPath} = await setUpBooking();
  await Promise.all(
    [player, player, owner].map(user =>
      getBody(user.post(`${bookingPath}/cancel`)),
    ),
  );
  await server.runJobs();
  expect(gateway.ledger.refunds).toMatchObject([{amount: 120_000}]);
});

test('releasing a hold does not cancel a booking that was confirmed meanwhile', async () => {
  const {player, bookingPath} = await setUpBooking();
  expect(
    (await getBody(player.post(`${bookingPath}/cancel`, {onlyIfHeld: true})))
      .status,
  ).toBe('confirmed');
});
