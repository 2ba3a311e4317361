import {getDistanceKm, type Coordinates} from '../../domain/rules/geo';
import type {Database} from '../db/database';
import {ApiError} from '../http/apiError';
import {getTurfIndex} from '../turfs/turfIndex';

export function getNearestTurfPosition(
  db: Database,
  origin: Coordinates,
): Coordinates {
  let nearest: Coordinates | undefined;
  let minDistanceKm = Infinity;
  for (const entry of getTurfIndex(db).byId.values()) {
    const distanceKm = getDistanceKm(origin, entry);
    if (distanceKm < minDistanceKm) {
      nearest = entry;
      minDistanceKm = distanceKm;
    }
  }
  if (!nearest) {
    throw new ApiError('not_found', 'No turf is published');
  }
  return nearest;
}
