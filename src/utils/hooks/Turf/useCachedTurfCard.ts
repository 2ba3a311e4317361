import {useQueryClient, type InfiniteData} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Page} from '../../../../domain/api/fields';
import type {TurfCard} from '../../../../domain/api/turfs';
import {queryKeys} from '../../../services/cache/queryKeys';
import {flattenPages} from '../../helpers/paging';

/** The turf's card from the latest list that has it, to show while `useTurf` is pending. */
export function useCachedTurfCard(turfId: string): TurfCard | undefined {
  const queryClient = useQueryClient();
  return useMemo(() => {
    const searchedTurfs = queryClient
      .getQueriesData<InfiniteData<Page<TurfCard>>>({
        queryKey: queryKeys.turfSearch({}),
      })
      .reverse()
      .flatMap(([, data]) => (data ? flattenPages(data) : []));
    const favourites =
      queryClient.getQueryData<TurfCard[]>(queryKeys.favourites) ?? [];
    return [...searchedTurfs, ...favourites].find(turf => turf.id === turfId);
  }, [queryClient, turfId]);
}
