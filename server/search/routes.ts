import {Readable} from 'node:stream';
import type {searchRoutes} from '../../domain/api/search';
import type {turfRoutes} from '../../domain/api/turfs';
import {parseIstDateTime, toIstClock, toIstDate} from '../../domain/rules/time';
import type {Handlers} from '../http/handler';
import {getIndexedTurf} from '../turfIndex/turfIndex';
import {listAlternativeStarts} from './alternativeTimes';
import {createRunSearch, parseFilters} from './filters';
import {listNearestRuns} from './nearestTimes';
import {iteratePinPageJson} from './pins';
import {serialiseCardPage, toFreeTimeResponse} from './response';
import {searchTurfs} from './search';

type SearchRoutes = typeof searchRoutes &
  Pick<typeof turfRoutes, 'listFreeTimes'>;

export const searchHandlers: Handlers<SearchRoutes> = {
  async searchTurfs(context, {caller, query}) {
    const filter = parseFilters(context, caller.id, query);
    const page = await searchTurfs(filter, query);
    return serialiseCardPage(
      context.publicUrl,
      filter,
      page,
      query.freeTimeCount,
    );
  },

  listTurfPins(context, {caller, query}) {
    const filter = parseFilters(context, caller.id, query);
    return Readable.from(iteratePinPageJson(filter, query));
  },

  async listAlternativeTimes(context, {caller, query}) {
    const starts = await listAlternativeStarts(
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
    const filter = parseFilters(context, caller.id, query);
    const entry = getIndexedTurf(filter.index, params.id);
    const search = {...createRunSearch(filter, entry), pitchId: query.pitchId};
    const runs = listNearestRuns(search, query.near ?? filter.now);
    return {items: runs.map(toFreeTimeResponse), nextCursor: null};
  },
};
