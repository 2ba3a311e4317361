import type {ClosureImpact} from '../../domain/api/ownerCalendar';
import {listGaps} from '../../domain/rules/calendar';
import {
  assertValidTarget,
  insertBlock,
  type BlockRequest,
  type BlockTarget,
} from '../blocks/blocks';
import {
  isActiveCounterBooking,
  listOverlappingBlocks,
  saveCounterCancellation,
  type BlockRecord,
} from '../blocks/queries';
import {toBlockResponse} from '../blocks/response';
import {getBooking} from '../bookings/access';
import {cancelBooking} from '../bookings/cancel';
import {describeBooking, notifyPlayer} from '../bookings/messages';
import type {BookingRecord} from '../bookings/queries';
import type {DataContext} from '../context';
import type {Database} from '../db/database';
import {voidPendingMove} from '../moves/queries';
import {
  listBookingsMovingInto,
  listOverlappingBookings,
} from '../ownerBookings/queries';
import {toOwnerBookingResponse} from '../ownerBookings/response';
import {listReservations} from '../reservations/queries';
import {getOwnedTurf} from '../turfs/access';
import type {TurfRecord} from '../turfs/queries';

/** What a closure cancels. Games that have already ended are not affected. */
interface AffectedRecords {
  bookings: BookingRecord[];
  holds: BookingRecord[];
  /** Bookings outside the closure with a pending move into it. */
  movingBookings: BookingRecord[];
  counterBookings: BlockRecord[];
}

function findAffectedRecords(
  {db, clock}: DataContext,
  turf: TurfRecord,
  target: BlockTarget,
): AffectedRecords {
  assertValidTarget(turf, target);
  const now = clock.now();
  const isAffected = ({pitchId, end}: BookingRecord | BlockRecord): boolean =>
    end > now && pitchId === (target.pitchId ?? pitchId);
  const online = listOverlappingBookings(db, turf.id, target, now).filter(
    isAffected,
  );
  return {
    bookings: online.filter(({status}) => status === 'confirmed'),
    holds: online.filter(({status}) => status === 'held'),
    movingBookings: listBookingsMovingInto(db, {
      ...target,
      turfId: turf.id,
      pitchId: target.pitchId ?? null,
      now,
    }).filter(moving => !online.some(({id}) => id === moving.id)),
    counterBookings: listOverlappingBlocks(db, turf.id, target)
      .filter(isActiveCounterBooking)
      .filter(isAffected),
  };
}

function toImpactResponse(
  db: Database,
  {bookings, holds, movingBookings, counterBookings}: AffectedRecords,
): ClosureImpact {
  return {
    bookings: bookings.map(booking => toOwnerBookingResponse(db, booking)),
    refundAmount: bookings.reduce((total, {amount}) => total + amount, 0),
    holdCount: holds.length + movingBookings.length,
    counterBookings: counterBookings.map(toBlockResponse),
  };
}

function rejectPendingMove(context: DataContext, booking: BookingRecord): void {
  voidPendingMove(context.db, booking.id);
  notifyPlayer(context, booking, {
    type: 'update',
    title: 'The venue has closed the time you were moving to',
    body: `Your booking stays at ${describeBooking(booking)}. If you have just paid the difference, you get it back.`,
  });
}

/**
 * Blocks only time that is not reserved, so that removing these blocks never frees an older one.
 * Time that is free on every pitch becomes one block; what remains is blocked pitch by pitch.
 */
function blockFreeTime(
  context: DataContext,
  turf: TurfRecord,
  request: BlockRequest,
): void {
  const {db, clock} = context;
  const pitchIds = request.pitchId
    ? [request.pitchId]
    : [undefined, ...turf.pitches.map(({id}) => id)];
  for (const pitchId of pitchIds) {
    const taken = listReservations(db, turf.id, request, clock.now()).filter(
      reservation => !pitchId || reservation.pitchId === pitchId,
    );
    for (const gap of listGaps(request, taken)) {
      insertBlock(context, turf, {...gap, pitchId, reason: request.reason});
    }
  }
}

export function previewClosure(
  context: DataContext,
  ownerId: string,
  turfId: string,
  target: BlockTarget,
): ClosureImpact {
  const {db} = context;
  const turf = getOwnedTurf(db, ownerId, turfId);
  return toImpactResponse(db, findAffectedRecords(context, turf, target));
}

export function createClosure(
  context: DataContext,
  ownerId: string,
  turfId: string,
  request: BlockRequest,
): ClosureImpact {
  const {db, clock} = context;
  const turf = getOwnedTurf(db, ownerId, turfId);
  const affected = findAffectedRecords(context, turf, request);
  for (const booking of [...affected.bookings, ...affected.holds]) {
    cancelBooking(context, booking, 'owner', request.reason);
  }
  for (const booking of affected.movingBookings) {
    rejectPendingMove(context, booking);
  }
  for (const {id} of affected.counterBookings) {
    saveCounterCancellation(db, id, clock.now());
  }
  blockFreeTime(context, turf, request);
  return toImpactResponse(db, {
    ...affected,
    bookings: affected.bookings.map(({id}) => getBooking(context, id)),
  });
}
