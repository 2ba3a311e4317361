import {randomUUID} from 'node:crypto';
import type {ClosureImpact} from '../../domain/api/ownerCalendar';
import {listGaps} from '../../domain/rules/calendar';
import {
  assertSameTarget,
  assertValidTarget,
  insertBlock,
  type BlockRequest,
  type BlockTarget,
} from '../blocks/blocks';
import {
  findBlock,
  isActiveCounterBooking,
  listOverlappingBlocks,
  saveCounterCancellation,
  type BlockRecord,
} from '../blocks/queries';
import {getBooking} from '../bookings/access';
import {cancelBooking} from '../bookings/cancel';
import {describeBooking, notifyPlayer} from '../bookings/messages';
import type {BookingRecord} from '../bookings/queries';
import type {DataContext} from '../context';
import {voidPendingMove} from '../moves/queries';
import {
  listBookingsMovingInto,
  listOverlappingBookings,
} from '../ownerBookings/queries';
import {listReservations} from '../reservations/queries';
import {getOwnedTurf} from '../turfs/access';
import type {TurfRecord} from '../turfs/queries';
import {findClosure, insertClosure, type ClosureRecord} from './queries';
import {toClosureImpactResponse} from './response';

type ClosureRequest = BlockRequest & {id: string};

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
  const onlineBookings = listOverlappingBookings(
    db,
    turf.id,
    target,
    now,
  ).filter(isAffected);
  return {
    bookings: onlineBookings.filter(({status}) => status === 'confirmed'),
    holds: onlineBookings.filter(({status}) => status === 'held'),
    movingBookings: listBookingsMovingInto(db, {
      ...target,
      turfId: turf.id,
      pitchId: target.pitchId ?? null,
      now,
    }).filter(moving => !onlineBookings.some(({id}) => id === moving.id)),
    counterBookings: listOverlappingBlocks(db, turf.id, target)
      .filter(isActiveCounterBooking)
      .filter(isAffected),
  };
}

function countHolds({holds, movingBookings}: AffectedRecords): number {
  return holds.length + movingBookings.length;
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
  request: ClosureRequest,
): void {
  const {db, clock} = context;
  const pitchIds = request.pitchId
    ? [request.pitchId]
    : [undefined, ...turf.pitches.map(({id}) => id)];
  for (const pitchId of pitchIds) {
    const reservations = listReservations(
      db,
      turf.id,
      request,
      clock.now(),
    ).filter(reservation => !pitchId || reservation.pitchId === pitchId);
    for (const gap of listGaps(request, reservations)) {
      insertBlock(context, turf, {
        ...gap,
        pitchId,
        reason: request.reason,
        seriesId: request.id,
      });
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
  const affected = findAffectedRecords(context, turf, target);
  return toClosureImpactResponse(db, {
    ...affected,
    holdCount: countHolds(affected),
  });
}

function applyClosure(
  context: DataContext,
  turf: TurfRecord,
  request: ClosureRequest,
): ClosureRecord {
  const {db, clock} = context;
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
  const closure = {
    ...request,
    turfId: turf.id,
    pitchId: request.pitchId ?? null,
    bookingIds: affected.bookings.map(({id}) => id),
    counterBookingIds: affected.counterBookings.map(({id}) => id),
    holdCount: countHolds(affected),
  };
  insertClosure(db, closure);
  return closure;
}

/** A retry with the same `id` changes nothing and lists the same bookings. */
export function createClosure(
  context: DataContext,
  ownerId: string,
  turfId: string,
  {id = randomUUID(), ...request}: BlockRequest,
): ClosureImpact {
  const {db} = context;
  const turf = getOwnedTurf(db, ownerId, turfId);
  const closure =
    findClosure(db, turfId, id) ??
    applyClosure(context, turf, {...request, id});
  assertSameTarget(closure, request);
  return toClosureImpactResponse(db, {
    bookings: closure.bookingIds.map(bookingId =>
      getBooking(context, bookingId),
    ),
    counterBookings: closure.counterBookingIds.flatMap(
      blockId => findBlock(db, blockId) ?? [],
    ),
    holdCount: closure.holdCount,
  });
}
