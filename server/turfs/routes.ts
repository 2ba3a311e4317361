import type {catalogRoutes} from '../../domain/api/catalog';
import type {turfRoutes} from '../../domain/api/turfs';
import {buildSlotGrid} from '../../domain/rules/availability';
import {getGridInterval} from '../../domain/rules/slots';
import {parseDayStart, toIso} from '../../domain/rules/time';
import type {Handlers} from '../http/handler';
import {slicePage} from '../http/paging';
import {listReservations} from '../reservations/queries';
import {listActiveSports} from '../sports/queries';
import {getPublishedTurf} from './access';
import {toTurfView} from './views';

type TurfRoutes = Omit<typeof turfRoutes, 'listFreeTimes'> &
  Pick<typeof catalogRoutes, 'listSports'>;

export const turfHandlers: Handlers<TurfRoutes> = {
  listSports: ({db}, {query}) => slicePage(listActiveSports(db), query),

  getTurf({db, publicUrl}, {params}) {
    const turf = getPublishedTurf(db, params.id);
    return {...toTurfView(publicUrl, turf), lat: turf.lat, lng: turf.lng};
  },

  getSlots({db, clock}, {params, query: {date, sport}}) {
    const now = clock.now();
    const turf = getPublishedTurf(db, params.id);
    const dayStart = parseDayStart(date);
    const grid = getGridInterval(turf, dayStart);
    const reservations = grid ? listReservations(db, turf.id, grid, now) : [];
    const slots = buildSlotGrid(turf, {dayStart, sport}, reservations, now);
    return {
      slots: slots.map(slot => ({
        ...slot,
        start: toIso(slot.start),
        end: toIso(slot.end),
      })),
    };
  },
};
