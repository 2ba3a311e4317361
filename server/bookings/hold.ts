import {randomInt} from 'node:crypto';
import {uuidv7} from 'uuidv7';
import type {RunRequest} from '../../domain/rules/availability';
import {getHoldExpiry} from '../../domain/rules/booking';
import {LIMITS} from '../../domain/rules/limits';
import type {DataContext} from '../context';
import type {Database} from '../db/database';
import {assertNoDeletionRequest} from '../deletion/access';
import {ApiError} from '../http/apiError';
import {listReservations} from '../reservations/queries';
import {getBookableTurf} from '../turfs/access';
import type {PublishedTurf} from '../turfs/publishedTurf';
import {assertWithinHoldLimits} from './holdLimits';
import {
  findBooking,
  isCodeTaken,
  type BookingRecord,
  type NewHold,
} from './queries';
import {isSameRun, quoteSchedule} from './quote';
import {insertHold} from './writeQueries';

// Omits 0, O, 1, I and L, which are confused when a code is read out.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

interface HoldRequest extends RunRequest {
  id?: string;
  turfId: string;
}

export interface CreatedHold {
  hold: NewHold;
  turf: PublishedTurf;
}

function generateBookingCode(db: Database, turfId: string): string {
  let code = '';
  while (code.length < LIMITS.bookingCodeLength) {
    code += CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  }
  return isCodeTaken(db, turfId, code) ? generateBookingCode(db, turfId) : code;
}

/** The booking that an earlier request with the same `id` created. */
export function findRetriedHold(
  {db, clock}: DataContext,
  playerId: string,
  request: HoldRequest,
): BookingRecord | undefined {
  const booking = request.id
    ? findBooking(db, request.id, clock.now())
    : undefined;
  if (
    booking &&
    (booking.playerId !== playerId || !isSameRun(booking, request))
  ) {
    throw new ApiError(
      'id_conflict',
      `id ${booking.id} belongs to a different booking`,
    );
  }
  return booking;
}

export function createHold(
  {db, clock}: DataContext,
  playerId: string,
  request: HoldRequest,
): CreatedHold {
  const now = clock.now();
  const turf = getBookableTurf(db, playerId, request.turfId);
  assertNoDeletionRequest(db, playerId);
  const schedule = quoteSchedule(
    turf,
    request,
    listReservations(db, turf.id, request, now),
    now,
  );
  assertWithinHoldLimits(db, playerId, now);

  const hold: NewHold = {
    // Ordered by time, so that the holds of one commit share a page of the primary key's index.
    id: request.id ?? uuidv7(),
    code: generateBookingCode(db, turf.id),
    turfId: turf.id,
    playerId,
    sport: request.sport,
    holdExpiresAt: getHoldExpiry(now),
    cancelWindowHours: turf.cancelWindowHours,
    reminderMinutes: LIMITS.defaultReminderMinutes,
    createdAt: now,
    ...schedule,
  };
  insertHold(db, hold);
  return {hold, turf};
}
