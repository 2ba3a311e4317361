import {quoteRun} from '../../domain/rules/availability';
import {getReminderTime} from '../../domain/rules/booking';
import type {DataContext} from '../context';
import {listReservations} from '../reservations/queries';
import {getPublishedTurf} from '../turfs/access';
import {notifyConfirmation} from './messages';
import type {BookingRecord} from './queries';
import {saveConfirmation} from './writeQueries';

/** False once the slot has started, the turf is suspended or either account is erased. */
export function canAcceptPayment(booking: BookingRecord, now: number): boolean {
  return (
    booking.start > now &&
    booking.turfStatus !== 'suspended' &&
    booking.playerId !== null &&
    booking.ownerId !== null
  );
}

function canBeHeldAgain(
  {db}: DataContext,
  booking: BookingRecord,
  now: number,
): boolean {
  if (booking.status !== 'expired' || booking.turfStatus !== 'published') {
    return false;
  }
  const reservations = listReservations(db, booking.turfId, booking, now);
  return (
    typeof quoteRun(
      getPublishedTurf(db, booking.turfId),
      booking,
      reservations,
      now,
    ) !== 'string'
  );
}

/** Confirms a live hold, or an expired one whose slot is still free. Returns false otherwise. */
export function confirmPaidBooking(
  context: DataContext,
  booking: BookingRecord,
): boolean {
  const now = context.clock.now();
  if (
    !canAcceptPayment(booking, now) ||
    !(booking.status === 'held' || canBeHeldAgain(context, booking, now))
  ) {
    return false;
  }
  saveConfirmation(context.db, {
    id: booking.id,
    remindAt: getReminderTime(booking, now),
    now,
  });
  notifyConfirmation(context, booking);
  return true;
}
