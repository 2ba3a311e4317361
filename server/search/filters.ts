import type {SearchFilters} from '../../domain/api/search';
import {getBookableWindow} from '../../domain/rules/availability';
import {getBasePrice} from '../../domain/rules/price';
import {getGridInterval} from '../../domain/rules/slots';
import {
  DAY_MS,
  MINUTE_MS,
  getDayStart,
  isOverlapping,
  parseClockMinutes,
  parseDayStart,
} from '../../domain/rules/time';
import type {DataContext} from '../context';
import {getAvailabilityIndex} from '../turfIndex/availabilityIndex';
import type {RowSet} from '../turfIndex/bitmapIndex';
import type {IndexedTurf} from '../turfIndex/indexedTurf';
import {createTextMatcher, listRequiredPrefixes} from '../turfIndex/searchText';
import type {TurfIndex} from '../turfIndex/turfIndex';
import {
  findFirstRun,
  findRunAt,
  type FreeRun,
  type RunSearch,
} from './freeRuns';

/** The filters of one request, parsed. */
export interface TurfFilter extends Pick<
  SearchFilters,
  'sport' | 'facilities'
> {
  index: TurfIndex;
  now: number;
  callerId: string;
  matchesText?: (searchText: string) => boolean;
  wordPrefixes: string[];
  durationMs: number;
  /** Set when the request names a date or a start time. */
  dayStart?: number;
  start?: number;
}

interface Offer {
  /** The price of `run`, or the lowest hourly price when no time was requested. */
  amount: number;
  run?: FreeRun;
}

export function parseFilters(
  {db, clock}: DataContext,
  callerId: string,
  {q, sport, facilities, date, start, duration}: SearchFilters,
): TurfFilter {
  const now = clock.now();
  const dayStart = date ? parseDayStart(date) : getDayStart(now);
  return {
    index: getAvailabilityIndex(db),
    now,
    callerId,
    sport,
    facilities,
    matchesText: q ? createTextMatcher(q) : undefined,
    wordPrefixes: q ? listRequiredPrefixes(q) : [],
    durationMs: duration * MINUTE_MS,
    dayStart: date || start ? dayStart : undefined,
    start: start ? dayStart + parseClockMinutes(start) * MINUTE_MS : undefined,
  };
}

function isTimeBookable({dayStart, start, now}: TurfFilter): boolean {
  if (dayStart === undefined) {
    return true;
  }
  const starts = {start: start ?? dayStart, end: start ?? dayStart + DAY_MS};
  return isOverlapping(starts, getBookableWindow(now));
}

/** Every turf for which `findOffer` can succeed, and some for which it cannot. */
export function selectCandidateRows(filter: TurfFilter): RowSet {
  const {index, sport, start, durationMs} = filter;
  const run =
    start === undefined ? undefined : {start, end: start + durationMs};
  const rows = index.attributes.selectRows({
    sports: sport ? [sport] : [],
    facilities: filter.facilities ?? [],
    wordPrefixes: filter.wordPrefixes,
    slotBoundaries: run ? [run.start, run.end] : [],
  });
  if (run) {
    index.fullyBooked.excludeFrom(rows, run);
  }
  if (!isTimeBookable(filter)) {
    rows.clear();
  }
  return rows;
}

/** Applies every filter that does not depend on availability. */
function matchesFilter(
  filter: TurfFilter,
  {turf, searchText}: IndexedTurf,
): boolean {
  const {matchesText, sport, facilities} = filter;
  return (
    (!matchesText || matchesText(searchText)) &&
    (sport ? turf.sports.includes(sport) : turf.sports.length > 0) &&
    (!facilities ||
      facilities.every(facility => turf.facilities.includes(facility))) &&
    // Owners cannot book their own turfs.
    (filter.dayStart === undefined || turf.ownerId !== filter.callerId)
  );
}

export function createRunSearch(
  filter: TurfFilter,
  entry: IndexedTurf,
  sport = filter.sport,
): RunSearch {
  const {index, now, durationMs} = filter;
  return {
    index,
    now,
    entry,
    sports: sport ? [sport] : entry.turf.sports,
    durationMs,
  };
}

/** Prefers the day's own grid to the hours after midnight that belong to the previous day's. */
function findRunOnDay(
  search: RunSearch,
  dayStart: number,
): FreeRun | undefined {
  const opensAt =
    getGridInterval(search.entry.turf, dayStart)?.start ?? dayStart;
  return (
    findFirstRun(search, {start: opensAt, end: dayStart + DAY_MS}) ??
    findFirstRun(search, {start: dayStart, end: opensAt})
  );
}

/** Returns undefined unless the turf matches every filter and is free at the requested time. */
export function findOffer(
  filter: TurfFilter,
  entry: IndexedTurf,
): Offer | undefined {
  if (!matchesFilter(filter, entry)) {
    return undefined;
  }
  if (filter.dayStart === undefined) {
    return {amount: getBasePrice(entry.turf, filter.sport)};
  }
  const search = createRunSearch(filter, entry);
  const run =
    filter.start === undefined
      ? findRunOnDay(search, filter.dayStart)
      : findRunAt(search, filter.start);
  return run && {amount: run.amount, run};
}
