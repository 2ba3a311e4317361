import type {Database} from '../db/database';
import {ApiError, createNotFoundError} from '../http/apiError';
import {findPublishedTurf, type PublishedTurf} from './publishedTurf';
import {findTurf, type TurfRecord} from './queries';

export function getPublishedTurf(db: Database, turfId: string): PublishedTurf {
  const turf = findPublishedTurf(db, turfId);
  if (!turf) {
    throw createNotFoundError('Turf', turfId);
  }
  return turf;
}

export function getBookableTurf(
  db: Database,
  playerId: string,
  turfId: string,
): PublishedTurf {
  const turf = getPublishedTurf(db, turfId);
  if (turf.ownerId === playerId) {
    throw new ApiError(
      'own_turf',
      `The caller owns turf ${turf.id} and cannot book it`,
    );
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

export function getTurf(db: Database, turfId: string): TurfRecord {
  const turf = findTurf(db, turfId);
  if (!turf) {
    throw createNotFoundError('Turf', turfId);
  }
  return turf;
}
