import {randomUUID} from 'node:crypto';
import {DAY_MS, MINUTE_MS, toIso} from '../../domain/rules/time';
import {getBody, getOutcome} from '../support/apiClient';
import {DEFAULT_NOW, FRIDAY, SATURDAY, toIstInstant} from '../support/clock';
import {uploadPhoto} from '../support/photoActions';
import {
  buildRange,
  reloadBooking,
  requestHold,
  signInUser,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';

const EVENING = buildRange('20:00', '21:00');

test('of 20 concurrent holds on one slot, one succeeds', async () => {
  const {server, turf} = await setUpVenue();
  const players = await Promise.all(
    Array.from({length: 20}, () => signInUser(server)),
  );
  const outcomes = await Promise.all(
    players.map(player => getOutcome(requestHold(player, turf, EVENING))),
  );
  expect(outcomes.sort()).toEqual(['201', ...Array(19).fill('409 slot_taken')]);
});

test('a new hold is returned exactly as a later read returns it', async () => {
  const {owner, turf, player} = await setUpVenue({
    contactPhone: '+919876543210',
  });
  await getBody(uploadPhoto(owner, turf));
  const hold = await getBody(requestHold(player, turf, EVENING));
  expect(hold).toEqual(await reloadBooking(player, hold));
});

test('an overlapping run is rejected', async () => {
  const {turf, player} = await setUpVenue();
  await getBody(requestHold(player, turf, buildRange('19:00', '20:30')));
  expect(await getOutcome(requestHold(player, turf, EVENING))).toBe(
    '409 slot_taken',
  );
});

test('an adjacent run is accepted', async () => {
  const {turf, player} = await setUpVenue();
  await getBody(requestHold(player, turf, buildRange('19:00', '20:30')));
  expect(
    await getOutcome(requestHold(player, turf, buildRange('20:30', '21:30'))),
  ).toBe('201');
});

test('a run across midnight is one booking of the day that opened', async () => {
  const {turf, player} = await setUpVenue();
  expect(
    await getBody(requestHold(player, turf, buildRange('23:30', '01:00'))),
  ).toMatchObject({
    status: 'held',
    amount: 180_000,
    gridDate: FRIDAY,
    code: expect.stringMatching(/^[A-Z2-9]{8}$/),
    holdExpiresAt: toIso(DEFAULT_NOW + 10 * MINUTE_MS),
    cancellableUntil: toIstInstant('2027-01-14', '23:30'),
  });
});

test("the previous day's night slots can be held after midnight", async () => {
  const {server, turf, player} = await setUpVenue();
  server.clock.set(toIstInstant(SATURDAY, '00:10'));
  expect(
    await getOutcome(
      requestHold(player, turf, buildRange('01:00', '02:00', SATURDAY)),
    ),
  ).toBe('201');
});

test('instants with any offset are returned in UTC', async () => {
  const {turf, player} = await setUpVenue();
  const booking = await getBody(
    requestHold(player, turf, {
      start: '2027-01-15T20:00+05:30',
      end: '2027-01-15T07:30:00-08:00',
    }),
  );
  expect(booking).toMatchObject(EVENING);
});

test('a hold reads as expired before the job has run', async () => {
  const {server, turf, player} = await setUpVenue();
  const booking = await getBody(requestHold(player, turf, EVENING));
  server.clock.advance(10 * MINUTE_MS);
  expect((await reloadBooking(player, booking)).status).toBe('expired');
});

test('an expired hold frees its slot before the job has run', async () => {
  const {server, turf, player} = await setUpVenue();
  await getBody(requestHold(player, turf, EVENING));
  server.clock.advance(10 * MINUTE_MS);
  expect(
    await getOutcome(requestHold(await signInUser(server), turf, EVENING)),
  ).toBe('201');
});

test('the job stores the expired status of a hold', async () => {
  const {server, turf, player} = await setUpVenue();
  await getBody(requestHold(player, turf, EVENING));
  server.clock.advance(10 * MINUTE_MS);
  await server.runJobs();
  expect(server.db.all('SELECT status FROM bookings')).toEqual([
    {status: 'expired'},
  ]);
});

test('a retry with the same id returns the same booking', async () => {
  const {turf, player} = await setUpVenue();
  const fields = {...EVENING, id: randomUUID()};
  const booking = await getBody(requestHold(player, turf, fields));
  expect(await getBody(requestHold(player, turf, fields))).toEqual(booking);
});

test("another player's booking id is rejected", async () => {
  const {server, turf, player} = await setUpVenue();
  const {id} = await getBody(requestHold(player, turf, EVENING));
  expect(
    await getOutcome(
      requestHold(await signInUser(server), turf, {...EVENING, id}),
    ),
  ).toBe('409 id_conflict');
});

test('without pitchId, the server picks a pitch that is free for the whole run', async () => {
  const {turf, player} = await setUpVenue({
    pitches: [{name: 'A'}, {name: 'B'}],
  });
  await getBody(
    requestHold(player, turf, {
      ...buildRange('20:30', '21:00'),
      pitchId: turf.pitches[0].id,
    }),
  );
  expect((await getBody(requestHold(player, turf, EVENING))).pitchName).toBe(
    'B',
  );
});

test.each([
  ['off the slot grid', buildRange('20:15', '21:15'), '422 outside_hours'],
  ['past closing', buildRange('01:30', '02:30'), '422 outside_hours'],
  ['longer than six hours', buildRange('10:00', '16:30'), '422 too_long'],
  [
    'that starts now',
    buildRange('09:00', '10:00', '2027-01-08'),
    '422 slot_started',
  ],
  ['30 days ahead', buildRange('20:00', '21:00', '2027-02-07'), '201'],
  [
    '31 days ahead',
    buildRange('05:00', '06:00', '2027-02-08'),
    '422 too_far_ahead',
  ],
  [
    'that ends before it starts',
    {start: EVENING.end, end: EVENING.start},
    '400 invalid_request',
  ],
  ['of another sport', {...EVENING, sport: 'cricket'}, '422 sport_not_offered'],
  [
    'on an unknown pitch',
    {...EVENING, pitchId: 'unknown'},
    '422 pitch_not_offered',
  ],
])('a run %s gets the expected response', async (_name, fields, expected) => {
  const {turf, player} = await setUpVenue();
  expect(await getOutcome(requestHold(player, turf, fields))).toBe(expected);
});

test('an owner cannot book their own turf', async () => {
  const {turf, owner} = await setUpVenue();
  expect(await getOutcome(requestHold(owner, turf, EVENING))).toBe(
    '403 own_turf',
  );
});

test('a fourth live hold is rejected', async () => {
  const {turf, player} = await setUpVenue();
  for (const hour of [10, 11, 12]) {
    await getBody(
      requestHold(player, turf, buildRange(`${hour}:00`, `${hour}:30`)),
    );
  }
  expect(await getOutcome(requestHold(player, turf, EVENING))).toBe(
    '422 too_many_holds',
  );
});

test('15 unpaid holds block new holds for a day', async () => {
  const {server, turf, player} = await setUpVenue();
  for (let index = 0; index < 15; index++) {
    const {id} = await getBody(requestHold(player, turf, EVENING));
    await getBody(player.post(`/bookings/${id}/cancel`));
  }
  expect(await getOutcome(requestHold(player, turf, EVENING))).toBe(
    '429 too_many_unpaid_holds',
  );
  server.clock.advance(DAY_MS);
  expect(await getOutcome(requestHold(player, turf, EVENING))).toBe('201');
});

test("a hold keeps its amount and deadline when the turf's terms change", async () => {
  const {turf, owner, player} = await setUpVenue();
  const booking = await getBody(requestHold(player, turf, EVENING));
  await getBody(
    owner.patch(`/owner/turfs/${turf.id}`, {
      pricePerHourBySport: {football: 200_000},
      cancelWindowHours: 72,
    }),
  );
  expect(await reloadBooking(player, booking)).toEqual(booking);
});
