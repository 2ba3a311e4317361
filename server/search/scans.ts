// Each iterator copies a batch of candidates before it yields them, so the index may change while it is suspended.
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import type {AreaFilters} from '../../domain/api/search';
import {
  getCircleBounds,
  getDistanceKm,
  type Bounds,
} from '../../domain/rules/geo';
import type {RowSet} from '../turfIndex/bitmapIndex';
import type {IndexedTurf} from '../turfIndex/indexedTurf';
import type {Point, SortedPointList} from '../turfIndex/sortedPointList';
import type {TurfIndex} from '../turfIndex/turfIndex';

const FIRST_RING_WIDTH_KM = 0.6;
const TARGET_RING_SIZE = 10;
const MAX_RING_GROWTH = 4;
const KEY_BATCH_SIZE = 32;
export const VISITS_PER_BATCH = 250;

export type Circle = Pick<AreaFilters, 'lat' | 'lng' | 'radiusKm'>;

/** A turf in the search area that may match the search. */
export interface Candidate {
  entry: IndexedTurf;
  distanceKm: number;
  /** The turf's key in the list that was scanned. */
  key: number;
}

function toCandidates(
  points: Point<IndexedTurf>[],
  circle: Circle,
): Candidate[] {
  return points
    .map(point => ({
      entry: point.item,
      key: point.key,
      distanceKm: getDistanceKm(circle, point),
    }))
    .filter(({distanceKm}) => distanceKm <= circle.radiusKm);
}

/** The turfs of `rows` in `circle` at `fromKm` or farther, nearest first, found ring by ring. */
export function* iterateCandidatesByDistance(
  index: TurfIndex,
  rows: RowSet,
  circle: Circle,
  fromKm = 0,
): Generator<Candidate> {
  let candidates: Candidate[] = [];
  let scannedBounds: Bounds | undefined;
  let widthKm = FIRST_RING_WIDTH_KM;
  let innerKm = fromKm;
  while (innerKm < circle.radiusKm) {
    const outerKm = Math.min(innerKm + widthKm, circle.radiusKm);
    const bounds = getCircleBounds(circle, outerKm);
    const newPoints = index.byLatitude.listPoints({
      rows,
      bounds,
      excludedBounds: scannedBounds,
    });
    candidates = candidates.concat(
      toCandidates(newPoints, circle).filter(
        ({distanceKm}) => distanceKm >= fromKm,
      ),
    );
    const ring = candidates.filter(({distanceKm}) => distanceKm <= outerKm);
    yield* ring.sort((first, second) => first.distanceKm - second.distanceKm);
    // Turfs in the corners of the bounds are kept for a later ring.
    candidates = candidates.filter(({distanceKm}) => distanceKm > outerKm);
    scannedBounds = bounds;
    innerKm = outerKm;
    if (ring.length < TARGET_RING_SIZE) {
      widthKm *= Math.min(
        MAX_RING_GROWTH,
        TARGET_RING_SIZE / (ring.length + 1),
      );
    }
  }
}

/** The turfs of `rows` in `circle` whose key in `list` is at least `minKey`, by key and then distance. Keys must be integers. */
export function* iterateCandidatesByKey(
  list: SortedPointList<IndexedTurf>,
  rows: RowSet,
  circle: Circle,
  minKey: number,
): Generator<Candidate> {
  const filter = {rows, bounds: getCircleBounds(circle, circle.radiusKm)};
  let batch = list.listBatchAfter(filter, minKey - 1, KEY_BATCH_SIZE);
  while (batch.length > 0) {
    yield* toCandidates(batch, circle).sort(
      (first, second) =>
        first.key - second.key || first.distanceKm - second.distanceKm,
    );
    batch = list.listBatchAfter(filter, batch.at(-1)!.key, KEY_BATCH_SIZE);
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
