import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Coordinates} from '../../../../domain/rules/geo';
import {queryKeys} from '../../../services/cache/queryKeys';
import {searchService} from '../../../services/searchService';
import type {SearchFilters} from '../../../store/searchStore';
import {getSearchRadiusKm, toFilterQuery} from '../../helpers/searchQuery';

/** The nearest start times at which `filters` has a match. Empty if `filters` names no time. */
export function useAlternativeTimes(
  {lat, lng}: Coordinates,
  filters: SearchFilters,
): UseQueryResult<{date: string; start: string}[]> {
  const {date, start} = filters;
  const query = {
    ...toFilterQuery(filters),
    lat,
    lng,
    radiusKm: getSearchRadiusKm(filters),
  };
  return useQuery({
    queryKey: queryKeys.alternativeTimes(query),
    queryFn: async () =>
      date && start
        ? (
            await searchService.listAlternativeTimes({
              query: {...query, date, start},
            })
          ).items
        : [],
  });
}
