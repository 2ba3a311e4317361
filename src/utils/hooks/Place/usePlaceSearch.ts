import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useDebounce} from 'use-debounce';
import type {Place} from '../../../../domain/api/catalog';
import {SEARCH_DEBOUNCE_MS} from '../../../constants/timing';
import {queryKeys} from '../../../services/cache/queryKeys';
import {catalogService} from '../../../services/catalogService';

/** Places that match `text` as it is typed. Blank text lists the largest cities. */
export function usePlaceSearch(text: string): UseQueryResult<Place[]> {
  const [searchText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  return useQuery({
    queryKey: queryKeys.places(searchText),
    queryFn: async () =>
      (await catalogService.searchPlaces({query: {q: searchText || undefined}}))
        .items,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
