import type {Booking} from '../../../domain/api/bookings';
import {getCurrentStatus} from '../../../domain/rules/booking';

/** The status at `now` of a cached booking, which may have expired or ended since it was fetched. */
export function getBookingStatus(
  booking: Booking,
  now: number,
): Booking['status'] {
  return getCurrentStatus(
    {
      status: booking.status,
      holdExpiresAt: Date.parse(booking.holdExpiresAt),
      end: Date.parse(booking.end),
    },
    now,
  );
}
