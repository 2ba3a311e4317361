import type {AreaFilters} from '../../domain/api/search';
import {getCircleBounds, getDistanceKm} from '../../domain/rules/geo';
import type {SortedPointList} from '../turfs/sortedPointList';
import type {IndexedTurf, TurfIndex} from '../turfs/turfIndex';
import {isCandidate, type TurfFilter} from './filters';

const MIN_RING_WIDTH_KM = 1;
const RING_GROWTH_FACTOR = 1.6;

export type Circle = Pick<AreaFilters, 'lat' | 'lng' | 'radiusKm'>;

export interface Candidate {
  entry: IndexedTurf;
  distanceKm: number;
}

/** Candidates from `innerKm` up to but excluding `outerKm` from the centre, nearest first. */
function listRing(
  index: TurfIndex,
  filter: TurfFilter,
  circle: Circle,
  innerKm: number,
  outerKm: number,
): Candidate[] {
  const bounds = getCircleBounds(circle, outerKm);
  const ring: Candidate[] = [];
  index.byLatitude.scanBounds(
    bounds,
    entry => {
      const distanceKm = getDistanceKm(circle, entry);
      if (
        distanceKm >= innerKm &&
        distanceKm < outerKm &&
        isCandidate(filter, entry)
      ) {
        ring.push({entry, distanceKm});
      }
      return true;
    },
    bounds.south,
    bounds.north,
  );
  return ring.sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Visits the candidates in `circle`, nearest first from `fromKm`, until `visitCandidate` returns false. */
export function scanByDistance(
  index: TurfIndex,
  filter: TurfFilter,
  circle: Circle,
  fromKm: number,
  visitCandidate: (candidate: Candidate) => boolean,
): void {
  let innerKm = fromKm;
  let widthKm = MIN_RING_WIDTH_KM;
  while (innerKm < circle.radiusKm) {
    const outerKm = Math.min(innerKm + widthKm, circle.radiusKm);
    if (
      !listRing(index, filter, circle, innerKm, outerKm).every(visitCandidate)
    ) {
      return;
    }
    innerKm = outerKm;
    widthKm *= RING_GROWTH_FACTOR;
  }
}

/** Visits the candidates in `circle`, in the key order of `list`, until `visitCandidate` returns false. */
export function scanByKey(
  list: SortedPointList<IndexedTurf>,
  filter: TurfFilter,
  circle: Circle,
  visitCandidate: (candidate: Candidate, key: number) => boolean,
): void {
  list.scanBounds(getCircleBounds(circle, circle.radiusKm), (entry, key) => {
    const distanceKm = getDistanceKm(circle, entry);
    const isIncluded =
      distanceKm < circle.radiusKm && isCandidate(filter, entry);
    return !isIncluded || visitCandidate({entry, distanceKm}, key);
  });
}
