import type {Booking} from '../../../../domain/api/bookings';
import {getServerNow} from '../../../store/serverClock';
import {getBookingStatus} from '../../../utils/helpers/getBookingStatus';
import {useOrderPhase} from '../../../utils/hooks/Payment/useOrderPhase';
import {useHasPassed} from '../../../utils/hooks/Time/useHasPassed';
import type {BookingState} from '../bookingStates';

/** Follows the clock, so that a cached booking is right offline and while its screen stays open. */
export function useBookingState(booking: Booking): BookingState {
  // Re-renders when the status changes by time alone.
  useHasPassed(
    Date.parse(booking.status === 'held' ? booking.holdExpiresAt : booking.end),
  );
  const phase = useOrderPhase(booking.payment);
  const status = getBookingStatus(booking, getServerNow());

  if (status === 'held') {
    return phase;
  }
  return status === 'cancelled' && booking.confirmedAt === null
    ? 'released'
    : status;
}
