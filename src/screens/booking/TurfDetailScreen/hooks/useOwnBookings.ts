import {useMemo} from 'react';
import type {Booking} from '../../../../../domain/api/bookings';
import {getServerNow} from '../../../../store/serverClock';
import {useBookings} from '../../../../utils/hooks/Booking/useBookings';
import {useHasPassed} from '../../../../utils/hooks/Time/useHasPassed';

function getReleaseTime(booking: Booking): number {
  return Date.parse(
    booking.confirmedAt === null ? booking.holdExpiresAt : booking.end,
  );
}

/** The player's active holds and upcoming bookings at the turf. */
export function useOwnBookings(turfId: string): Booking[] {
  const {data: bookings} = useBookings('upcoming');
  const now = getServerNow();
  const nextReleaseTime = Math.min(
    ...(bookings ?? []).map(getReleaseTime).filter(time => time > now),
  );
  // Re-renders when a hold expires, which advances `nextReleaseTime`.
  useHasPassed(nextReleaseTime);
  return useMemo(
    () =>
      (bookings ?? []).filter(
        booking =>
          booking.turfId === turfId &&
          getReleaseTime(booking) >= nextReleaseTime,
      ),
    [bookings, turfId, nextReleaseTime],
  );
}
