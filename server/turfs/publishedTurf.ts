import {restrictToSports} from '../../domain/rules/schedule';
import type {Database} from '../db/database';
import {listRetiredSportCodes} from '../sports/queries';
import {findTurf, type TurfRecord} from './queries';

/** A turf as players can book it: without retired sports, and without pitches that host no sport. */
export interface PublishedTurf extends TurfRecord {
  lat: number;
  lng: number;
}

function isPublished(turf: TurfRecord): turf is PublishedTurf {
  return turf.status === 'published' && turf.lat !== null && turf.lng !== null;
}

function removeSports(
  turf: PublishedTurf,
  removedSports: string[],
): PublishedTurf {
  const sports = turf.sports.filter(sport => !removedSports.includes(sport));
  const prices = Object.entries(turf.pricePerHourBySport);
  return {
    ...turf,
    ...restrictToSports(turf, sports),
    sports,
    pricePerHourBySport: Object.fromEntries(
      prices.filter(([sport]) => sports.includes(sport)),
    ),
  };
}

export function findPublishedTurf(
  db: Database,
  turfId: string,
): PublishedTurf | undefined {
  const storedTurf = findTurf(db, turfId);
  if (!storedTurf || !isPublished(storedTurf)) {
    return undefined;
  }
  const retiredSports = listRetiredSportCodes(db);
  const turf =
    retiredSports.length > 0
      ? removeSports(storedTurf, retiredSports)
      : storedTurf;
  turf.pitches = turf.pitches.filter(
    pitch => (pitch.sports ?? turf.sports).length > 0,
  );
  return turf;
}
