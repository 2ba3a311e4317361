import {
  getCancellationDeadline,
  isWithinDeadline,
} from '../../domain/rules/booking';
import {toIso} from '../../domain/rules/time';
import type {DataContext} from '../context';
import {ApiError, createNotFoundError} from '../http/apiError';
import {recordHoldRelease} from '../payments/orderLookup';
import {refundBookingAmount} from '../refunds/create';
import {getBooking} from './access';
import {notifyCancellation, notifyHoldReleased} from './messages';
import type {BookingRecord} from './queries';
import {saveCancellation} from './writeQueries';

export function assertWithinDeadline(
  booking: BookingRecord,
  now: number,
): void {
  const deadline = getCancellationDeadline(booking);
  if (!isWithinDeadline(deadline, now)) {
    throw new ApiError(
      'deadline_passed',
      `Booking ${booking.id} could be cancelled or moved until ${toIso(deadline)}`,
    );
  }
}

/** Releases a hold, or cancels a confirmed booking with a full refund. Other statuses are left unchanged. */
export function cancelBooking(
  context: DataContext,
  booking: BookingRecord,
  cancelledBy: NonNullable<BookingRecord['cancelledBy']>,
  cancelReason: string | null = null,
): void {
  if (booking.status !== 'held' && booking.status !== 'confirmed') {
    return;
  }
  saveCancellation(context.db, {
    id: booking.id,
    cancelledBy,
    cancelReason,
    now: context.clock.now(),
  });
  recordHoldRelease(context, booking.id);
  if (booking.status === 'confirmed') {
    refundBookingAmount(context, booking.id, booking.amount, 'cancelled');
    notifyCancellation(context, {...booking, cancelledBy, cancelReason});
  } else if (cancelledBy !== 'player') {
    notifyHoldReleased(context, booking);
  }
}

/** Applies the player's or the owner's cancellation terms, whichever the caller is. */
export function cancelBookingAsCaller(
  context: DataContext,
  callerId: string,
  bookingId: string,
  {reason, onlyIfHeld}: {reason?: string; onlyIfHeld?: boolean},
): void {
  const booking = getBooking(context, bookingId);
  const isOwner = booking.ownerId === callerId;
  if (!isOwner && booking.playerId !== callerId) {
    throw createNotFoundError('Booking', bookingId);
  }
  if (onlyIfHeld && booking.status !== 'held') {
    return;
  }
  if (booking.status === 'completed') {
    throw new ApiError(
      'deadline_passed',
      `Booking ${bookingId} is completed and cannot be cancelled`,
    );
  }
  if (isOwner) {
    return cancelBooking(context, booking, 'owner', reason);
  }
  if (booking.status === 'confirmed') {
    assertWithinDeadline(booking, context.clock.now());
  }
  cancelBooking(context, booking, 'player');
}
