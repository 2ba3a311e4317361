import {
  isInBounds,
  type Bounds,
  type Coordinates,
} from '../../domain/rules/geo';
import {findFirstIndex} from '../binarySearch';

/**
 * Items in ascending order of a numeric key. Coordinates are copied into parallel number arrays,
 * so that a scan skips the items outside its bounds without loading them from memory.
 */
export class SortedPointList<Item extends Coordinates> {
  private readonly items: Item[] = [];
  private readonly keys: number[] = [];
  private readonly lats: number[] = [];
  private readonly lngs: number[] = [];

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
    }
  }

  removeItem(item: Item): void {
    const key = this.getKey(item);
    const index = this.items.indexOf(
      item,
      this.countKeysBelow(key),
    );
    for (const column of [this.items, this.keys, this.lats, this.lngs]) {
      column.splice(index, 1);
    }
  }

  /** Calls `visitItem`, in key order, for each item inside `bounds` and the key range, until it returns false. */
  scanBounds(
    bounds: Bounds,
    visitItem: (item: Item, key: number) => boolean,
    minKey = -Infinity,
    maxKey = Infinity,
  ): void {
    const {items, keys, lats, lngs} = this;
    const endIndex = this.countKeysUpTo(maxKey);
    for (
      let index = this.countKeysBelow(minKey);
      index < endIndex;
      index++
    ) {
      if (
        isInBounds(lats[index]!, lngs[index]!, bounds) &&
        !visitItem(items[index]!, keys[index]!)
      ) {
        return;
      }
    }
  }

  private countKeysBelow(key: number): number {
    return findFirstIndex(this.keys.length, index => this.keys[index]! >= key);
  }

  private countKeysUpTo(key: number): number {
    return findFirstIndex(this.keys.length, index => this.keys[index]! > key);
  }
}
