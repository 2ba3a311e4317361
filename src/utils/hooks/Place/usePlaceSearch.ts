import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Place} from '../../../../domain/api/catalog';
import {queryKeys} from '../../../services/cache/queryKeys';
import {catalogService} from '../../../services/catalogService';
import {useDebouncedValue} from '../useDebouncedValue';

/** Places that match `text` as it is typed. Blank text lists the largest cities. */
export function usePlaceSearch(text: string): UseQueryResult<Place[]> {
  const searchText = useDebouncedValue(text.trim());
  return useQuery({
    queryKey: queryKeys.places(searchText),
    queryFn: async () =>
      (await catalogService.searchPlaces({query: {q: searchText || undefined}}))
        .items,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
