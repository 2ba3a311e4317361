// Interval arithmetic for the owner's calendar.
import type {TurfSchedule} from './schedule';
import {getGridInterval} from './slots';
import {DAY_MS, HOUR_MS, MINUTE_MS, isOverlapping, type Interval} from './time';

/** A day without opening hours has rows from this hour to midnight, for counter bookings. */
const CLOSED_DAY_START_HOUR = 5;

export interface CalendarRow extends Interval {
  isOpen: boolean;
}

/** The shortest interval that contains all of `intervals`, or null when there are none. */
export function getSpan(intervals: Interval[]): Interval | null {
  if (intervals.length === 0) {
    return null;
  }
  return {
    start: Math.min(...intervals.map(({start}) => start)),
    end: Math.max(...intervals.map(({end}) => end)),
  };
}

/** The parts of `interval` that none of `reservedIntervals`, which must be in start order, overlaps. */
export function listGaps(
  interval: Interval,
  reservedIntervals: Interval[],
): Interval[] {
  const gaps: Interval[] = [];
  let start = interval.start;
  for (const reserved of reservedIntervals) {
    gaps.push({start, end: Math.min(reserved.start, interval.end)});
    start = Math.max(start, reserved.end);
  }
  gaps.push({start, end: interval.end});
  return gaps.filter(gap => gap.start < gap.end);
}

/** The day's slots, extended in either direction with closed rows until they cover `entries`. */
export function buildCalendarRows(
  turf: TurfSchedule,
  dayStart: number,
  entries: Interval[],
): CalendarRow[] {
  const grid = getGridInterval(turf, dayStart);
  const hours = grid ?? {
    start: dayStart + CLOSED_DAY_START_HOUR * HOUR_MS,
    end: dayStart + DAY_MS,
  };
  const span = getSpan([hours, ...entries]) ?? hours;
  const slotMs = turf.slotMinutes * MINUTE_MS;
  const origin = grid?.start ?? dayStart;
  const firstStart =
    origin + Math.floor((span.start - origin) / slotMs) * slotMs;
  const rows: CalendarRow[] = [];
  for (let start = firstStart; start < span.end; start += slotMs) {
    const row = {start, end: start + slotMs};
    rows.push({isOpen: grid !== null && isOverlapping(row, grid), ...row});
  }
  return rows;
}
