import type {Booking} from '../../../../domain/api/bookings';
import {getCurrentStatus} from '../../../../domain/rules/booking';
import {getServerNow} from '../../../store/serverClock';
import {useOrderPhase} from '../../../utils/hooks/Payment/useOrderPhase';
import {useHasPassed} from '../../../utils/hooks/Time/useHasPassed';
import type {BookingState} from '../bookingStates';

/** Follows the clock, so that a cached booking is right offline and while its screen stays open. */
export function useBookingState(booking: Booking): BookingState {
  const holdExpiresAt = Date.parse(booking.holdExpiresAt);
  const end = Date.parse(booking.end);
  // Re-renders when the status changes by time alone.
  useHasPassed(booking.status === 'held' ? holdExpiresAt : end);
  const phase = useOrderPhase(booking.payment);
  const status = getCurrentStatus(
    {status: booking.status, holdExpiresAt, end},
    getServerNow(),
  );

  if (status === 'held') {
    return phase;
  }
  return status === 'cancelled' && booking.confirmedAt === null
    ? 'released'
    : status;
}
