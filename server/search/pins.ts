import type {Bounds} from '../../domain/rules/geo';
import type {IndexedTurf} from '../turfIndex/indexedTurf';
import {findOffer, selectCandidateRows, type TurfFilter} from './filters';
import {listPointsInBounds, visitItemsInBatches} from './scans';

export interface Pin {
  entry: IndexedTurf;
  amount: number;
}

export async function listPins(
  filter: TurfFilter,
  bounds: Bounds,
): Promise<Pin[]> {
  const rows = selectCandidateRows(filter);
  const pins: Pin[] = [];
  await visitItemsInBatches(
    listPointsInBounds(filter.index, {rows, bounds}),
    ({item: entry}) => {
      const offer = findOffer(filter, entry);
      if (offer) {
        pins.push({entry, amount: offer.amount});
      }
    },
  );
  return pins;
}
