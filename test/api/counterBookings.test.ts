import {getBody, getOutcome} from '../support/apiClient';
import {SATURDAY} from '../support/clock';
import {
  TWO_PITCHES,
  bookAtCounter,
  getCalendar,
  requestBlock,
  requestCounterBooking,
} from '../support/ownerActions';
import {buildRange, requestHold, signInUser} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';

const EVENING = buildRange('19:00', '20:00');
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
    ['end', {end: buildRange('19:00', '20:00', SATURDAY).end}],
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
