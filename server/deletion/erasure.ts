import {
  getCancellationDeadline,
  isWithinDeadline,
} from '../../domain/rules/booking';
import {LIMITS} from '../../domain/rules/limits';
import {DAY_MS, HOUR_MS} from '../../domain/rules/time';
import {cancelBooking} from '../bookings/cancel';
import {listUpcomingBookings, type BookingRecord} from '../bookings/queries';
import type {DataContext} from '../context';
import {processDueRows} from '../jobs/job';
import {suspendTurf} from '../takedowns/takedowns';
import {listOwnedTurfs} from '../turfs/queries';
import {
  anonymiseCounterBookings,
  anonymiseTurfBlocks,
  deleteUser,
  eraseBookingReasons,
  eraseNotificationReasons,
  eraseSmsReasons,
  eraseTurfContactAndPhotos,
} from './personalDataQueries';
import {
  insertPendingPurge,
  listDueRequests,
  markRequestErased,
  postponeRequest,
  type DeletionRequest,
} from './queries';

/** An hour less than the promised deadline, so that a short outage does not exceed it. */
const MAX_DELAY_MS = LIMITS.deletionDeadlineDays * DAY_MS - HOUR_MS;
/** The venue can cancel the booking that an erasure waits for. */
const RECHECK_INTERVAL_MS = HOUR_MS;

/** Cancels what the player could cancel now, and returns the bookings that are past their deadline. */
function cancelUpcomingBookings(
  context: DataContext,
  playerId: string,
): BookingRecord[] {
  const now = context.clock.now();
  const bookings = listUpcomingBookings(context.db, {
    playerId,
    now,
    cursorStart: 0,
    cursorRowNumber: 0,
    limit: Number.MAX_SAFE_INTEGER,
  });
  const isCancellable = (booking: BookingRecord): boolean =>
    isWithinDeadline(getCancellationDeadline(booking), now);
  for (const booking of bookings.filter(isCancellable)) {
    cancelBooking(context, booking, 'player');
  }
  return bookings.filter(booking => !isCancellable(booking));
}

function eraseAccount(
  {db, clock}: DataContext,
  {id: requestId, userId}: DeletionRequest,
): void {
  const turfs = listOwnedTurfs(db, userId);
  for (const turf of turfs) {
    eraseTurfContactAndPhotos(db, turf.id);
    anonymiseTurfBlocks(db, turf.id);
  }
  eraseNotificationReasons(db, userId);
  eraseSmsReasons(db, userId);
  // Last, because the two statements above match on the booking's reason.
  eraseBookingReasons(db, userId);
  anonymiseCounterBookings(db, userId);
  deleteUser(db, userId);
  markRequestErased(db, requestId, clock.now());
  insertPendingPurge(db, {
    requestId,
    photoIds: turfs.flatMap(turf => turf.photoIds),
  });
}

function processRequest(context: DataContext, request: DeletionRequest): void {
  const {db, clock} = context;
  for (const turf of listOwnedTurfs(db, request.userId)) {
    suspendTurf(context, turf);
  }
  const remainingBookings = cancelUpcomingBookings(context, request.userId);
  const now = clock.now();
  const eraseAt = Math.min(
    Math.max(now, ...remainingBookings.map(({end}) => end)),
    request.requestedAt + MAX_DELAY_MS,
  );
  if (eraseAt <= now) {
    eraseAccount(context, request);
  } else {
    postponeRequest(
      db,
      request.id,
      Math.min(eraseAt, now + RECHECK_INTERVAL_MS),
    );
  }
}

export async function eraseDueAccounts(context: DataContext): Promise<number> {
  const {db, clock} = context;
  const requests = await processDueRows(
    db,
    () => listDueRequests(db, clock.now()),
    request => processRequest(context, request),
  );
  return requests.length;
}
