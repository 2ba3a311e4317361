import type {Booking} from '../../../../domain/api/bookings';
import type {BookingState} from '../bookingStates';

export interface BookingSectionProps {
  booking: Booking;
  state: BookingState;
}
