import type {Reservation} from '../../domain/rules/availability';
import type {Pitch} from '../../domain/rules/schedule';
import {MINUTE_MS, type Interval} from '../../domain/rules/time';
import type {Database} from '../db/database';
import {listUnfinishedReservations} from '../reservations/queries';
import {findFirstIndex} from './binarySearch';

const VALUES_PER_RESERVATION = 4;

/** One turf's unfinished reservations, packed so that those of every turf fit in memory. */
export class ReservationSnapshot {
  /**
   * For each reservation, in start order: start, end, pitch index, and 1 if it is a hold. The times are
   * epoch minutes, rounded outwards, which changes no overlap with a slot.
   */
  private readonly packedValues: Int32Array;
  private firstHoldExpiry = Infinity;
  private longestMinutes = 0;

  constructor(
    db: Database,
    turfId: string,
    private readonly pitches: Pitch[],
    private readonly createdAt: number,
  ) {
    const packedValues: number[] = [];
    const rows = listUnfinishedReservations(db, turfId, createdAt);
    for (const [start, end, pitchId, expiresAt] of rows) {
      const startMinute = Math.floor(start / MINUTE_MS);
      const endMinute = Math.ceil(end / MINUTE_MS);
      const pitchIndex = pitches.findIndex(({id}) => id === pitchId);
      if (pitchIndex !== -1) {
        packedValues.push(
          startMinute,
          endMinute,
          pitchIndex,
          Number(expiresAt !== null),
        );
      }
      this.longestMinutes = Math.max(
        this.longestMinutes,
        endMinute - startMinute,
      );
      this.firstHoldExpiry = Math.min(
        this.firstHoldExpiry,
        expiresAt ?? Infinity,
      );
    }
    this.packedValues = new Int32Array(packedValues);
  }

  /** False once one of its holds has expired, which needs no write to the database. */
  isValidAt(now: number): boolean {
    return now >= this.createdAt && now < this.firstHoldExpiry;
  }

  listOverlappingReservations(interval: Interval): Reservation[] {
    const {packedValues, pitches} = this;
    const startMinute = interval.start / MINUTE_MS;
    const endMinute = interval.end / MINUTE_MS;
    const earliestMinute = startMinute - this.longestMinutes;
    const skippedCount = findFirstIndex(
      packedValues.length / VALUES_PER_RESERVATION,
      reservationIndex =>
        packedValues[reservationIndex * VALUES_PER_RESERVATION]! >
        earliestMinute,
    );
    const reservations: Reservation[] = [];
    for (
      let index = skippedCount * VALUES_PER_RESERVATION;
      index < packedValues.length && packedValues[index]! < endMinute;
      index += VALUES_PER_RESERVATION
    ) {
      if (packedValues[index + 1]! > startMinute) {
        reservations.push({
          pitchId: pitches[packedValues[index + 2]!]!.id,
          start: packedValues[index]! * MINUTE_MS,
          end: packedValues[index + 1]! * MINUTE_MS,
          status: packedValues[index + 3] ? 'held' : 'booked',
        });
      }
    }
    return reservations;
  }
}
