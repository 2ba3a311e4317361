import type {SearchFilters} from '../../domain/api/search';
import {getBasePrice} from '../../domain/rules/price';
import {getGridInterval} from '../../domain/rules/slots';
import {
  DAY_MS,
  MINUTE_MS,
  getDayStart,
  parseClockMinutes,
  parseDayStart,
} from '../../domain/rules/time';
import type {DataContext} from '../context';
import type {Database} from '../db/database';
import {createTextMatcher} from '../turfs/searchText';
import type {IndexedTurf} from '../turfs/turfIndex';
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
  db: Database;
  now: number;
  callerId: string;
  matchesText?: (searchText: string) => boolean;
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
    db,
    now,
    callerId,
    sport,
    facilities,
    matchesText: q ? createTextMatcher(q) : undefined,
    durationMs: duration * MINUTE_MS,
    dayStart: date || start ? dayStart : undefined,
    start: start ? dayStart + parseClockMinutes(start) * MINUTE_MS : undefined,
  };
}

/** Applies every filter that does not depend on availability. */
export function matchesFilter(
  filter: TurfFilter,
  {turf, searchText, sports}: IndexedTurf,
): boolean {
  const {matchesText, sport, facilities} = filter;
  return (
    (!matchesText || matchesText(searchText)) &&
    (sport ? sports.includes(sport) : sports.length > 0) &&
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
  const {db, now, durationMs} = filter;
  return {
    db,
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

/** Returns undefined when the requested time is not free. */
export function findOffer(
  filter: TurfFilter,
  entry: IndexedTurf,
): Offer | undefined {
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
