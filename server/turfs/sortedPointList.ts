import {
  isInBounds,
  type Bounds,
  type Coordinates,
} from '../../domain/rules/geo';
import {findFirstIndex} from '../binarySearch';

export interface Point<Item> extends Coordinates {
  item: Item;
}

/**
 * Items in ascending order of a numeric key. Coordinates are copied into parallel number arrays,
 * so that a scan skips the items outside its bounds without loading them from memory.
 */
export class SortedPointList<Item extends Coordinates> {
  private readonly items: Item[] = [];
  private readonly keys: number[] = [];
  private readonly lats: number[] = [];
  private readonly lngs: number[] = [];

  constructor(readonly getKey: (item: Item) => number) {}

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
    }
  }

  removeItem(item: Item): void {
    const key = this.getKey(item);
    const index = this.items.indexOf(item, this.countKeysBelow(key));
    for (const column of [this.items, this.keys, this.lats, this.lngs]) {
      column.splice(index, 1);
    }
  }

  /** The items inside `bounds` with a key from `minKey` to `maxKey`. */
  listKeyRange(
    bounds: Bounds,
    minKey: number,
    maxKey: number,
    excludedBounds?: Bounds,
  ): Point<Item>[] {
    return this.scanRange(
      bounds,
      this.countKeysBelow(minKey),
      this.countKeysUpTo(maxKey),
      Infinity,
      excludedBounds,
    );
  }

  /** The next `itemCount` items inside `bounds` with a key above `key`, and any that tie with the last. */
  listBatchAfter(
    bounds: Bounds,
    key: number,
    itemCount: number,
  ): Point<Item>[] {
    return this.scanRange(
      bounds,
      this.countKeysUpTo(key),
      this.keys.length,
      itemCount,
    );
  }

  private scanRange(
    bounds: Bounds,
    startIndex: number,
    endIndex: number,
    itemCount: number,
    excludedBounds?: Bounds,
  ): Point<Item>[] {
    const {items, keys, lats, lngs} = this;
    const matches: Point<Item>[] = [];
    for (let index = startIndex; index < endIndex; index++) {
      if (matches.length >= itemCount && keys[index] !== keys[index - 1]) {
        break;
      }
      const lat = lats[index]!;
      const lng = lngs[index]!;
      if (
        isInBounds(lat, lng, bounds) &&
        !(excludedBounds && isInBounds(lat, lng, excludedBounds))
      ) {
        matches.push({item: items[index]!, lat, lng});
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
