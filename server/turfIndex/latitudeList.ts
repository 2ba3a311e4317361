import {TypedFastBitSet} from 'typedfastbitset';
import type {RowSet} from './bitmapIndex';
import type {IndexedTurf} from './indexedTurf';
import {SortedPointList, type Point, type ScanFilter} from './sortedPointList';

/** Turfs from south to north, so that a scan reads only the latitudes of its bounds. */
export class LatitudeList extends SortedPointList<IndexedTurf> {
  constructor() {
    super(entry => entry.lat);
  }

  listPoints(filter: ScanFilter): Point<IndexedTurf>[] {
    return this.toPoints(this.scanBounds(filter));
  }

  /** The same turfs as `listPoints`, without an object for each. */
  listEntries(filter: ScanFilter): IndexedTurf[] {
    return this.scanBounds(filter).map(index => this.items[index]!);
  }

  /** The same turfs as `listPoints`, as a set. */
  selectRows(filter: ScanFilter): RowSet {
    const rows = new TypedFastBitSet();
    for (const index of this.scanBounds(filter)) {
      rows.add(this.rowNumbers[index]!);
    }
    return rows;
  }

  private scanBounds(filter: ScanFilter): number[] {
    return this.scanKeyRange(filter, filter.bounds.south, filter.bounds.north);
  }
}
