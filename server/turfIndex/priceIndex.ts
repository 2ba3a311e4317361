import type {IndexedTurf} from './indexedTurf';
import {SortedPointList} from './sortedPointList';
import {getLowestHourlyPrice} from './sortKeys';

/** Turfs in order of their lowest hourly price: one list for each sport, and one for any sport. */
export class PriceIndex {
  private readonly listBySport = new Map<
    string | undefined,
    SortedPointList<IndexedTurf>
  >();

  /** Returns undefined when no turf has offered `sport`. */
  findList(sport?: string): SortedPointList<IndexedTurf> | undefined {
    return this.listBySport.get(sport);
  }

  insertItems(entries: IndexedTurf[]): void {
    this.getOrCreateList().insertItems(entries);
    for (const sport of new Set(entries.flatMap(({turf}) => turf.sports))) {
      this.getOrCreateList(sport).insertItems(
        entries.filter(({turf}) => turf.sports.includes(sport)),
      );
    }
  }

  removeItem(entry: IndexedTurf): void {
    for (const sport of [undefined, ...entry.turf.sports]) {
      this.findList(sport)?.removeItem(entry);
    }
  }

  private getOrCreateList(sport?: string): SortedPointList<IndexedTurf> {
    const list =
      this.findList(sport) ??
      new SortedPointList<IndexedTurf>(({turf}) =>
        getLowestHourlyPrice(turf, sport),
      );
    this.listBySport.set(sport, list);
    return list;
  }
}
