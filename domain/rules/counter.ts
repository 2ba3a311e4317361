// Counter bookings, which an owner may place at any time: in the past or outside the opening hours.
import {calculatePrice} from './price';
import {listPitchesForSport, type TurfSchedule} from './schedule';
import {getGridDayStart, getGridInterval, type GridSegment} from './slots';
import {
  DAY_MS,
  WEEK_MS,
  parseDayStart,
  parseIstDateTime,
  type Interval,
} from './time';

export interface CounterPayment {
  amount: number;
  paidAmount: number;
  paidMethod: 'cash' | 'upi' | null;
}

/** Maps each invalid field to the sentence shown beside it. */
export function findCounterPaymentErrors({
  amount,
  paidAmount,
  paidMethod,
}: CounterPayment): Record<string, string> {
  const errors: Record<string, string> = {};
  if (paidAmount > amount) {
    errors.paidAmount = 'The amount paid cannot be more than the price';
  }
  if (paidAmount > 0 && paidMethod === null) {
    errors.paidMethod = 'Choose cash or UPI';
  }
  return errors;
}

/**
 * The part of `edited.paidAmount` that was not paid by `edited.paidMethod`, such as a UPI advance
 * before a balance in cash. A change of method without a new payment corrects the whole amount.
 */
export function calculateOtherMethodAmount(
  stored: CounterPayment & {otherMethodAmount: number},
  edited: CounterPayment,
): number {
  if (edited.paidMethod === stored.paidMethod) {
    return Math.min(stored.otherMethodAmount, edited.paidAmount);
  }
  return edited.paidAmount > stored.paidAmount
    ? stored.paidAmount - stored.otherMethodAmount
    : 0;
}

export function listPitchSports(turf: TurfSchedule, pitchId: string): string[] {
  return turf.sports.filter(sport =>
    listPitchesForSport(turf, sport).some(({id}) => id === pitchId),
  );
}

/** The instant of `clock` in the grid of `date`: on the next day while that night's hours run. */
export function getGridInstant(
  turf: TurfSchedule,
  date: string,
  clock: string,
): number {
  const instant = parseIstDateTime(date, clock);
  const isAfterMidnight =
    getGridDayStart(turf, instant + DAY_MS) === parseDayStart(date);
  return isAfterMidnight ? instant + DAY_MS : instant;
}

export function listWeeklyIntervals(
  {start, end}: Interval,
  weekCount: number,
): Interval[] {
  return Array.from({length: weekCount}, (_, weekIndex) => ({
    start: start + weekIndex * WEEK_MS,
    end: end + weekIndex * WEEK_MS,
  }));
}

function splitByGridDay(turf: TurfSchedule, interval: Interval): GridSegment[] {
  const segments: GridSegment[] = [];
  let start = interval.start;
  while (start < interval.end) {
    const dayStart = getGridDayStart(turf, start);
    const gridEnd = getGridInterval(turf, dayStart)?.end ?? dayStart;
    const end = Math.min(interval.end, Math.max(dayStart + DAY_MS, gridEnd));
    segments.push({start, end, dayStart});
    start = end;
  }
  return segments;
}

/** The turf's price for `interval`, whether or not it consists of whole slots. */
export function calculateListedPrice(
  turf: TurfSchedule,
  sport: string,
  pitchId: string,
  interval: Interval,
): number {
  return calculatePrice(turf, sport, pitchId, splitByGridDay(turf, interval));
}
