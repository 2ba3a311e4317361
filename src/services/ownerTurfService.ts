import {ownerTurfRoutes, type OwnerTurf} from '../../domain/api/ownerTurfs';
import {MINUTE_MS} from '../../domain/rules/time';
import type {PickedPhoto} from '../platform/types';
import {callRoute, createService} from './api/createService';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** `onProgress` receives the fraction sent, from 0 to 1. */
function uploadTurfPhoto(
  turfId: string,
  photo: PickedPhoto,
  onProgress: (fraction: number) => void,
): Promise<OwnerTurf> {
  const form = new FormData();
  photo.appendToForm(form, 'photo');
  return callRoute(
    ownerTurfRoutes.uploadTurfPhoto,
    {params: {id: turfId}, body: form},
    {
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({progress = 0}) => onProgress(progress),
    },
  );
}

export const ownerTurfService = {
  ...createService(ownerTurfRoutes),
  uploadTurfPhoto,
};
