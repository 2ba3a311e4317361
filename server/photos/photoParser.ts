import {promisify} from 'node:util';
import type {Request, RequestHandler, Response} from 'express';
import multer from 'multer';
import {routes} from '../../domain/api/routes';
import {LIMITS} from '../../domain/rules/limits';
import type {Database} from '../db/database';
import {ApiError} from '../http/apiError';
import {getDeclaredBodyBytes} from '../http/bodyLimit';
import {parseRequestPart} from '../http/validation';
import {getTurfForUpload} from './upload';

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

/** Sets `request.body` to the uploaded file. A turf that cannot take the photo is refused before the upload. */
export function createPhotoParser(db: Database): RequestHandler {
  const {params, query} = routes.uploadTurfPhoto;
  return async (request, response, next) => {
    getTurfForUpload(db, {
      ownerId: response.locals.caller.id,
      turfId: parseRequestPart('params', params, request.params).id,
      uploadId: parseRequestPart('query', query, request.query).uploadId,
    });
    request.body = await readUploadedFile(request);
    next();
  };
}
