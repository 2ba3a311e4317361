import type {Page} from '../../domain/api/fields';
import type {SearchQuery} from '../../domain/api/search';
import {PAISE_PER_RUPEE} from '../../domain/rules/price';
import {HOUR_MS} from '../../domain/rules/time';
import {buildPage, parseCursor} from '../http/paging';
import type {TurfIndex} from '../turfs/turfIndex';
import {findOffer, type TurfFilter} from './filters';
import type {FreeRun} from './freeRuns';
import {
  iterateCandidatesByDistance,
  iterateCandidatesByKey,
  visitItemsInBatches,
  type Candidate,
} from './scans';

const METRES_PER_KM = 1000;

/** Unique per turf, and also the page cursor. `rank` is the value that `sort` names. */
type SortKey = [rank: number, distanceMetres: number, rowNumber: number];

export interface SearchResult extends Candidate {
  run?: FreeRun;
  sortKey: SortKey;
}

interface Scan {
  /** In ascending order of `getMinRank`. */
  candidates: Iterable<Candidate>;
  /** The candidate's rank, or a lower bound of it when sorting by price. */
  getMinRank(candidate: Candidate): number;
}

function compareKeys(first: SortKey, second: SortKey): number {
  return first[0] - second[0] || first[1] - second[1] || first[2] - second[2];
}

function getDistanceMetres({distanceKm}: Candidate): number {
  return Math.floor(distanceKm * METRES_PER_KM);
}

function planScan(
  index: TurfIndex,
  filter: TurfFilter,
  query: SearchQuery,
  [cursorRank]: SortKey,
): Scan {
  if (query.sort === 'distance') {
    const fromKm = (cursorRank - 1) / METRES_PER_KM;
    return {
      candidates: iterateCandidatesByDistance(index, filter, query, fromKm),
      getMinRank: getDistanceMetres,
    };
  }
  if (query.sort === 'rating') {
    return {
      candidates: iterateCandidatesByKey(
        index.byRatingRank,
        filter,
        query,
        cursorRank,
      ),
      getMinRank: ({entry}) => entry.ratingRank,
    };
  }
  const hourCount =
    filter.dayStart === undefined ? 1 : filter.durationMs / HOUR_MS;
  return {
    candidates: iterateCandidatesByKey(
      index.byLowestHourlyPrice,
      filter,
      query,
      0,
    ),
    // One rupee lower, because an amount is rounded.
    getMinRank: ({entry}) =>
      entry.lowestHourlyPrice * hourCount - PAISE_PER_RUPEE,
  };
}

/** Checks availability in sort order, and stops once no later turf can enter the page. */
export async function searchTurfs(
  index: TurfIndex,
  filter: TurfFilter,
  query: SearchQuery,
): Promise<Page<SearchResult>> {
  const cursorKey = parseCursor<SortKey>(query.cursor, [0, 0, 0]);
  const isSortedByPrice = query.sort === 'price';
  const results: SearchResult[] = [];
  const {candidates, getMinRank} = planScan(index, filter, query, cursorKey);

  await visitItemsInBatches(candidates, candidate => {
    const minRank = getMinRank(candidate);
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
      results.splice(query.limit + 1);
    }
    return true;
  });
  return buildPage(results, query.limit, result => result.sortKey);
}
