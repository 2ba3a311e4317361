import type {Booking} from '../../../../domain/api/bookings';
import {isBooked} from '../../../../domain/rules/booking';
import {getSplitExpiry} from '../../../../domain/rules/split';
import {useHasPassed} from '../../../utils/hooks/Time/useHasPassed';

/** Whether the server accepts a new or edited split for `booking`. */
export function useCanSplit(booking: Booking): boolean {
  const hasExpired = useHasPassed(getSplitExpiry(Date.parse(booking.end)));
  return isBooked(booking.status) && !hasExpired;
}
