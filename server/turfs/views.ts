import type {OwnerTurf} from '../../domain/api/ownerTurfs';
import {toIso} from '../../domain/rules/time';
import {getCoverPhotoUrl, getPhotoUrl} from '../photos/urls';
import type {TurfRecord} from './queries';

export function toTurfView(
  publicUrl: string,
  {photoIds, createdAt, ...fields}: TurfRecord,
): OwnerTurf {
  return {
    ...fields,
    photoUrls: photoIds.map(id => getPhotoUrl(publicUrl, id, 'full')),
    coverPhotoUrl: getCoverPhotoUrl(publicUrl, photoIds[0]),
    createdAt: toIso(createdAt),
  };
}
