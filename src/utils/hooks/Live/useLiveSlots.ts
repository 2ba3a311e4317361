import {useEffect} from 'react';
import {watchTurf} from '../../../services/liveConnection';

/** While mounted, the queries under `queryKeys.availability(turfId)` refetch on each change. */
export function useLiveSlots(turfId: string): void {
  useEffect(() => watchTurf(turfId), [turfId]);
}
