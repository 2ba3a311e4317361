import {crc32} from 'node:zlib';
import {TypedFastBitSet} from 'typedfastbitset';
import {listSlotIntervals} from '../../domain/rules/slots';
import {
  DAY_MS,
  MINUTE_MS,
  WEEKDAYS,
  WEEK_MS,
  getDayStart,
} from '../../domain/rules/time';
import {BitmapIndex, type RowSet} from './bitmapIndex';
import type {IndexedTurf} from './indexedTurf';

const MAX_PREFIX_LENGTH = 4;
// Prefixes share buckets, so that no choice of turf names can grow the index without bound.
const PREFIX_BUCKET_COUNT = 2048;

/** What a turf must have in order to match a search. */
interface RequiredAttributes {
  sports: string[];
  facilities: string[];
  wordPrefixes: string[];
  /** Instants at which a slot starts or ends. */
  slotBoundaries: number[];
}

type AttributeKey = string | number;

function getMinuteOfWeek(instant: number): number {
  return (instant % WEEK_MS) / MINUTE_MS;
}

function getPrefixBucket(prefix: string): number {
  return crc32(prefix.slice(0, MAX_PREFIX_LENGTH)) % PREFIX_BUCKET_COUNT;
}

function listKeys(attributes: RequiredAttributes): AttributeKey[] {
  return [
    ...attributes.sports.map(sport => `sport:${sport}`),
    ...attributes.facilities.map(facility => `facility:${facility}`),
    ...attributes.wordPrefixes.map(prefix => `word:${getPrefixBucket(prefix)}`),
    ...attributes.slotBoundaries.map(getMinuteOfWeek),
  ];
}

function listPrefixes(word: string): string[] {
  const length = Math.min(word.length, MAX_PREFIX_LENGTH);
  return Array.from({length}, (_, index) => word.slice(0, index + 1));
}

/** The boundaries of one arbitrary week, because they repeat weekly. */
function listSlotBoundaries({turf}: IndexedTurf): number[] {
  const boundaries: number[] = [];
  for (const dayIndex of WEEKDAYS) {
    const dayStart = getDayStart(WEEK_MS + dayIndex * DAY_MS);
    for (const {start, end} of listSlotIntervals(turf, dayStart)) {
      if (start !== boundaries.at(-1)) {
        boundaries.push(start);
      }
      boundaries.push(end);
    }
  }
  return boundaries;
}

function listTurfKeys(entry: IndexedTurf): AttributeKey[] {
  return listKeys({
    sports: entry.turf.sports,
    facilities: entry.turf.facilities,
    wordPrefixes: entry.searchText.split(' ').flatMap(listPrefixes),
    slotBoundaries: listSlotBoundaries(entry),
  });
}

/** Narrows a search by the attributes of turfs that do not depend on reservations. */
export class AttributeIndex {
  readonly allRows: RowSet = new TypedFastBitSet();
  private readonly bitmaps = new BitmapIndex<AttributeKey>();

  insertItems(entries: IndexedTurf[]): void {
    for (const entry of entries) {
      this.allRows.add(entry.rowNumber);
      this.bitmaps.addRow(entry.rowNumber, listTurfKeys(entry));
    }
  }

  removeItem(entry: IndexedTurf): void {
    this.allRows.remove(entry.rowNumber);
    this.bitmaps.removeRow(entry.rowNumber, listTurfKeys(entry));
  }

  /** A new set of every turf that has all of `attributes`. It can also hold turfs that lack a word prefix. */
  selectRows(attributes: RequiredAttributes): RowSet {
    const rows = this.allRows.clone();
    for (const key of listKeys(attributes)) {
      rows.intersection(this.bitmaps.getRows(key));
    }
    return rows;
  }

  hasSlotBoundary(rows: RowSet, instant: number): boolean {
    return rows.intersects(this.bitmaps.getRows(getMinuteOfWeek(instant)));
  }
}
