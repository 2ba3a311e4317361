import {getBookableWindow} from '../../domain/rules/availability';
import {HOUR_MS} from '../../domain/rules/time';
import {
  findRunAt,
  iterateSlotStarts,
  type FreeRun,
  type RunSearch,
} from './freeRuns';

const NEAREST_RUN_COUNT = 6;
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
  const latestStart = getBookableWindow(search.now).end;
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
