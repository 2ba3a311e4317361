import type {Page} from '../../domain/api/fields';
import type {SearchQuery} from '../../domain/api/search';
import {PAISE_PER_RUPEE} from '../../domain/rules/price';
import {HOUR_MS} from '../../domain/rules/time';
import {buildPage, parseCursor} from '../http/paging';
import type {TurfIndex} from '../turfs/turfIndex';
import {findOffer, type TurfFilter} from './filters';
import type {FreeRun} from './freeRuns';
import {scanByDistance, scanByKey, type Candidate} from './scans';

const METRES_PER_KM = 1000;

/** Unique per turf, and also the page cursor. `rank` is the value that `sort` names. */
type SortKey = [rank: number, distanceMetres: number, rowNumber: number];

export interface SearchResult extends Candidate {
  run?: FreeRun;
  sortKey: SortKey;
}

function compareKeys(first: SortKey, second: SortKey): number {
  return first[0] - second[0] || first[1] - second[1] || first[2] - second[2];
}

function getDistanceMetres({distanceKm}: Candidate): number {
  return Math.floor(distanceKm * METRES_PER_KM);
}

/** Visits candidates in ascending order of `minRank`, a lower bound of their rank. */
function scanInSortOrder(
  index: TurfIndex,
  filter: TurfFilter,
  query: SearchQuery,
  [cursorRank]: SortKey,
  visitCandidate: (candidate: Candidate, minRank: number) => boolean,
): void {
  if (query.sort === 'distance') {
    scanByDistance(
      index,
      filter,
      query,
      cursorRank / METRES_PER_KM,
      candidate => visitCandidate(candidate, getDistanceMetres(candidate)),
    );
  } else if (query.sort === 'rating') {
    scanByKey(
      index.byRatingRank,
      filter,
      query,
      (candidate, rank) => rank < cursorRank || visitCandidate(candidate, rank),
    );
  } else {
    const hourCount =
      filter.dayStart === undefined ? 1 : filter.durationMs / HOUR_MS;
    // One rupee lower, because an amount is rounded.
    scanByKey(
      index.byLowestHourlyPrice,
      filter,
      query,
      (candidate, hourlyPrice) =>
        visitCandidate(candidate, hourlyPrice * hourCount - PAISE_PER_RUPEE),
    );
  }
}

/** Checks availability in sort order, and stops once no later turf can enter the page. */
export function searchTurfs(
  index: TurfIndex,
  filter: TurfFilter,
  query: SearchQuery,
): Page<SearchResult> {
  const cursorKey = parseCursor<SortKey>(query.cursor, [0, 0, 0]);
  const isSortedByPrice = query.sort === 'price';
  const results: SearchResult[] = [];

  scanInSortOrder(index, filter, query, cursorKey, (candidate, minRank) => {
    const maxRank = results[query.limit]?.sortKey[0] ?? Infinity;
    if (minRank > maxRank) {
      return false;
    }
    const {entry, distanceKm} = candidate;
    const offer = findOffer(filter, entry);
    if (!offer) {
      return true;
    }
    const sortKey: SortKey = [
      isSortedByPrice ? offer.amount : minRank,
      getDistanceMetres(candidate),
      entry.rowNumber,
    ];
    if (compareKeys(sortKey, cursorKey) > 0) {
      const previousIndex = results.findLastIndex(
        result => compareKeys(result.sortKey, sortKey) < 0,
      );
      results.splice(previousIndex + 1, 0, {
        entry,
        distanceKm,
        run: offer.run,
        sortKey,
      });
    }
    return true;
  });
  return buildPage(results, query.limit, result => result.sortKey);
}
