import {randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import type {Request, Response} from 'express';
import multer from 'multer';
import {LIMITS} from '../../domain/rules/limits';
import type {ServerContext} from '../context';
import type {Database} from '../db/database';
import {ApiError} from '../http/apiError';
import {getDeclaredBodyBytes} from '../http/bodyLimit';
import {getOwnedTurf} from '../turfs/access';
import type {TurfRecord} from '../turfs/queries';
import {saveTurf} from '../turfs/save';
import {deletePhotoFiles, writePhotoFiles} from './files';
import {convertPhoto} from './images';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

interface UploadTarget {
  ownerId: string;
  turfId: string;
  uploadId?: string;
}

const parseMultipartBody = promisify(
  multer({
    limits: {
      fileSize: LIMITS.maxPhotoBytes,
      files: 1,
      fields: 10,
      fieldSize: 1024,
    },
  }).single('photo'),
);

function createUploadError(multerCode?: string): ApiError {
  if (multerCode === 'LIMIT_FILE_SIZE') {
    const limit = `${LIMITS.maxPhotoBytes / BYTES_PER_MEGABYTE} MB`;
    return new ApiError('too_large', `photo exceeds ${limit}`, {
      fields: {photo: `Choose a photo of at most ${limit}`},
    });
  }
  return new ApiError(
    'invalid_request',
    'The body must be multipart/form-data with one file in the field "photo"',
    {fields: {photo: 'Choose a photo'}},
  );
}

async function readUploadedFile(request: Request): Promise<Buffer> {
  // multer reads the whole body before it reports a limit.
  if (
    getDeclaredBodyBytes(request) >
    LIMITS.maxPhotoBytes + MAX_MULTIPART_OVERHEAD_BYTES
  ) {
    throw createUploadError('LIMIT_FILE_SIZE');
  }
  try {
    await parseMultipartBody(request, request.res as Response);
  } catch (error) {
    throw createUploadError((error as multer.MulterError).code);
  }
  if (!request.file) {
    throw createUploadError();
  }
  return request.file.buffer;
}

function isUploadStored(turf: TurfRecord, uploadId: string): boolean {
  return turf.photoIds.some(photoId => photoId.startsWith(uploadId));
}

function getTurfForUpload(
  db: Database,
  {ownerId, turfId, uploadId}: Required<UploadTarget>,
): TurfRecord {
  const turf = getOwnedTurf(db, ownerId, turfId);
  if (
    turf.photoIds.length >= LIMITS.maxPhotos &&
    !isUploadStored(turf, uploadId)
  ) {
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
  request: Request,
): Promise<TurfRecord> {
  const target = {ownerId, turfId, uploadId};
  // Checked before the body is read, and again under the write lock.
  getTurfForUpload(db, target);
  const images = await convertPhoto(await readUploadedFile(request));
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
