import type {OpeningHours, TurfSchedule} from './schedule';
import {
  DAY_MS,
  MINUTE_MS,
  getDayStart,
  getWeekday,
  parseClockRange,
  type Interval,
  type Weekday,
} from './time';

type SlotSettings = Pick<TurfSchedule, 'openingHours' | 'slotMinutes'>;

/** The part of a run that lies in one day's grid. */
export interface GridSegment extends Interval {
  dayStart: number;
}

/** Contiguous whole slots. `dayStart` identifies the grid that contains the first slot. */
interface SlotRun extends Interval {
  dayStart: number;
  segments: GridSegment[];
}

/** Opening hours in minutes after the midnight of `weekday`, or null when closed. */
export function getOpenMinutes(
  openingHours: OpeningHours,
  weekday: Weekday,
): Interval | null {
  const hours = openingHours[weekday];
  return hours ? parseClockRange(hours.open, hours.close) : null;
}

/** From the opening time to the end of the last whole slot, or null when closed. */
export function getGridInterval(
  turf: SlotSettings,
  dayStart: number,
): Interval | null {
  const open = getOpenMinutes(turf.openingHours, getWeekday(dayStart));
  if (!open) {
    return null;
  }
  const remainder = (open.end - open.start) % turf.slotMinutes;
  return {
    start: dayStart + open.start * MINUTE_MS,
    end: dayStart + (open.end - remainder) * MINUTE_MS,
  };
}

export function listSlotIntervals(
  turf: SlotSettings,
  dayStart: number,
): Interval[] {
  const grid = getGridInterval(turf, dayStart);
  if (!grid) {
    return [];
  }
  const slotMs = turf.slotMinutes * MINUTE_MS;
  const slots: Interval[] = [];
  for (let start = grid.start; start < grid.end; start += slotMs) {
    slots.push({start, end: start + slotMs});
  }
  return slots;
}

/** The day that `instant` counts towards: the previous one while its night hours still run. */
export function getGridDayStart(turf: SlotSettings, instant: number): number {
  const dayStart = getDayStart(instant);
  const previousGrid = getGridInterval(turf, dayStart - DAY_MS);
  return previousGrid && instant < previousGrid.end
    ? dayStart - DAY_MS
    : dayStart;
}

/** Returns null unless `interval` consists of contiguous whole slots. */
export function findSlotRun(
  turf: SlotSettings,
  interval: Interval,
): SlotRun | null {
  const slotMs = turf.slotMinutes * MINUTE_MS;
  const segments: GridSegment[] = [];
  let start = interval.start;
  while (start < interval.end) {
    const dayStart = getGridDayStart(turf, start);
    const grid = getGridInterval(turf, dayStart);
    if (!grid || start < grid.start || start >= grid.end) {
      return null;
    }
    const end = Math.min(interval.end, grid.end);
    if ((start - grid.start) % slotMs !== 0 || (end - start) % slotMs !== 0) {
      return null;
    }
    segments.push({start, end, dayStart});
    start = end;
  }
  const firstSegment = segments[0];
  return firstSegment
    ? {
        start: interval.start,
        end: interval.end,
        dayStart: firstSegment.dayStart,
        segments,
      }
    : null;
}
