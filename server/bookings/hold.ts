import {randomInt, randomUUID} from 'node:crypto';
import type {RunRequest} from '../../domain/rules/availability';
import {getHoldExpiry} from '../../domain/rules/booking';
import {LIMITS} from '../../domain/rules/limits';
import type {DataContext} from '../context';
import type {Database} from '../db/database';
import {assertNoDeletionRequest} from '../deletion/access';
import {ApiError} from '../http/apiError';
import {listReservations} from '../reservations/queries';
import {getBookableTurf} from '../turfs/access';
import {assertWithinHoldLimits} from './holdLimits';
import {findBooking, isCodeTaken, type BookingRecord} from './queries';
import {isSameRun, quoteSchedule} from './quote';
import {insertHold} from './writeQueries';

// Omits 0, O, 1, I and L, which are confused when a code is read out.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

interface HoldRequest extends RunRequest {
  id?: string;
  turfId: string;
}

function generateBookingCode(db: Database): string {
  let code = '';
  while (code.length < LIMITS.bookingCodeLength) {
    code += CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  }
  return isCodeTaken(db, code) ? generateBookingCode(db) : code;
}

function assertSameHoldRequest(
  booking: BookingRecord,
  playerId: string,
  request: HoldRequest,
): void {
  if (booking.playerId !== playerId || !isSameRun(booking, request)) {
    throw new ApiError(
      'id_conflict',
      `id ${booking.id} belongs to a different booking`,
    );
  }
}

/** Returns the booking's id. */
export function createHold(
  {db, clock}: DataContext,
  playerId: string,
  request: HoldRequest,
): string {
  const now = clock.now();
  const existingBooking = request.id && findBooking(db, request.id, now);
  if (existingBooking) {
    assertSameHoldRequest(existingBooking, playerId, request);
    return existingBooking.id;
  }

  const turf = getBookableTurf(db, playerId, request.turfId);
  assertNoDeletionRequest(db, playerId);
  const schedule = quoteSchedule(
    turf,
    request,
    listReservations(db, turf.id, request, now),
    now,
  );
  assertWithinHoldLimits(db, playerId, now);

  const id = request.id ?? randomUUID();
  insertHold(db, {
    id,
    code: generateBookingCode(db),
    turfId: turf.id,
    playerId,
    sport: request.sport,
    holdExpiresAt: getHoldExpiry(now),
    cancelWindowHours: turf.cancelWindowHours,
    reminderMinutes: LIMITS.defaultReminderMinutes,
    createdAt: now,
    ...schedule,
  });
  return id;
}
