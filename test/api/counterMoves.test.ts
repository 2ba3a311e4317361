import {getBody, getOutcome} from '../support/apiClient';
import {SATURDAY} from '../support/clock';
import {
  TWO_PITCHES,
  bookAtCounter,
  createClosure,
  getCalendar,
} from '../support/ownerActions';
import {buildRange, requestHold} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';

const EVENING = buildRange('19:00', '20:00');
const SATURDAY_EVENING = buildRange('19:00', '20:00', SATURDAY);
const ADVANCE = {paidAmount: 50_000, paidMethod: 'upi'};
const CRICKET_ON_SOUTH = {
  sports: ['football', 'cricket'],
  pricePerHourBySport: {football: 120_000, cricket: 100_000},
  pitches: [
    {id: 'north', name: 'North', sports: ['football']},
    {id: 'south', name: 'South', sports: ['cricket']},
  ],
};

async function setUpCounterBooking(turfFields: object = TWO_PITCHES) {
  const venue = await setUpVenue(turfFields);
  const block = await bookAtCounter(venue.owner, venue.turf, {
    ...EVENING,
    ...ADVANCE,
    pitchId: 'north',
  });
  const requestMove = (changes: object) =>
    venue.owner.patch(`/owner/counter-bookings/${block.id}`, changes);
  return {...venue, block, requestMove};
}

test("a move to another day takes its advance to that day's calendar", async () => {
  const {owner, turf, block, requestMove} = await setUpCounterBooking();
  await getBody(requestMove(SATURDAY_EVENING));

  expect((await getCalendar(owner, turf)).blocks).toEqual([]);
  expect((await getCalendar(owner, turf, SATURDAY)).blocks).toEqual([
    {...block, ...SATURDAY_EVENING},
  ]);
});

test('a move that overlaps the old time frees the rest of it and reserves the new time', async () => {
  const {player, turf, requestMove} = await setUpCounterBooking();
  await getBody(requestMove(buildRange('19:30', '20:30')));
  const holdNorthPitch = (start: string, end: string) =>
    getOutcome(
      requestHold(player, turf, {...buildRange(start, end), pitchId: 'north'}),
    );

  expect(await holdNorthPitch('19:00', '19:30')).toBe('201');
  expect(await holdNorthPitch('20:00', '20:30')).toBe('409 slot_taken');
});

test('a move onto a live hold changes nothing', async () => {
  const {owner, player, turf, block, requestMove} = await setUpCounterBooking();
  await getBody(requestHold(player, turf, {...EVENING, pitchId: 'south'}));

  expect(
    await getOutcome(requestMove({pitchId: 'south', amount: 90_000})),
  ).toBe('409 slot_taken');
  expect((await getCalendar(owner, turf)).blocks).toEqual([block]);
});

test('the pitch and the sport change together', async () => {
  const {requestMove} = await setUpCounterBooking(CRICKET_ON_SOUTH);

  expect(
    await getBody(requestMove({pitchId: 'south', sport: 'cricket'})),
  ).toMatchObject({pitchName: 'South', counter: {sport: 'cricket'}});
});

test.each([
  ['a pitch without its sport', {pitchId: 'south'}, '422 pitch_not_offered'],
  ['an unknown pitch', {pitchId: 'west'}, '422 pitch_not_offered'],
  ['an end before its start', {start: EVENING.end}, '422 invalid_fields'],
  ['more than 24 hours', {end: SATURDAY_EVENING.end}, '422 invalid_fields'],
])('a move to %s is rejected', async (_description, changes, expected) => {
  const {requestMove} = await setUpCounterBooking(CRICKET_ON_SOUTH);

  expect(await getOutcome(requestMove(changes))).toBe(expected);
});

test('a booking that a closure cancelled is restored at its new time', async () => {
  const {owner, turf, requestMove} = await setUpCounterBooking();
  await createClosure(owner, turf, EVENING);
  await getBody(requestMove(SATURDAY_EVENING));

  expect((await getCalendar(owner, turf)).closedCounterBookings).toEqual([]);
  expect((await getCalendar(owner, turf, SATURDAY)).blocks).toMatchObject([
    {counter: ADVANCE},
  ]);
});
