import {
  quoteRun,
  type Reservation,
  type RunRejection,
  type RunRequest,
} from '../../domain/rules/availability';
import {LIMITS} from '../../domain/rules/limits';
import type {TurfSchedule} from '../../domain/rules/schedule';
import {isSameInterval} from '../../domain/rules/time';
import {ApiError} from '../http/apiError';
import type {BookingSchedule} from './queries';

const REJECTION_MESSAGES: Record<RunRejection, string> = {
  sport_not_offered: 'sport is not offered at this turf',
  pitch_not_offered: 'pitchId is not a pitch of this turf for this sport',
  slot_started: 'start must be in the future',
  too_long: `end must be at most ${LIMITS.maxBookingMinutes} minutes after start`,
  too_far_ahead: `start must be at most ${LIMITS.maxDaysAhead} days ahead`,
  outside_hours:
    'start and end must bound whole slots within the opening hours',
  slot_taken: 'Slot just taken: no pitch is free from start to end',
};

export function isSameRun(
  first: RunRequest & {turfId: string},
  second: RunRequest & {turfId: string},
): boolean {
  return (
    first.turfId === second.turfId &&
    first.sport === second.sport &&
    isSameInterval(first, second)
  );
}

export function createRejectionError(rejection: RunRejection): ApiError {
  return new ApiError(rejection, REJECTION_MESSAGES[rejection]);
}

/** Chooses the pitch and price for `request`, or throws the reason why it cannot be held. */
export function quoteSchedule(
  turf: TurfSchedule,
  request: RunRequest,
  reservations: Reservation[],
  now: number,
): BookingSchedule {
  const quote = quoteRun(turf, request, reservations, now);
  if (typeof quote === 'string') {
    throw createRejectionError(quote);
  }
  return {
    start: request.start,
    end: request.end,
    pitchId: quote.pitchId,
    gridDay: quote.dayStart,
    amount: quote.amount,
  };
}
