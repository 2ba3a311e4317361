import {promisify} from 'node:util';
import type {Request, Response} from 'express';
import multer from 'multer';
import {LIMITS} from '../../domain/rules/limits';
import type {ServerContext} from '../context';
import type {Database} from '../db/database';
import {ApiError} from '../http/apiError';
import {getDeclaredBodyBytes} from '../http/bodyLimit';
import {getOwnedTurf} from '../turfs/access';
import {saveTurf, type TurfRecord} from '../turfs/queries';
import {deletePhotoFiles, writePhotoFiles} from './files';
import {convertPhoto} from './images';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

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

function getTurfForUpload(
  db: Database,
  ownerId: string,
  turfId: string,
): TurfRecord {
  const turf = getOwnedTurf(db, ownerId, turfId);
  if (turf.photoIds.length >= LIMITS.maxPhotos) {
    throw new ApiError(
      'too_many_photos',
      `A turf can have at most ${LIMITS.maxPhotos} photos`,
    );
  }
  return turf;
}

export async function addTurfPhoto(
  {db, photoDirectory}: ServerContext,
  ownerId: string,
  turfId: string,
  request: Request,
): Promise<TurfRecord> {
  // Checked before the body is read, and again under the write lock.
  getTurfForUpload(db, ownerId, turfId);
  const images = await convertPhoto(await readUploadedFile(request));
  const photoId = await writePhotoFiles(photoDirectory, images);
  try {
    return await db.write(() => {
      const stored = getTurfForUpload(db, ownerId, turfId);
      const turf = {...stored, photoIds: [...stored.photoIds, photoId]};
      saveTurf(db, turf);
      return turf;
    });
  } catch (error) {
    await deletePhotoFiles(photoDirectory, [photoId]);
    throw error;
  }
}
