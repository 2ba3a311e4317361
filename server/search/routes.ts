import type {TurfPin, searchRoutes} from '../../domain/api/search';
import type {FreeTime, turfRoutes} from '../../domain/api/turfs';
import type {Bounds} from '../../domain/rules/geo';
import {parseIstDateTime, toIstClock, toIstDate} from '../../domain/rules/time';
import type {Handlers} from '../http/handler';
import {mapPage} from '../http/paging';
import {
  getAvailabilityEntry,
  getAvailabilityIndex,
} from '../reservations/availabilityIndex';
import type {TurfIndex} from '../turfs/turfIndex';
import {toTurfCard} from '../turfs/views';
import {
  createRunSearch,
  findOffer,
  isCandidate,
  parseFilters,
  type TurfFilter,
} from './filters';
import {listSuggestedRuns, toFreeTime} from './freeRuns';
import {listAlternativeStarts, listNearestRuns} from './nearestTimes';
import {listEntriesInBounds, visitInSlices} from './scans';
import {searchTurfs, type SearchResult} from './search';

type SearchRoutes = typeof searchRoutes &
  Pick<typeof turfRoutes, 'listFreeTimes'>;

/** A card's times are all for one sport: the one searched for, or else the turf's first. */
function listCardTimes(
  filter: TurfFilter,
  {entry, run}: SearchResult,
  count: number,
): FreeTime[] | undefined {
  if (count === 0 || entry.turf.ownerId === filter.callerId) {
    return undefined;
  }
  const sport = run?.sport ?? filter.sport ?? entry.turf.sports[0];
  const search = createRunSearch(filter, entry, sport);
  return listSuggestedRuns(search, run?.start ?? filter.now, count).map(
    toFreeTime,
  );
}

async function listPins(
  index: TurfIndex,
  filter: TurfFilter,
  bounds: Bounds,
): Promise<TurfPin[]> {
  const pins: TurfPin[] = [];
  await visitInSlices(listEntriesInBounds(index, bounds), entry => {
    const offer = isCandidate(filter, entry) && findOffer(filter, entry);
    if (offer) {
      const {id, name, lat, lng} = entry.turf;
      pins.push({id, name, lat, lng, amount: offer.amount});
    }
  });
  return pins;
}

export const searchHandlers: Handlers<SearchRoutes> = {
  async searchTurfs(context, {caller, query}) {
    const filter = parseFilters(context, caller.id, query);
    const page = await searchTurfs(
      getAvailabilityIndex(context.db),
      filter,
      query,
    );
    return mapPage(page, result =>
      toTurfCard(context.publicUrl, result.entry.turf, {
        distanceKm: Math.round(result.distanceKm * 100) / 100,
        match: result.run && toFreeTime(result.run),
        freeTimes: listCardTimes(filter, result, query.freeTimeCount),
      }),
    );
  },

  async listTurfPins(context, {caller, query}) {
    const filter = parseFilters(context, caller.id, query);
    const items = await listPins(
      getAvailabilityIndex(context.db),
      filter,
      query,
    );
    return {items, nextCursor: null};
  },

  async listAlternativeTimes(context, {caller, query}) {
    const starts = await listAlternativeStarts(
      getAvailabilityIndex(context.db),
      parseFilters(context, caller.id, query),
      query,
      parseIstDateTime(query.date, query.start),
    );
    const items = starts.map(start => ({
      date: toIstDate(start),
      start: toIstClock(start),
    }));
    return {items, nextCursor: null};
  },

  listFreeTimes(context, {caller, params, query}) {
    const entry = getAvailabilityEntry(context.db, params.id);
    const filter = parseFilters(context, caller.id, query);
    const search = {...createRunSearch(filter, entry), pitchId: query.pitchId};
    const runs = listNearestRuns(search, query.near ?? filter.now);
    return {items: runs.map(toFreeTime), nextCursor: null};
  },
};
