import type {catalogRoutes} from '../../domain/api/catalog';
import type {turfRoutes} from '../../domain/api/turfs';
import {buildSlotGrid} from '../../domain/rules/availability';
import {getGridInterval} from '../../domain/rules/slots';
import {parseDayStart, toIso} from '../../domain/rules/time';
import type {Handlers} from '../http/handler';
import {slicePage} from '../http/paging';
import {
  getAvailabilityIndex,
  listEntryReservations,
} from '../turfIndex/availabilityIndex';
import {listActiveSports} from '../sports/queries';
import {getIndexedTurf} from '../turfIndex/turfIndex';
import {getPublishedTurf} from './access';
import {toTurfResponse} from './response';

type TurfRoutes = Omit<typeof turfRoutes, 'listFreeTimes'> &
  Pick<typeof catalogRoutes, 'listSports'>;

export const turfHandlers: Handlers<TurfRoutes> = {
  listSports: ({db}, {query}) => slicePage(listActiveSports(db), query),

  getTurf({db, publicUrl}, {params}) {
    const turf = getPublishedTurf(db, params.id);
    return {...toTurfResponse(publicUrl, turf), lat: turf.lat, lng: turf.lng};
  },

  getSlots({db, clock}, {params, query: {date, sport}}) {
    const now = clock.now();
    const index = getAvailabilityIndex(db);
    const entry = getIndexedTurf(index, params.id);
    const dayStart = parseDayStart(date);
    const grid = getGridInterval(entry.turf, dayStart);
    const reservations = grid
      ? listEntryReservations(index, entry, grid, now)
      : [];
    const slots = buildSlotGrid(
      entry.turf,
      {dayStart, sport},
      reservations,
      now,
    );
    return {
      slots: slots.map(({start, end, status, freePitchIds, price}) => ({
        start: toIso(start),
        end: toIso(end),
        status,
        freePitchIds,
        price,
      })),
    };
  },
};
