import fc from 'fast-check';
import {
  MINUTE_MS,
  addDays,
  parseIstDateTime,
  toIso,
  toIstClock,
  toIstDate,
} from '../../domain/rules/time';
import {getBody} from '../support/apiClient';
import {
  buildDailyHours,
  createTurf,
  requestHold,
  signInOwner,
  signInUser,
} from '../support/serverActions';
import {setUpServer} from '../support/serverFixture';
import {editTurf, searchTurfs} from '../support/turfActions';

const HALF_HOUR_MS = 30 * MINUTE_MS;

const turfArbitrary = fc.record({
  sports: fc.constant(['football', 'cricket']),
  pricePerHourBySport: fc.constant({football: 120_000, cricket: 99_900}),
  slotMinutes: fc.constantFrom(30, 30, 60),
  openingHours: fc.constantFrom(
    buildDailyHours('05:00', '02:00'),
    buildDailyHours('00:00', '00:00'),
    buildDailyHours('06:30', '23:30'),
    {5: {open: '21:00', close: '01:00'}},
  ),
  pitches: fc.constantFrom(
    [{id: 'north', name: 'North'}],
    [
      {id: 'north', name: 'North'},
      {id: 'south', name: 'South', sports: ['cricket']},
    ],
  ),
  priceBands: fc.subarray([
    {
      sport: 'football',
      weekdays: [0, 5],
      from: '22:15',
      to: '01:00',
      pricePerHour: 175_500,
    },
    {
      sport: 'cricket',
      weekdays: [5, 6],
      from: '21:00',
      to: '00:00',
      pricePerHour: 50_000,
      pitchId: 'north',
    },
  ]),
});

const runArbitrary = fc.record({
  sport: fc.constantFrom('football', 'cricket'),
  offsetMs: fc.nat(10).map(step => step * HALF_HOUR_MS),
  duration: fc.constantFrom(60, 90, 120),
});

test('search matches a turf exactly when a hold succeeds, and at the same price', async () => {
  const today = '2027-01-08';
  const server = await setUpServer({now: parseIstDateTime(today, '21:00')});
  const outcomes = new Set<string>();

  const property = fc.asyncProperty(
    turfArbitrary,
    fc.constantFrom(0, 7, 30),
    fc.array(runArbitrary, {minLength: 3, maxLength: 3}),
    async (turfFields, dayOffset, runs) => {
      const [owner, player] = await Promise.all([
        signInOwner(server),
        signInUser(server),
      ]);
      const turf = await createTurf(owner, turfFields);
      for (const {sport, offsetMs, duration} of runs) {
        const start =
          parseIstDateTime(addDays(today, dayOffset), '20:00') + offsetMs;
        const [card] = await searchTurfs(player, {
          sport,
          duration,
          date: toIstDate(start),
          start: toIstClock(start),
        });
        const {body: hold} = await requestHold(player, turf, {
          sport,
          start: toIso(start),
          end: toIso(start + duration * MINUTE_MS),
        });
        expect([card?.match.amount, card?.match.gridDate]).toEqual([
          hold.amount,
          hold.gridDate,
        ]);
        outcomes.add(hold.error?.code ?? hold.status);
      }
      await getBody(editTurf(owner, turf, {status: 'draft'}));
    },
  );
  await fc.assert(property, {seed: 20270115, numRuns: 80});

  expect([...outcomes].sort()).toEqual([
    'held',
    'outside_hours',
    'slot_started',
    'slot_taken',
    'too_far_ahead',
  ]);
});
