import type {Database} from '../db/database';
import {createNotFoundError} from '../http/apiError';
import {listActiveSports} from '../sports/queries';
import {toPublishedTurf, type PublishedTurf} from './publishedTurf';
import {findTurf, type TurfRecord} from './queries';

export function getPublishedTurf(db: Database, turfId: string): PublishedTurf {
  const stored = findTurf(db, turfId);
  const turf = stored && toPublishedTurf(stored, listActiveSports(db));
  if (!turf) {
    throw createNotFoundError('Turf', turfId);
  }
  return turf;
}

export function getOwnedTurf(
  db: Database,
  ownerId: string,
  turfId: string,
): TurfRecord {
  const turf = findTurf(db, turfId);
  if (turf?.ownerId !== ownerId) {
    throw createNotFoundError('Turf', turfId);
  }
  return turf;
}
