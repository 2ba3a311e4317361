import type {Reservation} from '../../domain/rules/availability';
import type {Pitch} from '../../domain/rules/schedule';
import type {Interval} from '../../domain/rules/time';
import {findFirstIndex} from '../binarySearch';
import type {Database} from '../db/database';
import {listUnfinishedReservations} from './queries';

const NUMBERS_PER_RESERVATION = 4;

/** One turf's unfinished reservations, packed so that those of every turf fit in memory. */
export class ReservationSnapshot {
  /** For each reservation, in start order: start, end, pitch index, and 1 if it is a hold. */
  private readonly numbers: Float64Array;
  private firstHoldExpiry = Infinity;
  private longestDurationMs = 0;

  constructor(
    db: Database,
    turfId: string,
    private readonly pitches: Pitch[],
    private readonly takenAt: number,
  ) {
    const numbers: number[] = [];
    for (const [start, end, pitchId, expiresAt] of listUnfinishedReservations(
      db,
      turfId,
      takenAt,
    )) {
      const pitchIndex = pitches.findIndex(({id}) => id === pitchId);
      if (pitchIndex !== -1) {
        numbers.push(start, end, pitchIndex, Number(expiresAt !== null));
      }
      this.longestDurationMs = Math.max(this.longestDurationMs, end - start);
      this.firstHoldExpiry = Math.min(
        this.firstHoldExpiry,
        expiresAt ?? Infinity,
      );
    }
    this.numbers = new Float64Array(numbers);
  }

  /** False once one of its holds has lapsed, which needs no write to the database. */
  isValidAt(now: number): boolean {
    return now >= this.takenAt && now < this.firstHoldExpiry;
  }

  listOverlapping(interval: Interval): Reservation[] {
    const {numbers, pitches} = this;
    const earliestStart = interval.start - this.longestDurationMs;
    const skippedCount = findFirstIndex(
      numbers.length / NUMBERS_PER_RESERVATION,
      count => numbers[count * NUMBERS_PER_RESERVATION]! > earliestStart,
    );
    const reservations: Reservation[] = [];
    for (
      let index = skippedCount * NUMBERS_PER_RESERVATION;
      index < numbers.length && numbers[index]! < interval.end;
      index += NUMBERS_PER_RESERVATION
    ) {
      const end = numbers[index + 1]!;
      if (end > interval.start) {
        const pitchId = pitches[numbers[index + 2]!]!.id;
        const status = numbers[index + 3] ? 'held' : 'booked';
        reservations.push({pitchId, start: numbers[index]!, end, status});
      }
    }
    return reservations;
  }
}
