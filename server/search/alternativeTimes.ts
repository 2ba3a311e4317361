import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {getCircleBounds} from '../../domain/rules/geo';
import {DAY_MS, MINUTE_MS} from '../../domain/rules/time';
import type {RowSet} from '../turfIndex/bitmapIndex';
import {findOffer, selectCandidateRows, type TurfFilter} from './filters';
import {
  iterateCandidatesByDistance,
  visitItemsInBatches,
  type Circle,
} from './scans';

const ALTERNATIVE_COUNT = 4;
const MAX_OFFSET_MS = 2 * DAY_MS;

/** The turfs around `circle` that may match `filter` at some time. */
function selectAreaRows(filter: TurfFilter, circle: Circle): RowSet {
  const rows = selectCandidateRows({
    ...filter,
    dayStart: undefined,
    start: undefined,
  });
  const bounds = getCircleBounds(circle, circle.radiusKm);
  return filter.index.byLatitude.selectRows({rows, bounds});
}

async function hasMatch(
  filter: TurfFilter,
  circle: Circle,
  areaRows: RowSet,
): Promise<boolean> {
  const rows = selectCandidateRows(filter).intersection(areaRows);
  if (rows.isEmpty()) {
    return false;
  }
  let isMatchFound = false;
  await visitItemsInBatches(
    iterateCandidatesByDistance(filter.index, rows, circle),
    ({entry}) => {
      isMatchFound = findOffer(filter, entry) !== undefined;
      return !isMatchFound;
    },
  );
  if (!isMatchFound) {
    // Hundreds of such scans can follow each other, each too short to pause by itself.
    await yieldToEventLoop();
  }
  return isMatchFound;
}

/** Other start times at which the search has a match, nearest first and the earlier one on a tie. */
export async function listAlternativeStarts(
  filter: TurfFilter,
  circle: Circle,
  requestedStart: number,
): Promise<number[]> {
  const areaRows = selectAreaRows(filter, circle);
  const starts: number[] = [];
  for (
    let offsetMs = MINUTE_MS;
    offsetMs <= MAX_OFFSET_MS && starts.length < ALTERNATIVE_COUNT;
    offsetMs += MINUTE_MS
  ) {
    for (const start of [
      requestedStart - offsetMs,
      requestedStart + offsetMs,
    ]) {
      if (
        filter.index.attributes.hasSlotBoundary(areaRows, start) &&
        (await hasMatch({...filter, start}, circle, areaRows))
      ) {
        starts.push(start);
      }
    }
  }
  return starts.slice(0, ALTERNATIVE_COUNT);
}
