import type {Database} from '../db/database';
import {createNotFoundError} from '../http/apiError';
import {findTurf, type TurfRecord} from './queries';

export function getPublishedTurf(db: Database, turfId: string): TurfRecord {
  const turf = findTurf(db, turfId);
  if (turf?.status !== 'published') {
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
