import type {Database} from '../db/database';
import {findPublishedTurf, type PublishedTurf} from '../turfs/publishedTurf';
import type {TurfChange} from './revisionQueries';
import {buildSearchText} from './searchText';
import type {ReservationSnapshot} from './snapshot';

export interface IndexedTurf {
  lat: number;
  lng: number;
  /** Unique, so it breaks every tie in a sort order. */
  rowNumber: number;
  turf: PublishedTurf;
  searchText: string;
  /** Maintained by `getAvailabilityIndex`. */
  reservations: ReservationSnapshot | undefined;
  /** Set by the first search that lists the turf. */
  cardJson: string | undefined;
  /** Set by the first map that shows the turf. */
  pinJson: string | undefined;
}

/** Returns a function that maps equal JSON values to one object. Many turfs share hours and bands. */
function createInterner(): <Value>(value: Value) => Value {
  const valueByJson = new Map();
  return value => {
    const json = JSON.stringify(value);
    if (!valueByJson.has(json)) {
      valueByJson.set(json, value);
    }
    return valueByJson.get(json);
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
      turf: {
        ...turf,
        sports: internValue(turf.sports),
        facilities: internValue(turf.facilities),
        openingHours: internValue(turf.openingHours),
        priceBands: turf.priceBands.map(internValue),
      },
      searchText: buildSearchText(`${turf.name} ${turf.address} ${turf.city}`),
      reservations: undefined,
      cardJson: undefined,
      pinJson: undefined,
    };
  });
}
