// Published turfs in memory, for reads. A write must not use it, because it would index uncommitted rows.
import type {Database} from '../db/database';
import {createNotFoundError} from '../http/apiError';
import {AttributeIndex} from './attributeIndex';
import {FullyBookedIndex} from './fullyBookedIndex';
import {loadEntries, type IndexedTurf} from './indexedTurf';
import {LatitudeList} from './latitudeList';
import {PriceIndex} from './priceIndex';
import {getLastRevision, listTurfChanges} from './revisionQueries';
import {SortedPointList} from './sortedPointList';
import {getRatingRank} from './sortKeys';

export interface TurfIndex {
  db: Database;
  revision: number;
  byId: Map<string, IndexedTurf>;
  byLatitude: LatitudeList;
  byRatingRank: SortedPointList<IndexedTurf>;
  byLowestHourlyPrice: PriceIndex;
  attributes: AttributeIndex;
  /** Maintained by `getAvailabilityIndex`, like `fullyBooked`. */
  liveEventSequence: number;
  fullyBooked: FullyBookedIndex;
}

const indexByDatabase = new WeakMap<Database, TurfIndex>();

function createEmptyIndex(db: Database): TurfIndex {
  const index: TurfIndex = {
    db,
    revision: 0,
    byId: new Map(),
    byLatitude: new LatitudeList(),
    byRatingRank: new SortedPointList(({turf}) => getRatingRank(turf)),
    byLowestHourlyPrice: new PriceIndex(),
    attributes: new AttributeIndex(),
    liveEventSequence: 0,
    fullyBooked: new FullyBookedIndex(),
  };
  indexByDatabase.set(db, index);
  return index;
}

function applyTurfChanges(index: TurfIndex): void {
  const {db, byId} = index;
  const changes = listTurfChanges(db, index.revision);
  const oldEntries = changes.flatMap(({turfId}) => byId.get(turfId) ?? []);
  const newEntries = loadEntries(db, changes);
  for (const collection of [
    index.byLatitude,
    index.byRatingRank,
    index.byLowestHourlyPrice,
    index.attributes,
  ]) {
    oldEntries.forEach(entry => collection.removeItem(entry));
    collection.insertItems(newEntries);
  }
  oldEntries.forEach(entry => index.fullyBooked.removeItem(entry));
  oldEntries.forEach(entry => byId.delete(entry.turf.id));
  newEntries.forEach(entry => byId.set(entry.turf.id, entry));
}

/** Returns the index with every committed change applied. Call it inside `db.read`. */
export function getTurfIndex(db: Database): TurfIndex {
  const index = indexByDatabase.get(db) ?? createEmptyIndex(db);
  const lastRevision = getLastRevision(db);
  if (lastRevision !== index.revision) {
    applyTurfChanges(index);
    index.revision = lastRevision;
  }
  return index;
}

export function getIndexedTurf(index: TurfIndex, turfId: string): IndexedTurf {
  const entry = index.byId.get(turfId);
  if (!entry) {
    throw createNotFoundError('Turf', turfId);
  }
  return entry;
}
