import type {OwnerTurf} from '../../domain/api/ownerTurfs';
import type {TurfCard} from '../../domain/api/turfs';
import {toIso} from '../../domain/rules/time';
import {getCoverPhotoUrl, getPhotoUrl} from '../photos/urls';
import type {PublishedTurf} from './publishedTurf';
import type {TurfRecord} from './queries';

/** The fields of a turf that its card shows. */
export type CardFields = Pick<
  PublishedTurf,
  keyof PublishedTurf & keyof TurfCard
> & {coverPhotoId?: string};

export function toTurfResponse(
  publicUrl: string,
  {photoIds, createdAt, ...fields}: TurfRecord,
): OwnerTurf {
  return {
    photoUrls: photoIds.map(id => getPhotoUrl(publicUrl, id, 'full')),
    coverPhotoUrl: getCoverPhotoUrl(publicUrl, photoIds[0]),
    createdAt: toIso(createdAt),
    ...fields,
  };
}

export function toTurfCardResponse(
  publicUrl: string,
  turf: CardFields,
): TurfCard {
  return {
    id: turf.id,
    name: turf.name,
    address: turf.address,
    city: turf.city,
    lat: turf.lat,
    lng: turf.lng,
    sports: turf.sports,
    facilities: turf.facilities,
    coverPhotoUrl: getCoverPhotoUrl(publicUrl, turf.coverPhotoId),
    pricePerHourBySport: turf.pricePerHourBySport,
    ratingAvg: turf.ratingAvg,
    ratingCount: turf.ratingCount,
  };
}
