// Each iterator copies a batch of candidates before it yields them, so the index may change while it is suspended.
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import type {AreaFilters} from '../../domain/api/search';
import {
  getCircleBounds,
  getDistanceKm,
  isInBounds,
  type Bounds,
} from '../../domain/rules/geo';
import type {SortedPointList} from '../turfs/sortedPointList';
import type {IndexedTurf, TurfIndex} from '../turfs/turfIndex';
import {isCandidate, type TurfFilter} from './filters';

const FIRST_RING_WIDTH_KM = 1.5;
const RING_GROWTH_FACTOR = 1.5;
const KEY_BATCH_SIZE = 32;
const VISITS_PER_TURN = 250;

export type Circle = Pick<AreaFilters, 'lat' | 'lng' | 'radiusKm'>;

export interface Candidate {
  entry: IndexedTurf;
  distanceKm: number;
}

export function listEntriesInBounds(
  index: TurfIndex,
  bounds: Bounds,
): IndexedTurf[] {
  return index.byLatitude.listKeyRange(bounds, bounds.south, bounds.north);
}

function filterCandidates(
  entries: IndexedTurf[],
  filter: TurfFilter,
  circle: Circle,
): Candidate[] {
  const candidates: Candidate[] = [];
  for (const entry of entries) {
    const distanceKm = isCandidate(filter, entry)
      ? getDistanceKm(circle, entry)
      : Infinity;
    if (distanceKm <= circle.radiusKm) {
      candidates.push({entry, distanceKm});
    }
  }
  return candidates;
}

export function listCandidates(
  index: TurfIndex,
  filter: TurfFilter,
  circle: Circle,
): Candidate[] {
  const bounds = getCircleBounds(circle, circle.radiusKm);
  return filterCandidates(listEntriesInBounds(index, bounds), filter, circle);
}

/** The candidates in `circle` beyond `fromKm`, nearest first, found in widening rings. */
export function* iterateByDistance(
  index: TurfIndex,
  filter: TurfFilter,
  circle: Circle,
  fromKm: number,
): Generator<Candidate> {
  let candidates: Candidate[] = [];
  let scannedBounds: Bounds | undefined;
  let widthKm = FIRST_RING_WIDTH_KM;
  let innerKm = fromKm;
  while (innerKm < circle.radiusKm) {
    const outerKm = Math.min(innerKm + widthKm, circle.radiusKm);
    const bounds = getCircleBounds(circle, outerKm);
    const newEntries = listEntriesInBounds(index, bounds).filter(
      ({lat, lng}) => !scannedBounds || !isInBounds(lat, lng, scannedBounds),
    );
    candidates = candidates.concat(
      filterCandidates(newEntries, filter, circle),
    );
    yield* candidates
      .filter(({distanceKm}) => distanceKm > innerKm && distanceKm <= outerKm)
      .sort((first, second) => first.distanceKm - second.distanceKm);
    scannedBounds = bounds;
    innerKm = outerKm;
    widthKm *= RING_GROWTH_FACTOR;
  }
}

/** The candidates in `circle` whose key in `list` is at least `minKey`, in key order. Keys must be integers. */
export function* iterateByKey(
  list: SortedPointList<IndexedTurf>,
  filter: TurfFilter,
  circle: Circle,
  minKey: number,
): Generator<Candidate> {
  const bounds = getCircleBounds(circle, circle.radiusKm);
  let batch = list.listBatchAfter(bounds, minKey - 1, KEY_BATCH_SIZE);
  while (batch.length > 0) {
    yield* filterCandidates(batch, filter, circle);
    batch = list.listBatchAfter(
      bounds,
      list.getKey(batch.at(-1)!),
      KEY_BATCH_SIZE,
    );
  }
}

/** Calls `visitItem` until it returns false. A long scan pauses, so that it does not delay other requests. */
export async function visitInSlices<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => boolean | void,
): Promise<void> {
  let visitCount = 0;
  for (const item of items) {
    if (visitItem(item) === false) {
      return;
    }
    if (++visitCount % VISITS_PER_TURN === 0) {
      await yieldToEventLoop();
    }
  }
}
