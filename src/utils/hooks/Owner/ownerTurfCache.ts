import type {OwnerTurf} from '../../../../domain/api/ownerTurfs';
import {invalidateQueries} from '../../../services/cache/invalidateQueries';
import {queryClient} from '../../../services/cache/queryClient';
import {queryKeys} from '../../../services/cache/queryKeys';
import {replaceQueryData} from '../../../services/cache/replaceQueryData';

export function storeOwnerTurf(turf: OwnerTurf): void {
  const turfs = queryClient.getQueryData<OwnerTurf[]>(queryKeys.ownerTurfs);
  // The list is absent when the response arrives after a sign-out.
  if (turfs) {
    const isListed = turfs.some(({id}) => id === turf.id);
    replaceQueryData(
      queryKeys.ownerTurfs,
      isListed
        ? turfs.map(other => (other.id === turf.id ? turf : other))
        : [...turfs, turf],
    );
  }
}

/** Call it after a failure too: the server may have stored a change whose response was lost. */
export function invalidateTurfQueries(turfId: string): void {
  invalidateQueries(
    queryKeys.ownerTurfs,
    queryKeys.ownerActivity,
    queryKeys.availability(turfId),
    queryKeys.turf(turfId),
    queryKeys.searches,
  );
}
