import {useState} from 'react';
import type {BookingScope} from '../../../../services/cache/queryKeys';
import {useBookings} from '../../../../utils/hooks/Booking/useBookings';

/** The selected list. A new booking selects Upcoming, so that it is in view after checkout. */
export function useBookingScope(): [
  BookingScope,
  (scope: BookingScope) => void,
] {
  const [scope, setScope] = useState<BookingScope>('upcoming');
  const upcomingCount = useBookings('upcoming').data?.length ?? Infinity;
  const [previousCount, setPreviousCount] = useState(upcomingCount);
  if (upcomingCount !== previousCount) {
    setPreviousCount(upcomingCount);
    if (upcomingCount > previousCount) {
      setScope('upcoming');
    }
  }
  return [scope, setScope];
}
