import {LIMITS} from './limits';
import {quoteCheapestPitch, type PitchQuote} from './price';
import {listPitchesForSport, type TurfSchedule} from './schedule';
import {findSlotRun, listSlotIntervals} from './slots';
import {
  DAY_MS,
  MINUTE_MS,
  getDayStart,
  isOverlapping,
  type Interval,
} from './time';

/** Time on a pitch that is taken by a live hold, a booking or a block. */
export interface Reservation extends Interval {
  pitchId: string;
  status: 'held' | 'booked';
}

export interface RunRequest extends Interval {
  sport: string;
  pitchId?: string;
}

export type RunRejection =
  | 'sport_not_offered'
  | 'pitch_not_offered'
  | 'slot_started'
  | 'too_long'
  | 'too_far_ahead'
  | 'outside_hours'
  | 'slot_taken';

export interface RunQuote extends PitchQuote {
  dayStart: number;
}

export interface GridSlot extends Interval {
  status: 'free' | 'held' | 'booked';
  freePitchIds: string[];
  price?: number;
}

function getLastBookableDayStart(now: number): number {
  return getDayStart(now) + LIMITS.maxDaysAhead * DAY_MS;
}

/** No run that starts outside this interval can be held. */
export function getBookableWindow(now: number): Interval {
  // The last day's grid can run into the day after it.
  return {start: now, end: getLastBookableDayStart(now) + 2 * DAY_MS};
}

export function isRunTooLong(run: Interval): boolean {
  return run.end - run.start > LIMITS.maxBookingMinutes * MINUTE_MS;
}

function filterFreePitchIds(
  pitchIds: string[],
  interval: Interval,
  reservations: Reservation[],
): string[] {
  return pitchIds.filter(
    pitchId =>
      !reservations.some(
        reservation =>
          reservation.pitchId === pitchId &&
          isOverlapping(reservation, interval),
      ),
  );
}

/**
 * Decides whether `request` can be held, on which pitch and at what price. Holds, moves, search
 * and alerts all call it, so they cannot disagree.
 */
export function quoteRun(
  turf: TurfSchedule,
  request: RunRequest,
  reservations: Reservation[],
  now: number,
): RunQuote | RunRejection {
  const sportPitchIds = listPitchesForSport(turf, request.sport).map(
    pitch => pitch.id,
  );
  if (sportPitchIds.length === 0) {
    return 'sport_not_offered';
  }
  if (request.pitchId && !sportPitchIds.includes(request.pitchId)) {
    return 'pitch_not_offered';
  }
  if (request.start <= now) {
    return 'slot_started';
  }
  if (isRunTooLong(request)) {
    return 'too_long';
  }
  const run = findSlotRun(turf, request);
  if (!run) {
    return 'outside_hours';
  }
  if (run.dayStart > getLastBookableDayStart(now)) {
    return 'too_far_ahead';
  }
  const freePitchIds = filterFreePitchIds(
    request.pitchId ? [request.pitchId] : sportPitchIds,
    run,
    reservations,
  );
  const quote = quoteCheapestPitch(
    turf,
    request.sport,
    freePitchIds,
    run.segments,
  );
  return quote
    ? {pitchId: quote.pitchId, amount: quote.amount, dayStart: run.dayStart}
    : 'slot_taken';
}

/** A slot with no free pitch is `held` while some pitch is taken only by holds. */
function getTakenStatus(
  pitchIds: string[],
  slot: Interval,
  reservations: Reservation[],
): Reservation['status'] {
  const booked = reservations.filter(
    reservation => reservation.status === 'booked',
  );
  return filterFreePitchIds(pitchIds, slot, booked).length > 0
    ? 'held'
    : 'booked';
}

/** The player's grid for one day, without slots that have started. `sport` adds prices. */
export function buildSlotGrid(
  turf: TurfSchedule,
  {dayStart, sport}: {dayStart: number; sport?: string},
  reservations: Reservation[],
  now: number,
): GridSlot[] {
  const pitchIds = listPitchesForSport(turf, sport).map(pitch => pitch.id);
  if (pitchIds.length === 0 || dayStart > getLastBookableDayStart(now)) {
    return [];
  }
  return listSlotIntervals(turf, dayStart)
    .filter(slot => slot.start > now)
    .map(slot => {
      const {start, end} = slot;
      const freePitchIds = filterFreePitchIds(pitchIds, slot, reservations);
      const isFree = freePitchIds.length > 0;
      const quote = sport
        ? quoteCheapestPitch(turf, sport, isFree ? freePitchIds : pitchIds, [
            {start, end, dayStart},
          ])
        : null;
      const status = isFree
        ? 'free'
        : getTakenStatus(pitchIds, slot, reservations);
      return {start, end, status, freePitchIds, price: quote?.amount};
    });
}
