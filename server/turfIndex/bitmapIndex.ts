import {TypedFastBitSet} from 'typedfastbitset';

/** A set of turfs, with one bit for each `rowNumber`. */
export type RowSet = TypedFastBitSet;

const NO_ROWS: RowSet = new TypedFastBitSet();

/** The rows that have each key. */
export class BitmapIndex<Key> {
  private readonly rowsByKey = new Map<Key, RowSet>();

  /** The caller must not modify the result. */
  getRows(key: Key): RowSet {
    return this.rowsByKey.get(key) ?? NO_ROWS;
  }

  listKeys(): Key[] {
    return [...this.rowsByKey.keys()];
  }

  addRow(rowNumber: number, keys: Key[]): void {
    for (const key of keys) {
      if (!this.rowsByKey.has(key)) {
        this.rowsByKey.set(key, new TypedFastBitSet());
      }
      this.getRows(key).add(rowNumber);
    }
  }

  removeRow(rowNumber: number, keys: Key[]): void {
    for (const key of keys) {
      this.rowsByKey.get(key)?.remove(rowNumber);
    }
  }

  deleteKeys(keys: Key[]): void {
    keys.forEach(key => this.rowsByKey.delete(key));
  }
}
