// Published turfs in memory. Each use first checks `turf_revisions`.
import assert from 'node:assert';
import type {Database} from '../db/database';
import type {ReservationSnapshot} from '../reservations/snapshot';
import {findPublishedTurf, type PublishedTurf} from './publishedTurf';
import {listTurfChanges, type TurfChange} from './revisionQueries';
import {buildSearchText} from './searchText';
import {SortedPointList} from './sortedPointList';

const MAX_RATING_HUNDREDTHS = 500;
const MAX_RATING_COUNT = 1e9;

/** Repeats the fields that a scan reads, so that rejecting a turf does not load `turf` from memory. */
export interface IndexedTurf {
  lat: number;
  lng: number;
  ratingRank: number;
  lowestHourlyPrice: number;
  searchText: string;
  sports: string[];
  /** Unique, so it breaks every tie in a sort order. */
  rowNumber: number;
  turf: PublishedTurf;
  /** Maintained by `getAvailabilityIndex`, like `liveEventSequence`. */
  reservations: ReservationSnapshot | undefined;
  /** Set by the first search that lists the turf. */
  cardJson: string | undefined;
}

export interface TurfIndex {
  revision: number;
  liveEventSequence: number;
  byId: Map<string, IndexedTurf>;
  byLatitude: SortedPointList<IndexedTurf>;
  byRatingRank: SortedPointList<IndexedTurf>;
  byLowestHourlyPrice: SortedPointList<IndexedTurf>;
}

const indexByDatabase = new WeakMap<Database, TurfIndex>();

/** A non-negative integer that is lower for a higher average, and then for more ratings. */
function getRatingRank({ratingAvg, ratingCount}: PublishedTurf): number {
  return (
    (MAX_RATING_HUNDREDTHS + 1 - Math.round(ratingAvg * 100)) *
      MAX_RATING_COUNT -
    ratingCount
  );
}

function getLowestHourlyPrice(turf: PublishedTurf): number {
  return Math.min(
    ...Object.values(turf.pricePerHourBySport),
    ...turf.priceBands.map(band => band.pricePerHour),
  );
}

function createEmptyIndex(db: Database): TurfIndex {
  const index: TurfIndex = {
    revision: 0,
    liveEventSequence: 0,
    byId: new Map(),
    byLatitude: new SortedPointList(entry => entry.lat),
    byRatingRank: new SortedPointList(entry => entry.ratingRank),
    byLowestHourlyPrice: new SortedPointList(entry => entry.lowestHourlyPrice),
  };
  indexByDatabase.set(db, index);
  return index;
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

function loadEntries(db: Database, changes: TurfChange[]): IndexedTurf[] {
  const internValue = createInterner();
  return changes.flatMap(({turfId, rowNumber}) => {
    const turf = findPublishedTurf(db, turfId);
    if (!turf || rowNumber === null) {
      return [];
    }
    const sports = internValue(turf.sports);
    const searchText = buildSearchText(
      `${turf.name} ${turf.address} ${turf.city}`,
    );
    return {
      lat: turf.lat,
      lng: turf.lng,
      ratingRank: getRatingRank(turf),
      lowestHourlyPrice: getLowestHourlyPrice(turf),
      searchText,
      sports,
      rowNumber,
      turf: {
        ...turf,
        sports,
        facilities: internValue(turf.facilities),
        openingHours: internValue(turf.openingHours),
        priceBands: turf.priceBands.map(internValue),
      },
      reservations: undefined,
      cardJson: undefined,
    };
  });
}

/** Returns the index with every committed change applied. */
export function getTurfIndex(db: Database): TurfIndex {
  assert(
    !db.connection.inTransaction,
    'getTurfIndex must not read uncommitted rows',
  );
  const index = indexByDatabase.get(db) ?? createEmptyIndex(db);
  const changes = listTurfChanges(db, index.revision);
  if (changes.length === 0) {
    return index;
  }
  const newEntries = db.read(() => loadEntries(db, changes));
  const oldEntries = changes.flatMap(
    ({turfId}) => index.byId.get(turfId) ?? [],
  );
  for (const list of [
    index.byLatitude,
    index.byRatingRank,
    index.byLowestHourlyPrice,
  ]) {
    oldEntries.forEach(entry => list.removeItem(entry));
    list.insertItems(newEntries);
  }
  oldEntries.forEach(entry => index.byId.delete(entry.turf.id));
  newEntries.forEach(entry => index.byId.set(entry.turf.id, entry));
  index.revision = changes.reduce(
    (latest, {revision}) => Math.max(latest, revision),
    0,
  );
  return index;
}
