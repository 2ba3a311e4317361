import {ownerTurfRoutes, type OwnerTurf} from '../../domain/api/ownerTurfs';
import {MINUTE_MS} from '../../domain/rules/time';
import type {PickedPhoto} from '../platform/types';
import {callRoute, createService} from './api/createService';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export interface PhotoUploadInput {
  /** The same for every attempt to upload this photo. */
  uploadId: string;
  photo: PickedPhoto;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress(fraction: number): void;
}

function uploadTurfPhoto(
  turfId: string,
  {uploadId, photo, onProgress}: PhotoUploadInput,
): Promise<OwnerTurf> {
  const form = new FormData();
  photo.appendToForm(form, 'photo');
  return callRoute(
    ownerTurfRoutes.uploadTurfPhoto,
    {params: {id: turfId}, query: {uploadId}, body: form},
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
