import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {TurfPin} from '../../../../domain/api/search';
import type {Bounds} from '../../../../domain/rules/geo';
import {queryKeys} from '../../../services/cache/queryKeys';
import {searchService} from '../../../services/searchService';
import type {SearchFilters} from '../../../store/searchStore';
import {toFilterQuery} from '../../helpers/searchQuery';
import {useDeferredFocus} from '../useDeferredFocus';

export function useTurfPins(
  bounds: Bounds | null,
  filters: SearchFilters,
): UseQueryResult<TurfPin[]> {
  const isFocused = useDeferredFocus();
  const query = bounds && {...toFilterQuery(filters), ...bounds};
  return useQuery({
    queryKey: queryKeys.turfPins({...query}),
    queryFn: query
      ? async () => (await searchService.listTurfPins({query})).items
      : skipToken,
    enabled: isFocused && !!query,
    // Pins stay on the map while it is panned.
    placeholderData: keepPreviousData,
  });
}
