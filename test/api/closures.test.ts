import {randomUUID} from 'node:crypto';
import {getBody, getOutcome} from '../support/apiClient';
import {FRIDAY, toIstInstant} from '../support/clock';
import {
  TWO_PITCHES,
  bookAtCounter,
  createClosure,
  getCalendar,
  requestBlock,
} from '../support/ownerActions';
import {
  bookSlots,
  buildRange,
  listInbox,
  reloadBooking,
  requestHold,
  startCheckout,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';

const CLOSURE = buildRange('18:00', '22:00');
const EVENING = buildRange('19:00', '20:00');

test('the preview lists who is affected and changes nothing', async () => {
  const {server, owner, turf, player} = await setUpVenue();
  const booking = await bookSlots(
    server,
    player,
    turf,
    buildRange('17:00', '18:30'),
  );
  await bookSlots(server, player, turf, buildRange('22:00', '23:00'));
  await getBody(requestHold(player, turf, EVENING));
  const counterBooking = await bookAtCounter(
    owner,
    turf,
    buildRange('20:00', '21:00'),
  );
  const calendar = await getCalendar(owner, turf);

  expect(
    await getBody(
      owner.post(`/owner/turfs/${turf.id}/closures/preview`, CLOSURE),
    ),
  ).toMatchObject({
    bookings: [{id: booking.id, player: {phone: player.phone}}],
    refundAmount: 180_000,
    holdCount: 1,
    counterBookings: [counterBooking],
  });
  expect(await getCalendar(owner, turf)).toEqual(calendar);
});

test('a booking in progress is refunded in full', async () => {
  const {server, owner, turf, player} = await setUpVenue();
  await bookSlots(server, player, turf, EVENING);
  server.clock.set(toIstInstant(FRIDAY, '19:30'));
  const impact = await createClosure(owner, turf, CLOSURE);
  await server.runJobs();

  expect(impact.bookings).toMatchObject([
    {status: 'cancelled', cancelledBy: 'owner'},
  ]);
  expect(server.gateway.getNetAmount()).toBe(0);
});

test('the player of a cancelled booking gets the reason by SMS', async () => {
  const {server, owner, turf, player} = await setUpVenue();
  await bookSlots(server, player, turf, EVENING);
  await createClosure(owner, turf, CLOSURE);
  await server.runJobs();
  expect(server.smsRelay.messages).toContainEqual({
    to: player.phone,
    text: expect.stringContaining('Reason: Rain'),
  });
});

test('games that have ended are not cancelled', async () => {
  const {server, owner, turf, player} = await setUpVenue();
  await bookSlots(server, player, turf, EVENING);
  await bookAtCounter(owner, turf, buildRange('18:00', '19:00'));
  server.clock.set(EVENING.end);

  expect(await createClosure(owner, turf, CLOSURE)).toEqual({
    bookings: [],
    refundAmount: 0,
    holdCount: 0,
    counterBookings: [],
  });
});

test('a hold is released and its late payment is refunded', async () => {
  const {server, owner, turf, player} = await setUpVenue();
  const {booking, orderId} = await startCheckout(player, turf, EVENING);
  await createClosure(owner, turf, CLOSURE);
  await server.gateway.payOrder(orderId);
  await server.runJobs();

  expect((await reloadBooking(player, booking)).status).toBe('cancelled');
  expect(server.gateway.getNetAmount()).toBe(0);
});

test('a pending move into the closure is voided and its booking stays', async () => {
  const {server, owner, turf, player} = await setUpVenue();
  const morning = buildRange('10:00', '11:00');
  const booking = await bookSlots(server, player, turf, morning);
  await getBody(
    player.post(`/bookings/${booking.id}/move`, buildRange('19:00', '21:00')),
  );

  expect((await createClosure(owner, turf, CLOSURE)).holdCount).toBe(1);
  expect(await reloadBooking(player, booking)).toMatchObject({
    ...morning,
    status: 'confirmed',
    pendingMove: null,
  });
  expect((await listInbox(player))[0].body).toContain('Your booking stays');
});

test('a cancelled counter booking stays listed with its phone number', async () => {
  const {owner, turf} = await setUpVenue();
  const counterBooking = await bookAtCounter(owner, turf, {
    ...EVENING,
    customerPhone: '9876543210',
  });
  await createClosure(owner, turf, CLOSURE);

  expect(await getCalendar(owner, turf)).toMatchObject({
    blocks: [{...CLOSURE, reason: 'Rain', counter: null}],
    closedCounterBookings: [counterBooking],
  });
});

test('a closure fills only the gaps around an older block', async () => {
  const {owner, turf} = await setUpVenue(TWO_PITCHES);
  const olderBlock = await getBody(
    requestBlock(owner, turf, {...EVENING, pitchId: 'north'}),
  );
  await createClosure(owner, turf, CLOSURE);

  expect((await getCalendar(owner, turf)).blocks).toMatchObject([
    {...buildRange('18:00', '19:00'), pitchId: null, reason: 'Rain'},
    olderBlock,
    {...EVENING, pitchId: 'south', reason: 'Rain'},
    {...buildRange('20:00', '22:00'), pitchId: null, reason: 'Rain'},
  ]);
});

test('a closure of one pitch leaves the other open', async () => {
  const {server, owner, turf, player} = await setUpVenue(TWO_PITCHES);
  await bookSlots(server, player, turf, {...EVENING, pitchId: 'south'});
  const impact = await createClosure(owner, turf, {
    ...CLOSURE,
    pitchId: 'north',
  });

  expect(impact.bookings).toEqual([]);
  expect(
    await getBody(requestHold(player, turf, buildRange('20:00', '21:00'))),
  ).toMatchObject({pitchId: 'south'});
});

test('a repeated closure refunds once and keeps the time blocked', async () => {
  const {server, owner, turf, player} = await setUpVenue();
  const booking = await bookSlots(server, player, turf, EVENING);
  await Promise.all([
    createClosure(owner, turf, CLOSURE),
    createClosure(owner, turf, CLOSURE),
  ]);

  expect((await reloadBooking(player, booking)).refunds).toHaveLength(1);
  expect(await getOutcome(requestHold(player, turf, EVENING))).toBe(
    '409 slot_taken',
  );
});

test('a retry with the same id lists the same refunds and customers', async () => {
  const {server, owner, turf, player} = await setUpVenue();
  await bookSlots(server, player, turf, EVENING);
  await bookAtCounter(owner, turf, buildRange('20:00', '21:00'));
  const fields = {...CLOSURE, id: randomUUID()};
  const impact = await createClosure(owner, turf, fields);

  expect(impact.refundAmount).toBe(120_000);
  expect(await createClosure(owner, turf, fields)).toEqual(impact);
});

test('a closure around an older block reopens in one request and leaves that block', async () => {
  const {owner, turf} = await setUpVenue(TWO_PITCHES);
  const olderBlock = await getBody(
    requestBlock(owner, turf, {...EVENING, pitchId: 'north'}),
  );
  await createClosure(owner, turf, CLOSURE);
  const [firstPart] = (await getCalendar(owner, turf)).blocks;
  await getBody(owner.delete(`/owner/blocks/${firstPart.id}?scope=closure`));

  expect(firstPart.closure).toEqual(CLOSURE);
  expect((await getCalendar(owner, turf)).blocks).toEqual([olderBlock]);
});
