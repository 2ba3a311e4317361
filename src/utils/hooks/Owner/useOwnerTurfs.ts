import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {OwnerTurf} from '../../../../domain/api/ownerTurfs';
import {queryKeys} from '../../../services/cache/queryKeys';
import {ownerTurfService} from '../../../services/ownerTurfService';
import {fetchAllPages} from '../../helpers/fetchAllPages';

/** Every turf of the signed-in owner, oldest first. */
export function useOwnerTurfs(): UseQueryResult<OwnerTurf[]> {
  return useQuery({
    queryKey: queryKeys.ownerTurfs,
    queryFn: () => fetchAllPages(ownerTurfService.listOwnerTurfs),
  });
}
