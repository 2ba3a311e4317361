import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {OwnerTurf} from '../../../../domain/api/ownerTurfs';
import {queryKeys} from '../../../services/cache/queryKeys';
import {ownerTurfService} from '../../../services/ownerTurfService';

export function useOwnerTurf(turfId: string): UseQueryResult<OwnerTurf> {
  return useQuery({
    queryKey: queryKeys.ownerTurf(turfId),
    queryFn: () => ownerTurfService.getOwnerTurf({params: {id: turfId}}),
  });
}
