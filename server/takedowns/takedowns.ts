// Changes of a turf's status that the operator or a deletion request makes, and their reversal.
import {findTurfErrors} from '../../domain/rules/publishing';
import {isActiveUser} from '../account/queries';
import {cancelBooking} from '../bookings/cancel';
import type {BookingRecord} from '../bookings/queries';
import type {DataContext} from '../context';
import type {Database} from '../db/database';
import {listUnfinishedBookings} from '../ownerBookings/queries';
import {listAllSports} from '../sports/queries';
import type {TurfRecord} from '../turfs/queries';
import {
  deleteRepublishMark,
  insertRepublishMark,
  saveTurfStatus,
} from './queries';

/** Stops new holds and keeps existing bookings. */
export function unpublishTurf(db: Database, turf: TurfRecord): void {
  if (turf.status === 'published') {
    insertRepublishMark(db, turf.id);
    saveTurfStatus(db, turf.id, 'draft');
  }
}

/** Releases the turf's holds and refunds its bookings that have not ended. Returns the refunded bookings. */
export function suspendTurf(
  context: DataContext,
  turf: TurfRecord,
): BookingRecord[] {
  const {db, clock} = context;
  unpublishTurf(db, turf);
  saveTurfStatus(db, turf.id, 'suspended');
  const bookings = listUnfinishedBookings(db, turf.id, clock.now());
  for (const booking of bookings) {
    cancelBooking(context, booking, 'operator');
  }
  return bookings.filter(({status}) => status === 'confirmed');
}

/**
 * Publishes a turf that was published when it was taken down, and returns its new status. It stays
 * a draft while its owner has a deletion request, or if it was edited into an incomplete state.
 */
export function reinstateTurf(
  db: Database,
  turf: TurfRecord,
): TurfRecord['status'] {
  const errors = findTurfErrors(
    {...turf, status: 'published'},
    listAllSports(db),
  );
  const isOwnerActive = isActiveUser(db, turf.ownerId);
  const wasPublished = isOwnerActive && deleteRepublishMark(db, turf.id);
  const status =
    wasPublished && Object.keys(errors).length === 0 ? 'published' : 'draft';
  saveTurfStatus(db, turf.id, status);
  return status;
}
