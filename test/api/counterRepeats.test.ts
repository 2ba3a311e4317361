import {randomUUID} from 'node:crypto';
import {addDays} from '../../domain/rules/time';
import {getBody, getOutcome} from '../support/apiClient';
import {FRIDAY} from '../support/clock';
import {
  bookAtCounter,
  getCalendar,
  requestBlock,
  requestCounterBooking,
  TWO_PITCHES,
} from '../support/ownerActions';
import {bookSlots, buildRange} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';

const FRIDAYS = [0, 7, 14].map(dayCount => addDays(FRIDAY, dayCount));
const EVENING = buildRange('19:00', '20:00');
const SECOND_EVENING = buildRange('19:00', '20:00', FRIDAYS[1]);
const THIRD_EVENING = buildRange('19:00', '20:00', FRIDAYS[2]);
const THREE_WEEKS = {...EVENING, weekCount: 3};

describe('a repeated id', () => {
  test('returns the same weeks and takes no second pitch', async () => {
    const {owner, turf} = await setUpVenue(TWO_PITCHES);
    await getBody(requestBlock(owner, turf, EVENING));
    const fields = {...THREE_WEEKS, skipConflicts: true, id: randomUUID()};
    const first = await getBody(requestCounterBooking(owner, turf, fields));

    expect(await getBody(requestCounterBooking(owner, turf, fields))).toEqual(
      first,
    );
    expect((await getCalendar(owner, turf, FRIDAYS[1])).blocks).toHaveLength(1);
  });

  test('does not conflict with its own weeks in the preview', async () => {
    const {owner, turf} = await setUpVenue();
    const fields = {...THREE_WEEKS, id: randomUUID()};
    await bookAtCounter(owner, turf, fields);
    const {items} = await getBody(
      owner.post(`/owner/turfs/${turf.id}/counter-bookings/preview`, fields),
    );

    expect(items).toMatchObject(Array(3).fill({hasConflict: false}));
  });

  test('is rejected for a different time', async () => {
    const {owner, turf} = await setUpVenue();
    const id = randomUUID();
    await bookAtCounter(owner, turf, {...EVENING, id});

    expect(
      await getOutcome(
        requestCounterBooking(owner, turf, {...SECOND_EVENING, id}),
      ),
    ).toBe('409 id_conflict');
  });
});

describe('weekly repeats', () => {
  async function setUpConflictInSecondWeek() {
    const venue = await setUpVenue();
    await bookSlots(venue.server, venue.player, venue.turf, SECOND_EVENING);
    return venue;
  }

  test('the preview marks each week that conflicts', async () => {
    const {owner, turf} = await setUpConflictInSecondWeek();
    const {items} = await getBody(
      owner.post(
        `/owner/turfs/${turf.id}/counter-bookings/preview`,
        THREE_WEEKS,
      ),
    );

    expect(items).toEqual([
      {...EVENING, hasConflict: false},
      {...SECOND_EVENING, hasConflict: true},
      {...THIRD_EVENING, hasConflict: false},
    ]);
  });

  test('one conflict rejects every week', async () => {
    const {owner, turf} = await setUpConflictInSecondWeek();

    expect(
      await getOutcome(requestCounterBooking(owner, turf, THREE_WEEKS)),
    ).toBe('409 slot_taken');
    expect((await getCalendar(owner, turf)).blocks).toEqual([]);
  });

  test('skipConflicts stores the free weeks and lists the others', async () => {
    const {owner, turf} = await setUpConflictInSecondWeek();

    expect(
      await getBody(
        requestCounterBooking(owner, turf, {
          ...THREE_WEEKS,
          skipConflicts: true,
        }),
      ),
    ).toMatchObject({
      blocks: [EVENING, THIRD_EVENING],
      skipped: [SECOND_EVENING],
    });
  });

  test('the payment applies only to the first week', async () => {
    const {owner, turf} = await setUpVenue();
    const payment = {paidAmount: 120_000, paidMethod: 'cash'};
    const {blocks} = await getBody(
      requestCounterBooking(owner, turf, {
        ...EVENING,
        ...payment,
        weekCount: 2,
      }),
    );

    expect(blocks).toMatchObject([
      {counter: payment},
      {counter: {paidAmount: 0, paidMethod: null}},
    ]);
  });

  test('every week uses the pitch that is always free', async () => {
    const {owner, turf} = await setUpVenue(TWO_PITCHES);
    await getBody(
      requestBlock(owner, turf, {...THIRD_EVENING, pitchId: 'north'}),
    );
    const {blocks} = await getBody(
      requestCounterBooking(owner, turf, THREE_WEEKS),
    );

    expect(blocks).toMatchObject(Array(3).fill({pitchId: 'south'}));
  });

  test.each([
    ['single', [1, 0, 1]],
    ['following', [1, 0, 0]],
  ])(
    'deleting the second week with scope=%s leaves %j',
    async (scope, expected) => {
      const {owner, turf} = await setUpVenue();
      const {blocks} = await getBody(
        requestCounterBooking(owner, turf, THREE_WEEKS),
      );
      await getBody(
        owner.delete(`/owner/blocks/${blocks[1].id}?scope=${scope}`),
      );

      const calendars = await Promise.all(
        FRIDAYS.map(date => getCalendar(owner, turf, date)),
      );
      expect(calendars.map(calendar => calendar.blocks.length)).toEqual(
        expected,
      );
    },
  );
});
