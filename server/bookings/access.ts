import type {DataContext} from '../context';
import {createNotFoundError} from '../http/apiError';
import {findBooking, type BookingRecord} from './queries';

export function getBooking(
  {db, clock}: DataContext,
  bookingId: string,
): BookingRecord {
  const booking = findBooking(db, bookingId, clock.now());
  if (!booking) {
    throw createNotFoundError('Booking', bookingId);
  }
  return booking;
}

export function getPlayerBooking(
  context: DataContext,
  playerId: string,
  bookingId: string,
): BookingRecord {
  const booking = getBooking(context, bookingId);
  if (booking.playerId !== playerId) {
    throw createNotFoundError('Booking', bookingId);
  }
  return booking;
}

export function getOwnerBooking(
  context: DataContext,
  ownerId: string,
  bookingId: string,
): BookingRecord {
  const booking = getBooking(context, bookingId);
  if (booking.ownerId !== ownerId) {
    throw createNotFoundError('Booking', bookingId);
  }
  return booking;
}
