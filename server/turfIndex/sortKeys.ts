import {getBasePrice} from '../../domain/rules/price';
import type {ListedTurf} from './indexedTurf';

const MAX_RATING_HUNDREDTHS = 500;
const MAX_RATING_COUNT = 1e9;

/** A non-negative integer that is lower for a higher average, and then for more ratings. */
export function getRatingRank({ratingAvg, ratingCount}: ListedTurf): number {
  return (
    (MAX_RATING_HUNDREDTHS + 1 - Math.round(ratingAvg * 100)) *
      MAX_RATING_COUNT -
    ratingCount
  );
}

/** The lowest price of `sport` at any time. Without `sport`, the lowest among the turf's sports. */
export function getLowestHourlyPrice(turf: ListedTurf, sport?: string): number {
  let lowestPrice = getBasePrice(turf, sport);
  for (const band of turf.priceBands) {
    if (!sport || band.sport === sport) {
      lowestPrice = Math.min(lowestPrice, band.pricePerHour);
    }
  }
  return lowestPrice;
}
