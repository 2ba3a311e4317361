import type {catalogRoutes} from '../../domain/api/catalog';
import type {Handlers} from '../http/handler';
import {slicePage} from '../http/paging';
import {getGazetteer} from './gazetteer';
import {getNearestTurfPosition} from './nearestTurf';
import {findNearestPlace} from './placeList';

export const placeHandlers: Handlers<Omit<typeof catalogRoutes, 'listSports'>> =
  {
    searchPlaces: (_context, {query}) =>
      slicePage(getGazetteer().searchPlaces(query.q ?? ''), query),
    getNearestPlace: (_context, {query}) => findNearestPlace(query),
    getNearestPlaceWithTurfs: ({db}, {query}) =>
      findNearestPlace(getNearestTurfPosition(db, query)),
  };
