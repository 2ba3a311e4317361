import type {catalogRoutes} from '../../domain/api/catalog';
import type {turfRoutes} from '../../domain/api/turfs';
import {buildSlotGrid} from '../../domain/rules/availability';
import {getGridInterval} from '../../domain/rules/slots';
import {parseDayStart, toIso} from '../../domain/rules/time';
import type {Handlers} from '../http/handler';
import {slicePage} from '../http/paging';
import {
  getAvailabilityEntry,
  listEntryReservations,
} from '../reservations/availabilityIndex';
import {listActiveSports} from '../sports/queries';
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
    const entry = getAvailabilityEntry(db, params.id);
    const dayStart = parseDayStart(date);
    const grid = getGridInterval(entry.turf, dayStart);
    const reservations = grid
      ? listEntryReservations(db, entry, grid, now)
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
