// IST arithmetic. An instant is epoch milliseconds, a date is `YYYY-MM-DD`, a clock time is
// `HH:mm`, and a `dayStart` is the instant of an IST midnight. IST has no daylight saving time.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;
export const DAY_MINUTES = 1440;
export const IST_OFFSET_MS = 330 * MINUTE_MS;
const EPOCH_WEEKDAY = 4;
const ZERO_CHARACTER_CODE = 48;

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Half-open: `start` is included and `end` is not. */
export interface Interval {
  start: number;
  end: number;
}

export function getDurationMinutes({start, end}: Interval): number {
  return (end - start) / MINUTE_MS;
}

export function isSameInterval(first: Interval, second: Interval): boolean {
  return first.start === second.start && first.end === second.end;
}

export function isOverlapping(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

const MAX_MEMOISED_MINUTES = 20_000;
const isoByEpochMinute = new Map<number, string>();

/** Memoises whole minutes, because `toISOString` is slow and slot boundaries repeat. */
export function toIso(instant: number): string {
  const epochMinute = instant / MINUTE_MS;
  const memoisedIso = isoByEpochMinute.get(epochMinute);
  if (memoisedIso) {
    return memoisedIso;
  }
  const iso = new Date(instant).toISOString();
  if (isoByEpochMinute.size === MAX_MEMOISED_MINUTES) {
    isoByEpochMinute.clear();
  }
  if (Number.isInteger(epochMinute)) {
    isoByEpochMinute.set(epochMinute, iso);
  }
  return iso;
}

export function parseInterval(range: {start: string; end: string}): Interval {
  return {start: Date.parse(range.start), end: Date.parse(range.end)};
}

export function toIsoRange({start, end}: Interval): {
  start: string;
  end: string;
} {
  return {start: toIso(start), end: toIso(end)};
}

export function toIstDate(instant: number): string {
  return toIso(instant + IST_OFFSET_MS).slice(0, 10);
}

export function toIstClock(instant: number): string {
  return toIso(instant + IST_OFFSET_MS).slice(11, 16);
}

export function getDayStart(instant: number): number {
  return (
    Math.floor((instant + IST_OFFSET_MS) / DAY_MS) * DAY_MS - IST_OFFSET_MS
  );
}

export function parseDayStart(date: string): number {
  return Date.parse(date) - IST_OFFSET_MS;
}

/** Reads character codes instead of slicing, because pricing a grid calls it thousands of times. */
function parseTwoDigits(text: string, index: number): number {
  const tens = text.charCodeAt(index) - ZERO_CHARACTER_CODE;
  return tens * 10 + text.charCodeAt(index + 1) - ZERO_CHARACTER_CODE;
}

export function parseClockMinutes(clock: string): number {
  return parseTwoDigits(clock, 0) * 60 + parseTwoDigits(clock, 3);
}

export function parseIstDateTime(date: string, clock: string): number {
  return parseDayStart(date) + parseClockMinutes(clock) * MINUTE_MS;
}

/** Minutes after midnight. A `to` at or before `from` is on the next day. */
export function parseClockRange(from: string, to: string): Interval {
  const start = parseClockMinutes(from);
  const end = parseClockMinutes(to);
  return {start, end: end > start ? end : end + DAY_MINUTES};
}

export function shiftWeekday(weekday: number, dayCount: number): Weekday {
  return ((((weekday + dayCount) % 7) + 7) % 7) as Weekday;
}

export function getWeekday(instant: number): Weekday {
  return shiftWeekday(
    EPOCH_WEEKDAY,
    Math.floor((instant + IST_OFFSET_MS) / DAY_MS),
  );
}

export function addDays(date: string, dayCount: number): string {
  return toIstDate(parseDayStart(date) + dayCount * DAY_MS);
}

export function toIsoOrNull(instant: number | null): string | null {
  return instant === null ? null : toIso(instant);
}
