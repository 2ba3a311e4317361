import type {Reservation} from '../../domain/rules/availability';
import {MINUTE_MS, type Interval} from '../../domain/rules/time';
import {BitmapIndex, type RowSet} from './bitmapIndex';
import type {IndexedTurf} from './indexedTurf';

const SAMPLE_PERIOD_MS = 30 * MINUTE_MS;

/** Sample `n` is the instant `n * SAMPLE_PERIOD_MS`. */
function listSamples({start, end}: Interval): number[] {
  const samples: number[] = [];
  for (
    let sample = Math.ceil(start / SAMPLE_PERIOD_MS);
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
    const {pitches} = entry.turf;
    const bookedPitchCounts = new Map<number, number>();
    const fullSamples: number[] = [];
    for (const reservation of reservations) {
      if (reservation.status === 'booked') {
        for (const sample of listSamples(reservation)) {
          const pitchCount = (bookedPitchCounts.get(sample) ?? 0) + 1;
          bookedPitchCounts.set(sample, pitchCount);
          if (pitchCount === pitches.length) {
            fullSamples.push(sample);
          }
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
