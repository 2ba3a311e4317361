import {
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {RouteInput} from '../../../../domain/api/route';
import type {searchRoutes} from '../../../../domain/api/search';
import type {TurfCard} from '../../../../domain/api/turfs';
import type {Coordinates} from '../../../../domain/rules/geo';
import {AVAILABILITY_REFRESH_MS} from '../../../constants/timing';
import {queryKeys} from '../../../services/cache/queryKeys';
import {searchService} from '../../../services/searchService';
import {cursorPaging, flattenPages} from '../../helpers/paging';
import {useOrigin} from '../Place/useOrigin';
import {useDeferredFocus} from '../useDeferredFocus';

export const FREE_TIMES_PER_CARD = 3;

type SearchQuery = Omit<
  RouteInput<typeof searchRoutes.searchTurfs>['query'],
  keyof Coordinates
>;

/** Searches around the origin. The query stays pending until there is one. */
export function useTurfSearch(
  searchQuery: SearchQuery,
): UseInfiniteQueryResult<TurfCard[]> {
  const origin = useOrigin();
  const isFocused = useDeferredFocus();
  const query = origin && {...searchQuery, lat: origin.lat, lng: origin.lng};
  return useInfiniteQuery({
    queryKey: queryKeys.turfSearch({...query}),
    queryFn: query
      ? ({pageParam}) =>
          searchService.searchTurfs({query: {...query, cursor: pageParam}})
      : skipToken,
    ...cursorPaging,
    select: flattenPages,
    // Free times change, so results refresh while the screen is focused and on returning to it.
    enabled: isFocused && !!query,
    // A refresh requests every loaded page, so a longer list refreshes less often.
    refetchInterval: ({state}) =>
      AVAILABILITY_REFRESH_MS * (state.data?.pages.length ?? 1),
  });
}
