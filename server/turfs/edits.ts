import type {FieldErrors} from '../../domain/api/errors';
import type {TurfFields} from '../../domain/api/ownerTurfs';
import {findTurfErrors} from '../../domain/rules/publishing';
import {
  restrictToSports,
  type Pitch,
  type PriceBand,
} from '../../domain/rules/schedule';
import type {DataContext} from '../context';
import type {Database} from '../db/database';
import {assertNoDeletionRequest} from '../deletion/access';
import {
  ApiError,
  assertNoFieldErrors,
  createFieldsError,
} from '../http/apiError';
import {findNearestPlace} from '../places/placeList';
import {listAllSports} from '../sports/queries';
import {assignPitchIds} from './pitches';
import {listStoredPitches} from './pitchQueries';
import {hasBookingHistory, type TurfRecord} from './queries';

export type TurfEdit = Partial<TurfFields>;

/** Matches by photo id, so that a URL stays valid when the server's public address changes. */
function resolvePhotoIds(photoUrls: string[], storedIds: string[]): string[] {
  const photoIds = photoUrls.map((url, index) => {
    const photoId = storedIds.find(id => url.includes(id));
    if (!photoId) {
      throw createFieldsError({[`photoUrls.${index}`]: 'Add this photo again'});
    }
    return photoId;
  });
  return [...new Set(photoIds)];
}

/** Maps the `pitchId` of each band in `edit` to its assigned id. Drops the stored bands of a removed pitch. */
function resolvePriceBands(
  edit: TurfEdit,
  storedBands: PriceBand[],
  pitches: Pitch[],
): PriceBand[] {
  if (!edit.priceBands) {
    return storedBands.filter(
      ({pitchId}) => !pitchId || pitches.some(({id}) => id === pitchId),
    );
  }
  const assignedIds = new Map(
    edit.pitches?.map(({id}, index) => [id, pitches[index]?.id]),
  );
  return edit.priceBands.map(band =>
    band.pitchId
      ? {...band, pitchId: assignedIds.get(band.pitchId) ?? band.pitchId}
      : band,
  );
}

function resolveCity({city, lat, lng}: TurfRecord): string {
  return city === '' && lat !== null && lng !== null
    ? findNearestPlace({lat, lng}).city
    : city;
}

function assertValidTurf(
  db: Database,
  turf: TurfRecord,
  previousSports: string[],
): void {
  const sports = listAllSports(db);
  const sportByCode = new Map(sports.map(sport => [sport.code, sport]));
  const errors: FieldErrors = findTurfErrors(turf, sports);
  const addedSports = turf.sports.filter(
    code => !previousSports.includes(code),
  );
  if (addedSports.some(code => !sportByCode.get(code)?.active)) {
    errors.sports = 'Choose sports from the list';
  }
  const unknownCode = Object.keys(turf.pricePerHourBySport).find(
    code => !sportByCode.has(code),
  );
  if (unknownCode) {
    errors[`pricePerHourBySport.${unknownCode}`] =
      'Choose a sport from the list';
  }
  // A booking always shows where its turf is.
  if (
    (turf.lat === null || turf.lng === null) &&
    hasBookingHistory(db, turf.id)
  ) {
    errors.lat = 'Keep the pin on the map, because this turf has bookings';
  }
  assertNoFieldErrors(errors);
}

/** Returns `stored` with `edit` applied, or throws when the result is invalid. */
export function applyTurfEdit(
  {db, clock}: DataContext,
  stored: TurfRecord,
  edit: TurfEdit,
): TurfRecord {
  const {photoUrls, status = stored.status, ...fields} = edit;
  if ((status === 'suspended') !== (stored.status === 'suspended')) {
    throw new ApiError(
      'turf_suspended',
      'Only the operator can set or lift the status "suspended"',
    );
  }
  if (status === 'published') {
    assertNoDeletionRequest(db, stored.ownerId);
  }
  const sports = [...new Set(edit.sports ?? stored.sports)];
  const retained = restrictToSports(stored, sports);
  const pitches = assignPitchIds(
    edit.pitches ?? retained.pitches,
    listStoredPitches(db, stored.id, clock.now()),
  );
  const turf: TurfRecord = {
    ...stored,
    ...fields,
    status,
    sports,
    pitches,
    facilities: [...new Set(edit.facilities ?? stored.facilities)],
    priceBands: resolvePriceBands(edit, retained.priceBands, pitches),
    photoIds: photoUrls
      ? resolvePhotoIds(photoUrls, stored.photoIds)
      : stored.photoIds,
  };
  assertValidTurf(db, turf, stored.sports);
  return {...turf, city: resolveCity(turf)};
}
