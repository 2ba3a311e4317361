import fc from 'fast-check';
import {findSlotRun, listSlotIntervals} from '../../domain/rules/slots';
import {DAY_MS, MINUTE_MS, toIso} from '../../domain/rules/time';
import {SATURDAY} from '../support/clock';
import {buildDailyHours} from '../support/serverActions';
import {
  FRIDAY_START,
  PROPERTY_OPTIONS,
  buildInterval,
  buildSchedule,
  clockArbitrary,
} from './schedule';

test('05:00 to 02:00 has 42 half-hour slots', () => {
  expect(listSlotIntervals(buildSchedule(), FRIDAY_START)).toHaveLength(42);
});

test('hourly slots are aligned to the IST opening time, not to UTC hours', () => {
  const [firstSlot] = listSlotIntervals(
    buildSchedule({slotMinutes: 60}),
    FRIDAY_START,
  );
  expect(toIso(firstSlot.start)).toBe('2027-01-14T23:30:00.000Z');
});

test('a partial slot before closing is omitted', () => {
  const turf = buildSchedule({
    slotMinutes: 60,
    openingHours: buildDailyHours('06:00', '07:30'),
  });
  expect(listSlotIntervals(turf, FRIDAY_START)).toEqual([
    buildInterval('06:00', '07:00'),
  ]);
});

test('a weekday without hours has no slots', () => {
  expect(
    listSlotIntervals(buildSchedule({openingHours: {}}), FRIDAY_START),
  ).toEqual([]);
});

test('a run after midnight belongs to the day that opened', () => {
  expect(
    findSlotRun(buildSchedule(), buildInterval('00:30', '01:30', SATURDAY))
      ?.dayStart,
  ).toBe(FRIDAY_START);
});

test('a run can span two days whose hours meet', () => {
  const turf = buildSchedule({openingHours: buildDailyHours('06:00', '06:00')});
  const run = findSlotRun(turf, buildInterval('05:00', '07:00', SATURDAY));
  expect(run?.segments.map(segment => segment.dayStart)).toEqual([
    FRIDAY_START,
    FRIDAY_START + DAY_MS,
  ]);
});

test('an interval is a run exactly when whole slots cover it', () => {
  const property = fc.property(
    clockArbitrary,
    clockArbitrary,
    fc.constantFrom(30, 60),
    fc.nat(96),
    fc.integer({min: 1, max: 12}),
    (open, close, slotMinutes, startQuarter, halfHourCount) => {
      const turf = buildSchedule({
        slotMinutes,
        openingHours: buildDailyHours(open, close),
      });
      const start = FRIDAY_START + startQuarter * 15 * MINUTE_MS;
      const end = start + halfHourCount * 30 * MINUTE_MS;
      const containedSlots = [-1, 0, 1]
        .flatMap(dayOffset =>
          listSlotIntervals(turf, FRIDAY_START + dayOffset * DAY_MS),
        )
        .filter(slot => slot.start >= start && slot.end <= end);
      const isCovered =
        containedSlots.length * slotMinutes === halfHourCount * 30;
      expect(findSlotRun(turf, {start, end}) !== null).toBe(isCovered);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
