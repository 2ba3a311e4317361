import {getLastBookableDayStart} from '../../domain/rules/availability';
import {DAY_MS, HOUR_MS} from '../../domain/rules/time';
import type {TurfIndex} from '../turfs/turfIndex';
import {createRunSearch, type TurfFilter} from './filters';
import {
  findRunAt,
  iterateSlotStarts,
  type FreeRun,
  type RunSearch,
} from './freeRuns';
import {listCandidates, visitItemsInBatches, type Circle} from './scans';

const NEAREST_RUN_COUNT = 6;
const ALTERNATIVE_COUNT = 4;
const MAX_ALTERNATIVE_OFFSET_MS = 2 * DAY_MS;
const FIRST_NEAREST_SPAN_MS = 3 * HOUR_MS;
const SPAN_GROWTH_FACTOR = 4;

/** The slot starts less than `maxOffsetMs` from `targetStart`, nearest first and the earlier one on a tie. */
function* iterateNearestStarts(
  search: RunSearch,
  targetStart: number,
  maxOffsetMs: number,
): Generator<number> {
  const getOffset = (start: number): number => Math.abs(start - targetStart);
  let innerMs = 0;
  while (innerMs < maxOffsetMs) {
    const spanMs = Math.max(
      FIRST_NEAREST_SPAN_MS,
      SPAN_GROWTH_FACTOR * innerMs,
    );
    const outerMs = Math.min(maxOffsetMs, spanMs);
    const window = {
      start: targetStart - outerMs + 1,
      end: targetStart + outerMs,
    };
    yield* [...iterateSlotStarts(search, window)]
      .filter(start => getOffset(start) >= innerMs)
      .sort((first, second) => getOffset(first) - getOffset(second));
    innerMs = outerMs;
  }
}

/** Free runs at one turf, nearest first to `requestedStart`. */
export function listNearestRuns(
  search: RunSearch,
  requestedStart: number,
): FreeRun[] {
  // The last day's grid can run into the day after it.
  const latestStart = getLastBookableDayStart(search.now) + 2 * DAY_MS;
  const targetStart = Math.min(
    Math.max(requestedStart, search.now),
    latestStart,
  );
  const runs: FreeRun[] = [];
  for (const start of iterateNearestStarts(
    search,
    targetStart,
    latestStart - search.now,
  )) {
    const run = findRunAt(search, start);
    if (run) {
      runs.push(run);
    }
    if (runs.length === NEAREST_RUN_COUNT) {
      break;
    }
  }
  return runs;
}

/** Other start times at which some turf in `circle` is free, nearest first to `requestedStart`. */
export async function listAlternativeStarts(
  index: TurfIndex,
  filter: TurfFilter,
  circle: Circle,
  requestedStart: number,
): Promise<number[]> {
  const starts: number[] = [];
  const getOffset = (start: number): number => Math.abs(start - requestedStart);
  let maxOffsetMs = MAX_ALTERNATIVE_OFFSET_MS;

  await visitItemsInBatches(
    listCandidates(index, filter, circle),
    ({entry}) => {
      const search = createRunSearch(filter, entry);
      const window = {
        start: requestedStart - maxOffsetMs,
        end: requestedStart + maxOffsetMs,
      };
      for (const start of iterateSlotStarts(search, window)) {
        if (
          getOffset(start) <= maxOffsetMs &&
          start !== requestedStart &&
          !starts.includes(start) &&
          findRunAt(search, start)
        ) {
          starts.push(start);
          starts.sort(
            (first, second) =>
              getOffset(first) - getOffset(second) || first - second,
          );
          const lastStart = starts[ALTERNATIVE_COUNT - 1];
          maxOffsetMs =
            lastStart === undefined ? maxOffsetMs : getOffset(lastStart);
        }
      }
    },
  );
  return starts.slice(0, ALTERNATIVE_COUNT);
}
