import fc from 'fast-check';
import {
  buildSlotGrid,
  quoteRun,
  type Reservation,
} from '../../domain/rules/availability';
import type {TurfSchedule} from '../../domain/rules/schedule';
import {
  listBookableDates,
  quoteSelection,
  releaseBookedRun,
  selectSlot,
  type Selection,
} from '../../domain/rules/selection';
import {HOUR_MS, parseIstDateTime, toIstClock} from '../../domain/rules/time';
import {DEFAULT_NOW, FRIDAY, SATURDAY} from '../support/clock';
import {
  FRIDAY_START,
  PROPERTY_OPTIONS,
  buildInterval,
  buildSchedule,
} from './schedule';

const SPORT = 'football';
const ONE_PITCH = buildSchedule();
const TWO_PITCHES = buildSchedule({
  pitches: [
    {id: 'a', name: 'A'},
    {id: 'b', name: 'B'},
  ],
  priceBands: [
    {
      sport: SPORT,
      weekdays: [5],
      from: '05:00',
      to: '02:00',
      pricePerHour: 80_000,
      pitchId: 'b',
    },
  ],
});

function buildReservation(
  from: string,
  to: string,
  pitchId = 'a',
): Reservation {
  return {...buildInterval(from, to), pitchId, status: 'booked'};
}

function buildGrid(turf: TurfSchedule, reservations: Reservation[] = []) {
  return buildSlotGrid(
    turf,
    {dayStart: FRIDAY_START, sport: SPORT},
    reservations,
    DEFAULT_NOW,
  );
}

function pressSlots(
  clocks: string[],
  slots = buildGrid(ONE_PITCH),
  preferredDurationMs?: number,
) {
  return clocks.reduce<Selection>(
    ({run}, clock) =>
      selectSlot(
        slots,
        run,
        slots.find(slot => toIstClock(slot.start) === clock)!,
        preferredDurationMs,
      ),
    {run: null},
  );
}

