import type {Sport} from '../../domain/api/catalog';
import {restrictToSports} from '../../domain/rules/schedule';
import type {TurfRecord} from './queries';

/** A turf as players can book it: without retired sports, and without pitches that host no sport. */
export interface PublishedTurf extends TurfRecord {
  lat: number;
  lng: number;
}

export function toPublishedTurf(
  turf: TurfRecord,
  activeSports: Sport[],
): PublishedTurf | undefined {
  const {lat, lng} = turf;
  if (turf.status !== 'published' || lat === null || lng === null) {
    return undefined;
  }
  const sports = turf.sports.filter(sport =>
    activeSports.some(({code}) => code === sport),
  );
  const {pitches, priceBands} = restrictToSports(turf, sports);
  const prices = Object.entries(turf.pricePerHourBySport);
  return {
    ...turf,
    lat,
    lng,
    sports,
    priceBands,
    pitches: pitches.filter(pitch => (pitch.sports ?? sports).length > 0),
    pricePerHourBySport: Object.fromEntries(
      prices.filter(([sport]) => sports.includes(sport)),
    ),
  };
}
