import type {catalogRoutes} from '../../domain/api/catalog';
import type {Handlers} from '../http/handler';
import {slicePage} from '../http/paging';
import {getGazetteer} from './gazetteer';

export const placeHandlers: Handlers<
  Pick<typeof catalogRoutes, 'searchPlaces' | 'getNearestPlace'>
> = {
  searchPlaces: (_context, {query}) =>
    slicePage(getGazetteer().searchPlaces(query.q ?? ''), query),
  getNearestPlace: (_context, {query}) =>
    getGazetteer().findNearestPlace(query),
};