describe('selectSlot', () => {
  test.each([
    ['the first press selects one slot', ['19:00'], '19:00', '19:30'],
    ['the next slot extends the run', ['19:00', '19:30'], '19:00', '20:00'],
    ['the previous slot extends the run', ['19:00', '18:30'], '18:30', '19:30'],
    ['a later slot ends a range', ['19:00', '20:30'], '19:00', '21:00'],
    ['a range crosses midnight', ['23:30', '00:30'], '23:30', '01:00'],
    [
      'a distant earlier slot starts again',
      ['19:00', '17:00'],
      '17:00',
      '17:30',
    ],
    [
      'a distant slot replaces a finished range',
      ['19:00', '19:30', '22:00'],
      '22:00',
      '22:30',
    ],
    ['a range over 6 hours starts again', ['06:00', '19:00'], '19:00', '19:30'],
    [
      'the first slot is removed',
      ['19:00', '20:00', '19:00'],
      '19:30',
      '20:30',
    ],
    ['the last slot is removed', ['19:00', '20:00', '20:00'], '19:00', '20:00'],
    [
      'a middle slot becomes the last',
      ['19:00', '21:00', '19:30'],
      '19:00',
      '20:00',
    ],
  ])('%s', (_name, clocks, expectedFrom, expectedTo) => {
    expect(pressSlots(clocks)).toEqual({
      run: buildInterval(expectedFrom, expectedTo),
    });
  });

  test('a second press on the only slot clears the run', () => {
    expect(pressSlots(['19:00', '19:00'])).toEqual({run: null});
  });

  test('a range across a taken slot starts again', () => {
    const slots = buildGrid(ONE_PITCH, [buildReservation('19:30', '20:00')]);

    expect(pressSlots(['19:00', '20:00'], slots)).toEqual({
      run: buildInterval('20:00', '20:30'),
    });
  });

  test('a run of 6 hours is kept when the next slot is pressed', () => {
    expect(pressSlots(['06:00', '11:30', '12:00'])).toEqual({
      run: buildInterval('06:00', '12:00'),
      hint: 'too_long',
    });
  });

  test('an adjacent slot that is free only on another pitch starts again', () => {
    const slots = buildGrid(TWO_PITCHES, [
      buildReservation('19:00', '19:30', 'a'),
      buildReservation('19:30', '20:00', 'b'),
    ]);

    expect(pressSlots(['19:00', '19:30'], slots)).toEqual({
      run: buildInterval('19:30', '20:00'),
      hint: 'no_common_pitch',
    });
  });

  test('a run that has been taken since is replaced', () => {
    const takenRun = buildReservation('19:00', '20:00');
    const nextSlot = buildInterval('20:00', '20:30');

    expect(
      selectSlot(buildGrid(ONE_PITCH, [takenRun]), takenRun, nextSlot),
    ).toEqual({run: nextSlot});
  });

  test('a new run has the preferred duration only where that is free', () => {
    const slots = buildGrid(ONE_PITCH, [buildReservation('19:30', '20:00')]);

    expect(pressSlots(['18:00'], slots, HOUR_MS).run).toEqual(
      buildInterval('18:00', '19:00'),
    );
    expect(pressSlots(['19:00'], slots, HOUR_MS).run).toEqual(
      buildInterval('19:00', '19:30'),
    );
  });

  test('after any presses, a hold for the run is accepted at the quoted price', () => {
    const reservations = [
      buildReservation('09:00', '11:00', 'a'),
      buildReservation('10:00', '19:00', 'b'),
      buildReservation('19:00', '20:00', 'a'),
    ];
    const slots = buildGrid(TWO_PITCHES, reservations);
    const freeClocks = slots
      .filter(slot => slot.status === 'free')
      .map(slot => toIstClock(slot.start));

    fc.assert(
      fc.property(fc.array(fc.constantFrom(...freeClocks)), clocks => {
        const {run} = pressSlots(clocks, slots);
        fc.pre(run !== null);
        const [quote] = quoteSelection(TWO_PITCHES, SPORT, slots, run);

        expect(
          quoteRun(
            TWO_PITCHES,
            {...run, sport: SPORT},
            reservations,
            DEFAULT_NOW,
          ),
        ).toEqual({...quote, dayStart: FRIDAY_START});
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('quoteSelection', () => {
  test('rounds the total once instead of adding rounded slot prices', () => {
    const turf = buildSchedule({pricePerHourBySport: {football: 99_900}});

    expect(
      quoteSelection(
        turf,
        SPORT,
        buildGrid(turf),
        buildInterval('19:00', '20:00'),
      ),
    ).toEqual([{pitchId: 'a', amount: 99_900}]);
  });

  test('lists each free pitch, cheapest first', () => {
    expect(
      quoteSelection(
        TWO_PITCHES,
        SPORT,
        buildGrid(TWO_PITCHES),
        buildInterval('19:00', '20:00'),
      ),
    ).toEqual([
      {pitchId: 'b', amount: 80_000},
      {pitchId: 'a', amount: 120_000},
    ]);
  });

  test.each([
    ['is partly taken', '18:30', '19:30'],
    ['is not whole slots', '10:15', '11:15'],
    ['starts before opening', '04:00', '06:00'],
    ['is over 6 hours', '06:00', '12:30'],
  ])('has no quote for a run that %s', (_name, from, to) => {
    const slots = buildGrid(ONE_PITCH, [buildReservation('19:00', '20:00')]);

    expect(
      quoteSelection(ONE_PITCH, SPORT, slots, buildInterval(from, to)),
    ).toEqual([]);
  });
});

test('releaseBookedRun returns the grid without that booking', () => {
  const booking = buildReservation('19:00', '20:00', 'a');
  const otherBooking = buildReservation('19:00', '21:00', 'b');
  const slots = buildGrid(TWO_PITCHES, [booking, otherBooking]);

  expect(releaseBookedRun(TWO_PITCHES, SPORT, slots, booking)).toEqual(
    buildGrid(TWO_PITCHES, [otherBooking]),
  );
});

describe('listBookableDates', () => {
  test.each([
    ['01:29', FRIDAY],
    ['01:30', SATURDAY],
  ])('at %s on Saturday, starts with %s', (clock, expectedDate) => {
    expect(
      listBookableDates(ONE_PITCH, parseIstDateTime(SATURDAY, clock))[0],
    ).toBe(expectedDate);
  });

  test('omits closed days and ends 30 days ahead', () => {
    const turf = buildSchedule({
      openingHours: {0: {open: '06:00', close: '08:00'}},
    });

    expect(listBookableDates(turf, DEFAULT_NOW)).toEqual([
      '2027-01-10',
      '2027-01-17',
      '2027-01-24',
      '2027-01-31',
      '2027-02-07',
    ]);
  });
});
