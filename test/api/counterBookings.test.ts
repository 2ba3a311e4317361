import {randomUUID} from 'node:crypto';
import {addDays} from '../../domain/rules/time';
import {getBody, getOutcome} from '../support/apiClient';
import {FRIDAY, SATURDAY} from '../support/clock';
import {
  TWO_PITCHES,
  bookAtCounter,
  getCalendar,
  requestBlock,
  requestCounterBooking,
} from '../support/ownerActions';
import {
  bookSlots,
  buildRange,
  requestHold,
  signInUser,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';

const FRIDAYS = [0, 7, 14].map(dayCount => addDays(FRIDAY, dayCount));
const EVENING = buildRange('19:00', '20:00');
const SECOND_EVENING = buildRange('19:00', '20:00', FRIDAYS[1]);
const THIRD_EVENING = buildRange('19:00', '20:00', FRIDAYS[2]);
const THREE_WEEKS = {...EVENING, weekCount: 3};
const EVENING_BAND = {
  sport: 'football',
  weekdays: [5, 6],
  from: '18:00',
  to: '23:00',
  pricePerHour: 200_000,
};

describe('one counter booking', () => {
  test('stores the customer and the payment', async () => {
    const {owner, turf} = await setUpVenue();
    const payment = {amount: 100_000, paidAmount: 40_000, paidMethod: 'upi'};
    const block = await bookAtCounter(owner, turf, {
      ...EVENING,
      ...payment,
      customerPhone: '098765 43210',
    });

    expect(block.counter).toEqual({
      ...payment,
      customerName: 'Imran',
      customerPhone: '+919876543210',
      sport: 'football',
      seriesId: null,
    });
  });

  test('defaults to the listed price, including price bands', async () => {
    const {owner, turf} = await setUpVenue({priceBands: [EVENING_BAND]});
    const block = await bookAtCounter(
      owner,
      turf,
      buildRange('17:30', '19:00'),
    );

    expect(block.counter.amount).toBe(60_000 + 200_000);
  });

  test('prices 24 hours that span two grid days', async () => {
    const {owner, turf} = await setUpVenue({priceBands: [EVENING_BAND]});
    const block = await bookAtCounter(
      owner,
      turf,
      buildRange('01:30', '01:30', SATURDAY),
    );

    expect(block.counter.amount).toBe(19 * 120_000 + 5 * 200_000);
  });

  test('takes a free pitch when none is named', async () => {
    const {owner, turf, player} = await setUpVenue(TWO_PITCHES);
    await getBody(requestHold(player, turf, {...EVENING, pitchId: 'north'}));

    expect(await bookAtCounter(owner, turf, EVENING)).toMatchObject({
      pitchId: 'south',
      pitchName: 'South',
    });
  });

  test.each([
    ['has started', buildRange('08:30', '09:30', '2027-01-08')],
    ['has passed', buildRange('19:00', '20:00', '2027-01-07')],
    ['is outside the opening hours', buildRange('03:00', '04:00')],
  ])('is accepted for a time that %s', async (_description, range) => {
    const {owner, turf} = await setUpVenue();

    expect(await bookAtCounter(owner, turf, range)).toMatchObject({
      ...range,
      counter: {amount: 120_000},
    });
  });

  test.each([
    ['paidAmount', {paidAmount: 120_100, paidMethod: 'cash'}],
    ['paidMethod', {paidAmount: 100}],
    ['end', {end: SECOND_EVENING.end}],
  ])('names %s when it is invalid', async (field, fields) => {
    const {owner, turf} = await setUpVenue();
    const {status, body} = await requestCounterBooking(owner, turf, {
      ...EVENING,
      ...fields,
    });

    expect(status).toBe(422);
    expect(Object.keys(body.error.fields)).toEqual([field]);
  });

  test('is rejected for a sport that the turf does not offer', async () => {
    const {owner, turf} = await setUpVenue();

    expect(
      await getOutcome(
        requestCounterBooking(owner, turf, {...EVENING, sport: 'polo'}),
      ),
    ).toBe('422 sport_not_offered');
  });

  test('and a concurrent online hold of its slot give exactly one success', async () => {
    const {server, owner, turf} = await setUpVenue();
    for (let hour = 10; hour < 20; hour++) {
      const range = buildRange(`${hour}:00`, `${hour + 1}:00`);
      const player = await signInUser(server);
      const requestSenders = [
        () => requestCounterBooking(owner, turf, range),
        () => requestHold(player, turf, range),
      ];
      const ordered = hour % 2 ? requestSenders : requestSenders.reverse();
      const outcomes = await Promise.all(
        ordered.map(sendRequest => getOutcome(sendRequest())),
      );

      expect(outcomes.sort()).toEqual(['201', '409 slot_taken']);
    }
  });
});

describe('a repeated id', () => {
  test('returns the same weeks and takes no second pitch', async () => {
    const {owner, turf} = await setUpVenue(TWO_PITCHES);
    await getBody(requestBlock(owner, turf, EVENING));
    const fields = {...THREE_WEEKS, skipClashes: true, id: randomUUID()};
    const first = await getBody(requestCounterBooking(owner, turf, fields));

    expect(await getBody(requestCounterBooking(owner, turf, fields))).toEqual(
      first,
    );
    expect((await getCalendar(owner, turf, FRIDAYS[1])).blocks).toHaveLength(1);
  });

  test('does not clash with its own weeks in the preview', async () => {
    const {owner, turf} = await setUpVenue();
    const fields = {...THREE_WEEKS, id: randomUUID()};
    await bookAtCounter(owner, turf, fields);
    const {items} = await getBody(
      owner.post(`/owner/turfs/${turf.id}/counter-bookings/preview`, fields),
    );

    expect(items).toMatchObject(Array(3).fill({hasClash: false}));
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
  async function setUpClashInSecondWeek() {
    const venue = await setUpVenue();
    await bookSlots(venue.server, venue.player, venue.turf, SECOND_EVENING);
    return venue;
  }

  test('the preview marks each week that clashes', async () => {
    const {owner, turf} = await setUpClashInSecondWeek();
    const {items} = await getBody(
      owner.post(
        `/owner/turfs/${turf.id}/counter-bookings/preview`,
        THREE_WEEKS,
      ),
    );

    expect(items).toEqual([
      {...EVENING, hasClash: false},
      {...SECOND_EVENING, hasClash: true},
      {...THIRD_EVENING, hasClash: false},
    ]);
  });

  test('one clash rejects every week', async () => {
    const {owner, turf} = await setUpClashInSecondWeek();

    expect(
      await getOutcome(requestCounterBooking(owner, turf, THREE_WEEKS)),
    ).toBe('409 slot_taken');
    expect((await getCalendar(owner, turf)).blocks).toEqual([]);
  });

  test('skipClashes stores the free weeks and lists the others', async () => {
    const {owner, turf} = await setUpClashInSecondWeek();

    expect(
      await getBody(
        requestCounterBooking(owner, turf, {...THREE_WEEKS, skipClashes: true}),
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

describe('an update', () => {
  test('records a payment and keeps the other fields', async () => {
    const {owner, turf} = await setUpVenue();
    const block = await bookAtCounter(owner, turf, EVENING);
    const payment = {paidAmount: 120_000, paidMethod: 'cash'};
    await getBody(owner.patch(`/owner/counter-bookings/${block.id}`, payment));

    expect((await getCalendar(owner, turf)).blocks).toEqual([
      {...block, counter: {...block.counter, ...payment}},
    ]);
  });

  test('cannot lower the price below what was paid', async () => {
    const {owner, turf} = await setUpVenue();
    const block = await bookAtCounter(owner, turf, {
      ...EVENING,
      paidAmount: 120_000,
      paidMethod: 'upi',
    });
    const {body} = await owner.patch(`/owner/counter-bookings/${block.id}`, {
      amount: 100_000,
    });

    expect(body.error.fields).toHaveProperty('paidAmount');
  });

  test('cannot turn a plain block into a counter booking', async () => {
    const {owner, turf} = await setUpVenue();
    const block = await getBody(requestBlock(owner, turf, EVENING));

    expect(
      await getOutcome(
        owner.patch(`/owner/counter-bookings/${block.id}`, {
          customerName: 'Imran',
        }),
      ),
    ).toBe('404 not_found');
  });
});
