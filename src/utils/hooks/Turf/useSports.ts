import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Sport} from '../../../../domain/api/catalog';
import {HOUR_MS} from '../../../../domain/rules/time';
import {queryKeys} from '../../../services/cache/queryKeys';
import {catalogService} from '../../../services/catalogService';
import {fetchAllPages} from '../../helpers/fetchAllPages';

export function useSports(): UseQueryResult<Sport[]> {
  return useQuery({
    queryKey: queryKeys.sports,
    queryFn: () => fetchAllPages(catalogService.listSports),
    staleTime: HOUR_MS,
  });
}

/** `box_cricket` to `Box cricket`, for a sport that is not loaded yet or no longer active. */
function formatSportCode(code: string): string {
  return code.charAt(0).toUpperCase() + code.slice(1).replace(/_/g, ' ');
}

/** Returns the function that gives a sport code's label. */
export function useSportLabel(): (code: string) => string {
  const {data: sports} = useSports();
  return code =>
    sports?.find(sport => sport.code === code)?.label ?? formatSportCode(code);
}
