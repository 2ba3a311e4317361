import type {RouteInput} from '../../../domain/api/route';
import type {searchRoutes} from '../../../domain/api/search';
import type {Bounds} from '../../../domain/rules/geo';
import {MAX_RADIUS_KM, type SearchFilters} from '../../store/searchStore';

type FilterQuery = Omit<
  RouteInput<typeof searchRoutes.listTurfPins>['query'],
  keyof Bounds
>;

/** The query parameters that every search route takes. */
export function toFilterQuery({
  text,
  sport,
  date,
  start,
  durationMinutes,
  facilities,
}: SearchFilters): FilterQuery {
  return {
    q: text || undefined,
    sport,
    date,
    start,
    duration: durationMinutes,
    facilities: facilities.join(',') || undefined,
  };
}

/** A turf searched by name is found anywhere in the city, whatever the radius filter. */
export function getSearchRadiusKm({text, radiusKm}: SearchFilters): number {
  return text ? MAX_RADIUS_KM : radiusKm;
}

export function countActiveFilters({
  sport,
  date,
  facilities,
}: SearchFilters): number {
  return [sport, date, ...facilities].filter(Boolean).length;
}
