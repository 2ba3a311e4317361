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
  rowNumber: number;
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
  private readonly items: Item[] = [];
  private readonly keys: number[] = [];
  private readonly lats: number[] = [];
  private readonly lngs: number[] = [];
  private readonly rowNumbers: number[] = [];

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

  /** The items with a key from `minKey` to `maxKey`. */
  listKeyRange(
    filter: ScanFilter,
    minKey: number,
    maxKey: number,
  ): Point<Item>[] {
    return this.scanRange(
      filter,
      this.countKeysBelow(minKey),
      this.countKeysUpTo(maxKey),
      Infinity,
    );
  }

  /** The next `itemCount` items with a key above `key`, and any that tie with the last. */
  listBatchAfter(
    filter: ScanFilter,
    key: number,
    itemCount: number,
  ): Point<Item>[] {
    return this.scanRange(
      filter,
      this.countKeysUpTo(key),
      this.keys.length,
      itemCount,
    );
  }

  private scanRange(
    {rows, bounds, excludedBounds}: ScanFilter,
    startIndex: number,
    endIndex: number,
    itemCount: number,
  ): Point<Item>[] {
    const {items, keys, lats, lngs, rowNumbers} = this;
    const matches: Point<Item>[] = [];
    for (let index = startIndex; index < endIndex; index++) {
      if (matches.length >= itemCount && keys[index] !== keys[index - 1]) {
        break;
      }
      const lat = lats[index]!;
      const lng = lngs[index]!;
      if (
        isInBounds(lat, lng, bounds) &&
        rows.has(rowNumbers[index]!) &&
        !(excludedBounds && isInBounds(lat, lng, excludedBounds))
      ) {
        matches.push({
          item: items[index]!,
          key: keys[index]!,
          rowNumber: rowNumbers[index]!,
          lat,
          lng,
        });
      }
    }
    return matches;
  }

  private countKeysBelow(key: number): number {
    return findFirstIndex(this.keys.length, index => this.keys[index]! >= key);
  }

  private countKeysUpTo(key: number): number {
    return findFirstIndex(this.keys.length, index => this.keys[index]! > key);
  }
}
