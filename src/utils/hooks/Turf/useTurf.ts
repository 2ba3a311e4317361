import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Turf} from '../../../../domain/api/turfs';
import {queryKeys} from '../../../services/cache/queryKeys';
import {turfService} from '../../../services/turfService';

export function buildTurfQueryOptions(turfId: string): UseQueryOptions<Turf> {
  return {
    queryKey: queryKeys.turf(turfId),
    queryFn: () => turfService.getTurf({params: {id: turfId}}),
  };
}

export function useTurf(turfId: string): UseQueryResult<Turf> {
  return useQuery(buildTurfQueryOptions(turfId));
}
