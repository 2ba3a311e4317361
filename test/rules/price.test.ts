import fc from 'fast-check';
import {calculatePrice, listPricePeriods} from '../../domain/rules/price';
import {findSlotRun} from '../../domain/rules/slots';
import {MINUTE_MS, WEEKDAYS, toIstClock} from '../../domain/rules/time';
import {SATURDAY} from '../support/clock';
import {buildDailyHours} from '../support/serverActions';
import {
  PROPERTY_OPTIONS,
  buildInterval,
  buildSchedule,
  clockArbitrary,
} from './schedule';

function buildBand(
  from: string,
  to: string,
  pricePerHour: number,
  overrides = {},
) {
  return {
    sport: 'football',
    weekdays: [5],
    from,
    to,
    pricePerHour,
    ...overrides,
  };
}

function getPrice(overrides, interval) {
  const turf = buildSchedule(overrides);
  return calculatePrice(
    turf,
    'football',
    'a',
    findSlotRun(turf, interval)!.segments,
  );
}

test('90 minutes at ₹1,200 an hour cost ₹1,800', () => {
  expect(getPrice({}, buildInterval('19:00', '20:30'))).toBe(180_000);
});

test('a run that crosses into a band pays each price for its minutes', () => {
  const turf = {
    pricePerHourBySport: {football: 80_000},
    priceBands: [buildBand('18:00', '02:00', 140_000)],
  };
  expect(getPrice(turf, buildInterval('17:30', '19:00'))).toBe(180_000);
});

test('the total is rounded once, not per slot', () => {
  expect(
    getPrice(
      {pricePerHourBySport: {football: 99_900}},
      buildInterval('19:00', '20:30'),
    ),
  ).toBe(149_900);
});

test("a pitch's own band takes precedence over a general one", () => {
  const priceBands = [
    buildBand('18:00', '22:00', 140_000),
    buildBand('18:00', '22:00', 200_000, {pitchId: 'a'}),
  ];
  expect(getPrice({priceBands}, buildInterval('19:00', '20:00'))).toBe(200_000);
});

test.each([
  ['another pitch', {pitchId: 'b'}],
  ['another sport', {sport: 'cricket'}],
  ['another weekday', {weekdays: [1]}],
])('a band of %s is ignored', (_name, overrides) => {
  expect(
    getPrice(
      {priceBands: [buildBand('18:00', '22:00', 200_000, overrides)]},
      buildInterval('19:00', '20:00'),
    ),
  ).toBe(120_000);
});

describe("Friday's slot at 00:30 on Saturday", () => {
  const nightSlot = buildInterval('00:30', '01:30', SATURDAY);

  test('takes a Friday band that starts after midnight', () => {
    expect(
      getPrice({priceBands: [buildBand('00:00', '02:00', 50_000)]}, nightSlot),
    ).toBe(50_000);
  });

  test('does not take an all-day Saturday band', () => {
    expect(
      getPrice(
        {priceBands: [buildBand('00:00', '00:00', 200_000, {weekdays: [6]})]},
        nightSlot,
      ),
    ).toBe(120_000);
  });
});

test("at a 24-hour turf, a band that wraps covers the next day's early hours and not its own", () => {
  const turf = {
    openingHours: buildDailyHours('00:00', '00:00'),
    priceBands: [buildBand('22:00', '02:00', 200_000)],
  };
  expect(getPrice(turf, buildInterval('01:00', '02:00', SATURDAY))).toBe(
    200_000,
  );
  expect(getPrice(turf, buildInterval('01:00', '02:00'))).toBe(120_000);
});

test('with a daily band, the price equals a minute-by-minute sum', () => {
  const property = fc.property(
    clockArbitrary,
    clockArbitrary,
    fc.integer({min: 100, max: 500_000}),
    fc.nat(30),
    fc.integer({min: 1, max: 12}),
    (from, to, bandPrice, slotIndex, slotCount) => {
      const start =
        buildInterval('05:00', '06:00').start + slotIndex * 30 * MINUTE_MS;
      const end = start + slotCount * 30 * MINUTE_MS;
      let priceMinutes = 0;
      for (let instant = start; instant < end; instant += MINUTE_MS) {
        const clock = toIstClock(instant);
        const isInBand =
          from < to ? clock >= from && clock < to : clock >= from || clock < to;
        priceMinutes += isInBand ? bandPrice : 120_000;
      }
      expect(
        getPrice(
          {priceBands: [buildBand(from, to, bandPrice, {weekdays: WEEKDAYS})]},
          {start, end},
        ),
      ).toBe(Math.round(priceMinutes / 6000) * 100);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a day's price periods follow the pitch's own band over a general one", () => {
  const turf = buildSchedule({
    priceBands: [
      buildBand('18:00', '02:00', 140_000),
      buildBand('20:00', '21:00', 200_000, {pitchId: 'a'}),
    ],
  });

  expect(listPricePeriods(turf, 'football', 'a', 5)).toEqual([
    {start: 5 * 60, end: 18 * 60, pricePerHour: 120_000},
    {start: 18 * 60, end: 20 * 60, pricePerHour: 140_000},
    {start: 20 * 60, end: 21 * 60, pricePerHour: 200_000},
    {start: 21 * 60, end: 26 * 60, pricePerHour: 140_000},
  ]);
});
