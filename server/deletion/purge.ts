import type {ServerContext} from '../context';
import {truncateWriteAheadLog} from '../db/writeAheadLog';
import {deletePhotoFiles} from '../photos/files';
import {deletePendingPurge, findPendingPurge} from './queries';

/** Removes what an erasure leaves on disk: photo files, and old pages in the write-ahead log. */
export async function purgeErasedData({
  db,
  photoDirectory,
}: ServerContext): Promise<number> {
  const purge = findPendingPurge(db);
  if (!purge) {
    return 0;
  }
  await deletePhotoFiles(photoDirectory, purge.photoIds);
  if (!truncateWriteAheadLog(db.connection)) {
    return 0;
  }
  await db.write(() => deletePendingPurge(db, purge.requestId));
  return 1;
}
