import type {catalogRoutes} from '../../domain/api/catalog';
import type {Handlers} from '../http/handler';
import {slicePage} from '../http/paging';
import {getGazetteer} from './gazetteer';
import {getNearestTurfPosition} from './nearestTurf';

export const placeHandlers: Handlers<Omit<typeof catalogRoutes, 'listSports'>> =
  {
    searchPlaces: (_context, {query}) =>
      slicePage(getGazetteer().searchPlaces(query.q ?? ''), query),
    getNearestPlace: (_context, {query}) =>
      getGazetteer().findNearestPlace(query),
    getNearestPlaceWithTurfs: ({db}, {query}) =>
      getGazetteer().findNearestPlace(getNearestTurfPosition(db, query)),
  };
