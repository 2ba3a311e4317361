import {randomUUID} from 'node:crypto';
import type {CheckoutOrder} from '../../domain/api/payments';
import {quoteRun} from '../../domain/rules/availability';
import {getHoldExpiry} from '../../domain/rules/booking';
import {isSameInterval, type Interval} from '../../domain/rules/time';
import {getPlayerBooking} from '../bookings/access';
import {assertWithinDeadline} from '../bookings/cancel';
import {assertWithinHoldLimits} from '../bookings/holdLimits';
import type {BookingRecord, BookingSchedule} from '../bookings/queries';
import {quoteSchedule} from '../bookings/quote';
import type {DataContext, ServerContext} from '../context';
import {assertNoDeletionRequest} from '../deletion/access';
import {ApiError} from '../http/apiError';
import {getCheckoutOrder} from '../payments/checkout';
import {listReservations} from '../reservations/queries';
import {getPublishedTurf} from '../turfs/access';
import {rescheduleBooking} from './apply';
import {
  findLiveMove,
  insertMove,
  voidMoveWithoutOrder,
  voidPendingMove,
} from './queries';

interface MoveTarget extends Interval {
  pitchId?: string;
}

function matchesTarget(run: Required<MoveTarget>, target: MoveTarget): boolean {
  return (
    isSameInterval(run, target) &&
    run.pitchId === (target.pitchId ?? run.pitchId)
  );
}

/** The booking's own time counts as free. Without `pitchId`, it stays on its pitch when it can. */
function quoteMove(
  {db, clock}: DataContext,
  booking: BookingRecord,
  target: MoveTarget,
): BookingSchedule {
  const now = clock.now();
  const turf = getPublishedTurf(db, booking.turfId);
  const reservations = listReservations(db, turf.id, target, now).filter(
    reservation => !matchesTarget(reservation, booking),
  );
  const request = {...target, sport: booking.sport};
  const samePitchRequest = {
    ...request,
    pitchId: target.pitchId ?? booking.pitchId,
  };
  const canKeepPitch =
    typeof quoteRun(turf, samePitchRequest, reservations, now) !== 'string';
  return quoteSchedule(
    turf,
    canKeepPitch ? samePitchRequest : request,
    reservations,
    now,
  );
}

/** Returns the id of the move that awaits payment, or null when the booking is now at `target`. */
function startMove(
  context: DataContext,
  playerId: string,
  bookingId: string,
  target: MoveTarget,
): string | null {
  const {db, clock} = context;
  const now = clock.now();
  const booking = getPlayerBooking(context, playerId, bookingId);
  if (booking.status !== 'confirmed') {
    throw new ApiError(
      'not_confirmed',
      `Booking ${bookingId} is ${booking.status}; only a confirmed booking can move`,
    );
  }
  if (matchesTarget(booking, target)) {
    return null;
  }
  const liveMove = findLiveMove(db, bookingId, now);
  if (liveMove && matchesTarget(liveMove, target)) {
    return liveMove.id;
  }
  if (liveMove) {
    throw new ApiError(
      'move_pending',
      `Booking ${bookingId} has a pending move; pay it or DELETE it first`,
    );
  }
  assertWithinDeadline(booking, now);
  assertNoDeletionRequest(db, playerId);

  const schedule = quoteMove(context, booking, target);
  if (schedule.amount <= booking.amount) {
    rescheduleBooking(context, booking, schedule);
    return null;
  }
  assertWithinHoldLimits(db, playerId, now);
  // An expired move is still stored as pending until the job runs.
  voidPendingMove(db, bookingId);
  const id = randomUUID();
  insertMove(db, {
    ...schedule,
    id,
    bookingId,
    playerId,
    holdExpiresAt: getHoldExpiry(now),
    now,
  });
  return id;
}

/** Returns the order for the price difference when the new time costs more. */
export async function moveBooking(
  context: ServerContext,
  playerId: string,
  bookingId: string,
  target: MoveTarget,
): Promise<CheckoutOrder | null> {
  const {db} = context;
  const moveId = await db.write(() =>
    startMove(context, playerId, bookingId, target),
  );
  if (moveId === null) {
    return null;
  }
  try {
    return await getCheckoutOrder(context, playerId, bookingId);
  } catch (error) {
    await db.write(() => voidMoveWithoutOrder(db, moveId));
    throw error;
  }
}
