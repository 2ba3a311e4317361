import {randomUUID} from 'node:crypto';
import {LIMITS} from '../../domain/rules/limits';
import type {ServerContext} from '../context';
import type {Database} from '../db/database';
import {ApiError} from '../http/apiError';
import {getOwnedTurf} from '../turfs/access';
import type {TurfRecord} from '../turfs/queries';
import {saveTurf} from '../turfs/save';
import {deletePhotoFiles, writePhotoFiles} from './files';
import {convertPhoto} from './images';

interface UploadTarget {
  ownerId: string;
  turfId: string;
  uploadId?: string;
}

function isUploadStored(turf: TurfRecord, uploadId: string): boolean {
  return turf.photoIds.some(photoId => photoId.startsWith(uploadId));
}

export function getTurfForUpload(
  db: Database,
  {ownerId, turfId, uploadId}: UploadTarget,
): TurfRecord {
  const turf = getOwnedTurf(db, ownerId, turfId);
  const isRetry = uploadId !== undefined && isUploadStored(turf, uploadId);
  if (turf.photoIds.length >= LIMITS.maxPhotos && !isRetry) {
    throw new ApiError(
      'too_many_photos',
      `A turf can have at most ${LIMITS.maxPhotos} photos`,
    );
  }
  return turf;
}

/** A retry with the same `uploadId` adds nothing. */
export async function addTurfPhoto(
  {db, photoDirectory}: ServerContext,
  {ownerId, turfId, uploadId = randomUUID()}: UploadTarget,
  photo: Uint8Array,
): Promise<TurfRecord> {
  const target = {ownerId, turfId, uploadId};
  const images = await convertPhoto(photo);
  const photoId = await writePhotoFiles(photoDirectory, uploadId, images);
  let turf: TurfRecord | undefined;
  try {
    turf = await db.write(() => {
      const stored = getTurfForUpload(db, target);
      if (isUploadStored(stored, uploadId)) {
        return stored;
      }
      const edited = {...stored, photoIds: [...stored.photoIds, photoId]};
      saveTurf(db, edited);
      return edited;
    });
    return turf;
  } finally {
    if (!turf?.photoIds.includes(photoId)) {
      await deletePhotoFiles(photoDirectory, [photoId]);
    }
  }
}
