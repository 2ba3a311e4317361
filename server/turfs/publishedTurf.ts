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

export function findPublishedTurf(
  db: Database,
  turfId: string,
): PublishedTurf | undefined {
  const turf = findTurf(db, turfId);
  if (!turf || !isPublished(turf)) {
    return undefined;
  }
  const retiredSports = listRetiredSportCodes(db);
  const sports = turf.sports.filter(sport => !retiredSports.includes(sport));
  const {pitches, priceBands} = restrictToSports(turf, sports);
  const prices = Object.entries(turf.pricePerHourBySport);
  return {
    ...turf,
    sports,
    priceBands,
    pitches: pitches.filter(pitch => (pitch.sports ?? sports).length > 0),
    pricePerHourBySport: Object.fromEntries(
      prices.filter(([sport]) => sports.includes(sport)),
    ),
  };
}
