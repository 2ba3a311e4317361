import type {TurfSchedule} from '../../domain/rules/schedule';
import type {Database} from '../db/database';
import {findPublishedTurf, type PublishedTurf} from '../turfs/publishedTurf';
import type {CardFields} from '../turfs/response';
import type {TurfChange} from './revisionQueries';
import {buildSearchText} from './searchText';
import type {ReservationSnapshot} from './snapshot';

/** The fields of a published turf that search and the slot grid read. */
export type ListedTurf = CardFields &
  TurfSchedule &
  Pick<PublishedTurf, 'ownerId'>;

type Interner = <Value>(value: Value) => Value;

export interface IndexedTurf {
  lat: number;
  lng: number;
  /** Unique, so it breaks every tie in a sort order. */
  rowNumber: number;
  turf: ListedTurf;
  searchText: string;
  /** Maintained by `getAvailabilityIndex`. */
  reservations: ReservationSnapshot | undefined;
  /** Set by the first search that lists the turf. */
  cardJson: string | undefined;
  /** Set by the first map that shows the turf. */
  pinJson: string | undefined;
}

/** Returns a function that maps equal JSON values to one object. Many turfs share hours and bands. */
function createInterner(): Interner {
  const valueByJson = new Map();
  return value => {
    const json = JSON.stringify(value);
    if (!valueByJson.has(json)) {
      valueByJson.set(json, value);
    }
    return valueByJson.get(json);
  };
}

function toListedTurf(turf: PublishedTurf, internValue: Interner): ListedTurf {
  return {
    id: turf.id,
    ownerId: turf.ownerId,
    sports: internValue(turf.sports),
    // A copy has no spare capacity.
    pitches: [...turf.pitches],
    openingHours: internValue(turf.openingHours),
    slotMinutes: turf.slotMinutes,
    pricePerHourBySport: turf.pricePerHourBySport,
    priceBands: turf.priceBands.map(internValue),
    facilities: internValue(turf.facilities),
    name: turf.name,
    address: turf.address,
    city: turf.city,
    lat: turf.lat,
    lng: turf.lng,
    coverPhotoId: turf.photoIds[0],
    ratingAvg: turf.ratingAvg,
    ratingCount: turf.ratingCount,
  };
}

/** Those of the changed turfs that are published. */
export function loadEntries(
  db: Database,
  changes: TurfChange[],
): IndexedTurf[] {
  const internValue = createInterner();
  return changes.flatMap(({turfId, rowNumber}) => {
    const turf = findPublishedTurf(db, turfId);
    if (!turf || rowNumber === null) {
      return [];
    }
    return {
      lat: turf.lat,
      lng: turf.lng,
      rowNumber,
      turf: toListedTurf(turf, internValue),
      searchText: buildSearchText(`${turf.name} ${turf.address} ${turf.city}`),
      reservations: undefined,
      cardJson: undefined,
      pinJson: undefined,
    };
  });
}
