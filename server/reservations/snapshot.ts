import type {Reservation} from '../../domain/rules/availability';
import type {Pitch} from '../../domain/rules/schedule';
import type {Interval} from '../../domain/rules/time';
import {findFirstIndex} from '../binarySearch';
import type {Database} from '../db/database';
import {listUnfinishedReservations} from './queries';

const VALUES_PER_RESERVATION = 4;

/** One turf's unfinished reservations, packed so that those of every turf fit in memory. */
export class ReservationSnapshot {
  /** For each reservation, in start order: start, end, pitch index, and 1 if it is a hold. */
  private readonly packedValues: Float64Array;
  private firstHoldExpiry = Infinity;
  private longestDurationMs = 0;

  constructor(
    db: Database,
    turfId: string,
    private readonly pitches: Pitch[],
    private readonly createdAt: number,
  ) {
    const packedValues: number[] = [];
    for (const [start, end, pitchId, expiresAt] of listUnfinishedReservations(
      db,
      turfId,
      createdAt,
    )) {
      const pitchIndex = pitches.findIndex(({id}) => id === pitchId);
      if (pitchIndex !== -1) {
        packedValues.push(start, end, pitchIndex, Number(expiresAt !== null));
      }
      this.longestDurationMs = Math.max(this.longestDurationMs, end - start);
      this.firstHoldExpiry = Math.min(
        this.firstHoldExpiry,
        expiresAt ?? Infinity,
      );
    }
    this.packedValues = new Float64Array(packedValues);
  }

  /** False once one of its holds has expired, which needs no write to the database. */
  isValidAt(now: number): boolean {
    return now >= this.createdAt && now < this.firstHoldExpiry;
  }

  listOverlappingReservations(interval: Interval): Reservation[] {
    const {packedValues, pitches} = this;
    const earliestStart = interval.start - this.longestDurationMs;
    const skippedCount = findFirstIndex(
      packedValues.length / VALUES_PER_RESERVATION,
      reservationIndex =>
        packedValues[reservationIndex * VALUES_PER_RESERVATION]! >
        earliestStart,
    );
    const reservations: Reservation[] = [];
    for (
      let index = skippedCount * VALUES_PER_RESERVATION;
      index < packedValues.length && packedValues[index]! < interval.end;
      index += VALUES_PER_RESERVATION
    ) {
      const end = packedValues[index + 1]!;
      if (end > interval.start) {
        const pitchId = pitches[packedValues[index + 2]!]!.id;
        const status = packedValues[index + 3] ? 'held' : 'booked';
        reservations.push({pitchId, start: packedValues[index]!, end, status});
      }
    }
    return reservations;
  }
}
