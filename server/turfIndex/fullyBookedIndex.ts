import type {Reservation} from '../../domain/rules/availability';
import {MINUTE_MS, type Interval} from '../../domain/rules/time';
import {BitmapIndex, type RowSet} from './bitmapIndex';
import type {IndexedTurf} from './indexedTurf';

const SAMPLE_PERIOD_MS = 30 * MINUTE_MS;

/** The samples that overlap the interval. Sample `n` is the minute that starts at `n * SAMPLE_PERIOD_MS`. */
function listSamples({start, end}: Interval): number[] {
  const samples: number[] = [];
  for (
    let sample = Math.floor((start - MINUTE_MS) / SAMPLE_PERIOD_MS) + 1;
    sample * SAMPLE_PERIOD_MS < end;
    sample++
  ) {
    samples.push(sample);
  }
  return samples;
}

/**
 * The turfs whose pitches are all booked or blocked, sampled every half hour. It only rules turfs out
 * of a search, so a missing bit costs time and cannot show a taken slot as free.
 */
export class FullyBookedIndex {
  private readonly bitmaps = new BitmapIndex<number>();
  private firstSample = 0;

  /** Ignores holds, because they expire without a write. */
  addTurf(entry: IndexedTurf, reservations: Reservation[], now: number): void {
    this.deletePastSamples(now);
    const pitchIdsBySample = new Map<number, Set<string>>();
    const fullSamples: number[] = [];
    for (const reservation of reservations.filter(
      ({status}) => status === 'booked',
    )) {
      for (const sample of listSamples(reservation)) {
        const pitchIds = pitchIdsBySample.get(sample) ?? new Set();
        pitchIdsBySample.set(sample, pitchIds.add(reservation.pitchId));
        if (pitchIds.size === entry.turf.pitches.length) {
          fullSamples.push(sample);
        }
      }
    }
    this.bitmaps.addRow(entry.rowNumber, fullSamples);
  }

  removeInterval(entry: IndexedTurf, interval: Interval): void {
    this.bitmaps.removeRow(entry.rowNumber, listSamples(interval));
  }

  removeItem(entry: IndexedTurf): void {
    this.bitmaps.removeRow(entry.rowNumber, this.bitmaps.listKeys());
  }

  /** Removes from `rows` the turfs that are fully booked at some sample in `interval`. */
  excludeFrom(rows: RowSet, interval: Interval): void {
    for (const sample of listSamples(interval)) {
      rows.difference(this.bitmaps.getRows(sample));
    }
  }

  private deletePastSamples(now: number): void {
    const firstSample = Math.ceil(now / SAMPLE_PERIOD_MS);
    if (firstSample !== this.firstSample) {
      this.firstSample = firstSample;
      this.bitmaps.deleteKeys(
        this.bitmaps.listKeys().filter(sample => sample < firstSample),
      );
    }
  }
}
