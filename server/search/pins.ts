import type {TurfPin} from '../../domain/api/search';
import type {Bounds} from '../../domain/rules/geo';
import type {TurfIndex} from '../turfs/turfIndex';
import {findOffer, matchesFilter, type TurfFilter} from './filters';
import {listPointsInBounds, visitItemsInBatches} from './scans';

export async function listPins(
  index: TurfIndex,
  filter: TurfFilter,
  bounds: Bounds,
): Promise<TurfPin[]> {
  const pins: TurfPin[] = [];
  await visitItemsInBatches(
    listPointsInBounds(index, bounds),
    ({item: entry}) => {
      const offer = matchesFilter(filter, entry) && findOffer(filter, entry);
      if (offer) {
        const {id, name, lat, lng} = entry.turf;
        pins.push({id, name, lat, lng, amount: offer.amount});
      }
    },
  );
  return pins;
}
