import {quoteRun} from '../../domain/rules/availability';
import {getGridDayStart, getGridInterval} from '../../domain/rules/slots';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  getDayStart,
  type Interval,
} from '../../domain/rules/time';
import {listEntryReservations} from '../turfIndex/availabilityIndex';
import type {IndexedTurf} from '../turfIndex/indexedTurf';
import type {TurfIndex} from '../turfIndex/turfIndex';

/** Before work, after work and late evening. The last two are on the next day. */
const POPULAR_START_HOURS = [6, 18, 20, 24 + 6, 24 + 18];
const SUGGESTION_HORIZON_MS = 7 * DAY_MS;

/** A search of one turf for runs of `durationMs` in any of `sports`. */
export interface RunSearch {
  index: TurfIndex;
  now: number;
  entry: IndexedTurf;
  sports: string[];
  pitchId?: string;
  durationMs: number;
}

export interface FreeRun extends Interval {
  sport: string;
  dayStart: number;
  amount: number;
}

/** The run at `start` in the cheapest sport that can be held. */
export function findRunAt(
  {index, entry, sports, pitchId, durationMs, now}: RunSearch,
  start: number,
): FreeRun | undefined {
  const end = start + durationMs;
  const reservations = listEntryReservations(index, entry, {start, end}, now);
  let cheapest: FreeRun | undefined;
  for (const sport of sports) {
    const quote = quoteRun(
      entry.turf,
      {sport, pitchId, start, end},
      reservations,
      now,
    );
    if (
      typeof quote !== 'string' &&
      (!cheapest || quote.amount < cheapest.amount)
    ) {
      cheapest = {
        sport,
        start,
        end,
        dayStart: quote.dayStart,
        amount: quote.amount,
      };
    }
  }
  return cheapest;
}

/** The start of each slot in `window` that has not started, in order. */
export function* iterateSlotStarts(
  {entry: {turf}, now}: RunSearch,
  window: Interval,
): Generator<number> {
  const from = Math.max(window.start, now + 1);
  const slotMs = turf.slotMinutes * MINUTE_MS;
  for (
    let dayStart = getGridDayStart(turf, from);
    dayStart < window.end;
    dayStart += DAY_MS
  ) {
    const grid = getGridInterval(turf, dayStart);
    if (!grid) {
      continue;
    }
    const skippedSlotCount = Math.max(
      0,
      Math.ceil((from - grid.start) / slotMs),
    );
    const end = Math.min(grid.end, window.end);
    for (
      let start = grid.start + skippedSlotCount * slotMs;
      start < end;
      start += slotMs
    ) {
      yield start;
    }
  }
}

/** The earliest free run that starts in `window`. */
export function findFirstRun(
  search: RunSearch,
  window: Interval,
): FreeRun | undefined {
  for (const start of iterateSlotStarts(search, window)) {
    const run = findRunAt(search, start);
    if (run) {
      return run;
    }
  }
  return undefined;
}

function getNextPopularStart(instant: number): number {
  const dayStart = getDayStart(instant);
  const starts = POPULAR_START_HOURS.map(hour => dayStart + hour * HOUR_MS);
  return Math.min(...starts.filter(start => start > instant));
}

/** The first free run from `from`, then the first free run from each later popular hour. */
export function listSuggestedRuns(
  search: RunSearch,
  from: number,
  runCount: number,
): FreeRun[] {
  const runs: FreeRun[] = [];
  let start = from;
  while (runs.length < runCount) {
    const run = findFirstRun(search, {
      start,
      end: from + SUGGESTION_HORIZON_MS,
    });
    if (!run) {
      break;
    }
    runs.push(run);
    start = getNextPopularStart(run.end);
  }
  return runs;
}
