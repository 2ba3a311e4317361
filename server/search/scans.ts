// Each iterator copies a batch of candidates before it yields them, so the index may change while it is suspended.
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import type {AreaFilters} from '../../domain/api/search';
import {
  getCircleBounds,
  getDistanceKm,
  type Bounds,
} from '../../domain/rules/geo';
import type {Point, SortedPointList} from '../turfs/sortedPointList';
import type {IndexedTurf, TurfIndex} from '../turfs/turfIndex';
import {matchesFilter, type TurfFilter} from './filters';

const FIRST_RING_WIDTH_KM = 0.6;
const SPARSE_RING_SIZE = 10;
const KEY_BATCH_SIZE = 32;
const VISITS_PER_BATCH = 250;

export type Circle = Pick<AreaFilters, 'lat' | 'lng' | 'radiusKm'>;

/** A turf in the search area that passes every filter except availability. */
export interface Candidate {
  entry: IndexedTurf;
  distanceKm: number;
}

export function listPointsInBounds(
  index: TurfIndex,
  bounds: Bounds,
  excludedBounds?: Bounds,
): Point<IndexedTurf>[] {
  return index.byLatitude.listKeyRange(
    bounds,
    bounds.south,
    bounds.north,
    excludedBounds,
  );
}

function toCandidates(
  points: Point<IndexedTurf>[],
  filter: TurfFilter,
  circle: Circle,
): Candidate[] {
  return points
    .filter(point => matchesFilter(filter, point.item))
    .map(point => ({
      entry: point.item,
      distanceKm: getDistanceKm(circle, point),
    }))
    .filter(({distanceKm}) => distanceKm <= circle.radiusKm);
}

export function listCandidates(
  index: TurfIndex,
  filter: TurfFilter,
  circle: Circle,
): Candidate[] {
  const bounds = getCircleBounds(circle, circle.radiusKm);
  return toCandidates(listPointsInBounds(index, bounds), filter, circle);
}

/** The turfs in `circle` beyond `fromKm`, nearest first, found ring by ring. */
export function* iterateCandidatesByDistance(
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
    const newPoints = listPointsInBounds(index, bounds, scannedBounds);
    // Turfs in the corners of the bounds are kept for a later ring.
    candidates = candidates
      .concat(toCandidates(newPoints, filter, circle))
      .filter(({distanceKm}) => distanceKm > innerKm);
    const ring = candidates.filter(({distanceKm}) => distanceKm <= outerKm);
    yield* ring.sort((first, second) => first.distanceKm - second.distanceKm);
    scannedBounds = bounds;
    innerKm = outerKm;
    if (ring.length < SPARSE_RING_SIZE) {
      widthKm *= 2;
    }
  }
}

/** The turfs in `circle` whose key in `list` is at least `minKey`, in key order. Keys must be integers. */
export function* iterateCandidatesByKey(
  list: SortedPointList<IndexedTurf>,
  filter: TurfFilter,
  circle: Circle,
  minKey: number,
): Generator<Candidate> {
  const bounds = getCircleBounds(circle, circle.radiusKm);
  let batch = list.listBatchAfter(bounds, minKey - 1, KEY_BATCH_SIZE);
  while (batch.length > 0) {
    yield* toCandidates(batch, filter, circle);
    batch = list.listBatchAfter(
      bounds,
      list.getKey(batch.at(-1)!.item),
      KEY_BATCH_SIZE,
    );
  }
}

/** Calls `visitItem` until it returns false. A long scan pauses, so that it does not delay other requests. */
export async function visitItemsInBatches<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => boolean | void,
): Promise<void> {
  let visitCount = 0;
  for (const item of items) {
    if (visitItem(item) === false) {
      return;
    }
    if (++visitCount % VISITS_PER_BATCH === 0) {
      await yieldToEventLoop();
    }
  }
}
