import {randomBytes} from 'node:crypto';
import {rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import express, {type RequestHandler} from 'express';
import {PHOTO_SIZES, getPhotoFilename, type PhotoSize} from './urls';

/**
 * Writes the files durably and returns the new photo's id: `uploadId` with a random suffix,
 * so that no request can overwrite another's files.
 */
export async function writePhotoFiles(
  photoDirectory: string,
  uploadId: string,
  images: Record<PhotoSize, Buffer>,
): Promise<string> {
  const photoId = `${uploadId}-${randomBytes(8).toString('hex')}`;
  await Promise.all(
    PHOTO_SIZES.map(size =>
      writeFile(
        path.join(photoDirectory, getPhotoFilename(photoId, size)),
        images[size],
        {flush: true},
      ),
    ),
  );
  return photoId;
}

/** Call it after the commit that removes the photos from their turf. */
export async function deletePhotoFiles(
  photoDirectory: string,
  photoIds: string[],
): Promise<void> {
  const filenames = photoIds.flatMap(photoId =>
    PHOTO_SIZES.map(size => getPhotoFilename(photoId, size)),
  );
  await Promise.all(
    filenames.map(filename =>
      rm(path.join(photoDirectory, filename), {force: true}),
    ),
  );
}

/** The bytes behind a photo URL never change, so clients may cache them indefinitely. */
export function createPhotoFileHandler(photoDirectory: string): RequestHandler {
  return express.static(photoDirectory, {
    immutable: true,
    maxAge: '1y',
    index: false,
    redirect: false,
    setHeaders: response =>
      response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin'),
  });
}
