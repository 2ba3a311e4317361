import type {Page} from '../../domain/api/fields';
import type {SearchQuery} from '../../domain/api/search';
import {convertPriceMinutes} from '../../domain/rules/price';
import {MINUTE_MS} from '../../domain/rules/time';
import {buildPage, parseCursor} from '../http/paging';
import {findOffer, selectCandidateRows, type TurfFilter} from './filters';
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

export interface SearchResult extends Pick<Candidate, 'entry' | 'distanceKm'> {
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
  filter: TurfFilter,
  query: SearchQuery,
  [cursorRank]: SortKey,
): Scan {
  const {index} = filter;
  const rows = selectCandidateRows(filter);
  if (query.sort === 'distance') {
    const fromKm = (cursorRank - 1) / METRES_PER_KM;
    return {
      candidates: iterateCandidatesByDistance(index, rows, query, fromKm),
      getMinRank: getDistanceMetres,
    };
  }
  if (query.sort === 'rating') {
    return {
      candidates: iterateCandidatesByKey(
        index.byRatingRank,
        rows,
        query,
        cursorRank,
      ),
      getMinRank: ({key}) => key,
    };
  }
  const list = index.byLowestHourlyPrice.findList(filter.sport);
  return {
    candidates: list ? iterateCandidatesByKey(list, rows, query, 0) : [],
    getMinRank: ({key}) =>
      filter.dayStart === undefined
        ? key
        : convertPriceMinutes((key * filter.durationMs) / MINUTE_MS),
  };
}

/** Checks availability in sort order, and stops once no later turf can enter the page. */
export async function searchTurfs(
  filter: TurfFilter,
  query: SearchQuery,
): Promise<Page<SearchResult>> {
  const cursorKey = parseCursor<SortKey>(query.cursor, [0, 0, 0]);
  const isSortedByPrice = query.sort === 'price';
  const results: SearchResult[] = [];
  const {candidates, getMinRank} = planScan(filter, query, cursorKey);

  await visitItemsInBatches(candidates, candidate => {
    const {entry, distanceKm} = candidate;
    const minRank = getMinRank(candidate);
    const distanceMetres = getDistanceMetres(candidate);
    const lastKey = results[query.limit]?.sortKey;
    if (
      lastKey &&
      compareKeys([minRank, distanceMetres, entry.rowNumber], lastKey) > 0
    ) {
      // A later turf of the same rank can still be nearer.
      return minRank === lastKey[0];
    }
    const offer = findOffer(filter, entry);
    if (!offer) {
      return true;
    }
    const sortKey: SortKey = [
      isSortedByPrice ? offer.amount : minRank,
      distanceMetres,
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
