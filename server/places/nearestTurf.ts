import type {Coordinates} from '../../domain/rules/geo';
import type {Database} from '../db/database';
import {ApiError} from '../http/apiError';
import {iterateCandidatesByDistance} from '../search/scans';
import {getTurfIndex} from '../turfIndex/turfIndex';

const MAX_DISTANCE_KM = 20_100;

export function getNearestTurfPosition(
  db: Database,
  {lat, lng}: Coordinates,
): Coordinates {
  const index = getTurfIndex(db);
  const [nearest] = iterateCandidatesByDistance(
    index,
    index.attributes.allRows,
    {
      lat,
      lng,
      radiusKm: MAX_DISTANCE_KM,
    },
  );
  if (!nearest) {
    throw new ApiError('not_found', 'No turf is published');
  }
  return nearest.entry;
}
