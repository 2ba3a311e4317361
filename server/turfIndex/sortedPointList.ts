import {
  isInBounds,
  type Bounds,
  type Coordinates,
} from '../../domain/rules/geo';
import {findFirstIndex} from './binarySearch';
import type {RowSet} from './bitmapIndex';

export interface Point<Item> extends Coordinates {
  item: Item;
  key: number;
}

/** The items that a scan returns. */
export interface ScanFilter {
  rows: RowSet;
  bounds: Bounds;
  excludedBounds?: Bounds;
}

/**
 * Items in ascending order of a numeric key. The fields that a scan filters by are copied into parallel
 * number arrays, so that it skips an item without loading it from memory.
 */
export class SortedPointList<Item extends Coordinates & {rowNumber: number}> {
  protected readonly items: Item[] = [];
  private readonly keys: number[] = [];
  private readonly lats: number[] = [];
  private readonly lngs: number[] = [];
  protected readonly rowNumbers: number[] = [];

  constructor(private readonly getKey: (item: Item) => number) {}

  insertItems(items: Item[]): void {
    // In key order, so that filling an empty list only appends.
    const keyedItems = items
      .map(item => ({item, key: this.getKey(item)}))
      .sort((first, second) => first.key - second.key);
    for (const {item, key} of keyedItems) {
      const index = this.countKeysUpTo(key);
      this.items.splice(index, 0, item);
      this.keys.splice(index, 0, key);
      this.lats.splice(index, 0, item.lat);
      this.lngs.splice(index, 0, item.lng);
      this.rowNumbers.splice(index, 0, item.rowNumber);
    }
  }

  removeItem(item: Item): void {
    const key = this.getKey(item);
    const index = this.items.indexOf(item, this.countKeysBelow(key));
    for (const column of [
      this.items,
      this.keys,
      this.lats,
      this.lngs,
      this.rowNumbers,
    ]) {
      column.splice(index, 1);
    }
  }

  /** The next `itemCount` items with a key above `key`, and any that tie with the last. */
  listBatchAfter(
    filter: ScanFilter,
    key: number,
    itemCount: number,
  ): Point<Item>[] {
    const startIndex = this.countKeysUpTo(key);
    return this.toPoints(
      this.scanIndexRange(filter, startIndex, this.keys.length, itemCount),
    );
  }

  /** The indexes of the items with a key from `minKey` to `maxKey`. */
  protected scanKeyRange(
    filter: ScanFilter,
    minKey: number,
    maxKey: number,
  ): number[] {
    const startIndex = this.countKeysBelow(minKey);
    return this.scanIndexRange(filter, startIndex, this.countKeysUpTo(maxKey));
  }

  private scanIndexRange(
    {rows, bounds, excludedBounds}: ScanFilter,
    startIndex: number,
    endIndex: number,
    itemCount = Infinity,
  ): number[] {
    const {keys, lats, lngs, rowNumbers} = this;
    const indexes: number[] = [];
    for (let index = startIndex; index < endIndex; index++) {
      if (indexes.length >= itemCount && keys[index] !== keys[index - 1]) {
        break;
      }
      if (!rows.has(rowNumbers[index]!)) {
        continue;
      }
      const lat = lats[index]!;
      const lng = lngs[index]!;
      if (
        isInBounds(lat, lng, bounds) &&
        !(excludedBounds && isInBounds(lat, lng, excludedBounds))
      ) {
        indexes.push(index);
      }
    }
    return indexes;
  }

  protected toPoints(indexes: number[]): Point<Item>[] {
    return indexes.map(index => ({
      item: this.items[index]!,
      key: this.keys[index]!,
      lat: this.lats[index]!,
      lng: this.lngs[index]!,
    }));
  }

  private countKeysBelow(key: number): number {
    return findFirstIndex(this.keys.length, index => this.keys[index]! >= key);
  }

  private countKeysUpTo(key: number): number {
    return findFirstIndex(this.keys.length, index => this.keys[index]! > key);
  }
}
