import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {
  OwnerTurf,
  ownerTurfRoutes,
  TurfFields,
} from '../../../../domain/api/ownerTurfs';
import type {RouteResponse} from '../../../../domain/api/route';
import {
  ownerTurfService,
  type PhotoUploadInput,
} from '../../../services/ownerTurfService';
import {deleteTurfEdit, releaseNewTurfId} from '../../../store/turfEdits';
import type {ParsedTurfForm} from '../../validation/turfForm';
import {invalidateTurfQueries, storeOwnerTurf} from './ownerTurfCache';

export type UpdatedTurf = RouteResponse<typeof ownerTurfRoutes.updateTurf>;

/** Receives the turf as the server has it now. It can throw to abandon the update. */
type PatchBuilder = (current: OwnerTurf) => Partial<TurfFields>;

/** Changes to one turf run one at a time, so that each starts from the result of the last. */
function useTurfMutation<Result extends OwnerTurf, Input>(
  turfId: string,
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    scope: {id: `turf:${turfId}`},
    mutationFn,
    onSuccess: storeOwnerTurf,
    onSettled: () => invalidateTurfQueries(turfId),
  });
}

export function useCreateTurf(
  id: string,
): UseMutationResult<UpdatedTurf, Error, ParsedTurfForm> {
  return useTurfMutation(id, async body => {
    await ownerTurfService.createTurf({body: {id, ...body}});
    // A retry returns the turf of the first attempt, without what was typed since.
    const turf = await ownerTurfService.updateTurf({params: {id}, body});
    await releaseNewTurfId();
    return turf;
  });
}

/** Reads the turf first, because another device may have changed it. */
export function useUpdateTurf(
  id: string,
): UseMutationResult<UpdatedTurf, Error, PatchBuilder> {
  return useTurfMutation(id, async buildPatch => {
    const current = await ownerTurfService.getOwnerTurf({params: {id}});
    storeOwnerTurf(current);
    return ownerTurfService.updateTurf({
      params: {id},
      body: buildPatch(current),
    });
  });
}

export function useUploadPhoto(
  turfId: string,
): UseMutationResult<OwnerTurf, Error, PhotoUploadInput> {
  return useTurfMutation(turfId, upload =>
    ownerTurfService.uploadTurfPhoto(turfId, upload),
  );
}

export function useDeleteTurf(
  id: string,
): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => ownerTurfService.deleteTurf({params: {id}}),
    onSuccess: () => deleteTurfEdit(id),
    onSettled: () => invalidateTurfQueries(id),
  });
}
