import {randomUUID} from 'node:crypto';
import {MINUTE_MS} from '../../domain/rules/time';
import {getBody, getOutcome} from '../support/apiClient';
import {FRIDAY, SATURDAY, toIstInstant} from '../support/clock';
import {TWO_PITCHES, getCalendar, requestBlock} from '../support/ownerActions';
import {
  bookSlots,
  buildRange,
  requestHold,
  signInOwner,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';

const EVENING = buildRange('19:00', '20:00');
const THREE_DAYS = {
  start: toIstInstant(FRIDAY, '10:00'),
  end: toIstInstant('2027-01-18', '12:00'),
};

test('a block without pitchId takes every pitch', async () => {
  const {owner, turf, player} = await setUpVenue(TWO_PITCHES);
  const response = await requestBlock(owner, turf, EVENING);

  expect(response).toMatchObject({
    status: 201,
    body: {
      ...EVENING,
      turfId: turf.id,
      pitchId: null,
      reason: 'Maintenance',
      counter: null,
    },
  });
  expect(await getOutcome(requestHold(player, turf, EVENING))).toBe(
    '409 slot_taken',
  );
});

test('a block of one pitch leaves the other bookable', async () => {
  const {owner, turf, player} = await setUpVenue(TWO_PITCHES);
  await getBody(requestBlock(owner, turf, {...EVENING, pitchId: 'north'}));

  expect(await getBody(requestHold(player, turf, EVENING))).toMatchObject({
    pitchId: 'south',
  });
});

test('a block over a live hold, a booking or a block is rejected', async () => {
  const {server, owner, turf, player} = await setUpVenue();
  await getBody(requestHold(player, turf, buildRange('10:00', '11:00')));
  await bookSlots(server, player, turf, buildRange('13:00', '14:00'));
  await getBody(requestBlock(owner, turf, buildRange('16:00', '17:00')));

  for (const range of [
    buildRange('10:30', '11:30'),
    buildRange('12:30', '13:30'),
    buildRange('15:00', '18:00'),
  ]) {
    expect(await getOutcome(requestBlock(owner, turf, range))).toBe(
      '409 slot_taken',
    );
  }
});

test('a block replaces an expired hold before the expiry job runs', async () => {
  const {server, owner, turf, player} = await setUpVenue();
  await getBody(requestHold(player, turf, EVENING));
  server.clock.advance(10 * MINUTE_MS);

  expect(await getOutcome(requestBlock(owner, turf, EVENING))).toBe('201');
});

test('a block of several days is one block on each day of the calendar', async () => {
  const {owner, turf} = await setUpVenue();
  const block = await getBody(requestBlock(owner, turf, THREE_DAYS));

  expect(block).toMatchObject(THREE_DAYS);
  const calendar = await getCalendar(owner, turf, SATURDAY);
  expect(calendar.blocks).toEqual([block]);
  expect(calendar.rows).toHaveLength(42);
});

test('deleting a block of several days frees all of it', async () => {
  const {owner, turf, player} = await setUpVenue();
  const lastHour = buildRange('11:00', '12:00', '2027-01-18');
  const block = await getBody(requestBlock(owner, turf, THREE_DAYS));
  expect(await getOutcome(requestHold(player, turf, lastHour))).toBe(
    '409 slot_taken',
  );

  expect(await getOutcome(owner.delete(`/owner/blocks/${block.id}`))).toBe(
    '204',
  );
  expect(await getOutcome(requestHold(player, turf, lastHour))).toBe('201');
});

test('a long block that conflicts on its second day stores nothing', async () => {
  const {server, owner, turf, player} = await setUpVenue();
  await bookSlots(server, player, turf, buildRange('19:00', '20:00', SATURDAY));

  expect(await getOutcome(requestBlock(owner, turf, THREE_DAYS))).toBe(
    '409 slot_taken',
  );
  expect((await getCalendar(owner, turf)).blocks).toEqual([]);
});

test.each([
  ['an unknown pitch', {pitchId: 'east'}, '422 pitch_not_offered'],
  ['more than 366 days', {end: '2028-02-01T00:00:00Z'}, '422 invalid_fields'],
  ['a blank reason', {reason: ' '}, '400 invalid_request'],
])('a block with %s is rejected', async (_description, fields, expected) => {
  const {owner, turf} = await setUpVenue();

  expect(
    await getOutcome(requestBlock(owner, turf, {...EVENING, ...fields})),
  ).toBe(expected);
});

test("an owner cannot delete another owner's block", async () => {
  const {server, owner, turf} = await setUpVenue();
  const block = await getBody(requestBlock(owner, turf, EVENING));
  const otherOwner = await signInOwner(server);

  expect(await getOutcome(otherOwner.delete(`/owner/blocks/${block.id}`))).toBe(
    '404 not_found',
  );
});

test('a retry with the same id returns the same block', async () => {
  const {owner, turf} = await setUpVenue();
  const fields = {...THREE_DAYS, id: randomUUID()};
  const block = await getBody(requestBlock(owner, turf, fields));

  expect(await getBody(requestBlock(owner, turf, fields))).toEqual(block);
});

test('a repeated id is rejected for a different time', async () => {
  const {owner, turf} = await setUpVenue();
  const id = randomUUID();
  await getBody(requestBlock(owner, turf, {...EVENING, id}));

  expect(await getOutcome(requestBlock(owner, turf, {...THREE_DAYS, id}))).toBe(
    '409 id_conflict',
  );
});
