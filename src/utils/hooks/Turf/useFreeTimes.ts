import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {RouteInput} from '../../../../domain/api/route';
import type {FreeTime, turfRoutes} from '../../../../domain/api/turfs';
import {queryKeys} from '../../../services/cache/queryKeys';
import {turfService} from '../../../services/turfService';

type FreeTimesQuery = RouteInput<typeof turfRoutes.listFreeTimes>['query'];

export function useFreeTimes(
  turfId: string,
  query: FreeTimesQuery,
): UseQueryResult<FreeTime[]> {
  return useQuery({
    queryKey: queryKeys.freeTimes(turfId, query),
    queryFn: async () =>
      (await turfService.listFreeTimes({params: {id: turfId}, query})).items,
    // A result kept from an earlier visit could offer a time that has been taken since.
    gcTime: 0,
    staleTime: 0,
  });
}
