import type {UseQueryResult} from '@tanstack/react-query';
import type {Booking} from '../../../../domain/api/bookings';
import type {FreeTime} from '../../../../domain/api/turfs';
import {getRepeatStart} from '../../../../domain/rules/booking';
import {MINUTE_MS, parseInterval, toIso} from '../../../../domain/rules/time';
import {useBookings} from '../../../utils/hooks/Booking/useBookings';
import {useServerNow} from '../../../utils/hooks/Time/useServerNow';
import {useFreeTimes} from '../../../utils/hooks/Turf/useFreeTimes';

interface RepeatTimes {
  /** The start that would repeat the booking exactly. */
  preferredStart: number;
  /** The free runs on the same pitch, nearest first to `preferredStart`. */
  query: UseQueryResult<FreeTime[]>;
}

export function useRepeatTimes(booking: Booking): RepeatTimes {
  const now = useServerNow(MINUTE_MS);
  const {data: upcomingBookings = []} = useBookings('upcoming');
  const {start, end} = parseInterval(booking);
  // A hold that was never confirmed is offered its own time again.
  const skippedStarts = [booking, ...upcomingBookings]
    .filter(
      ({turfId, confirmedAt}) =>
        turfId === booking.turfId && confirmedAt !== null,
    )
    .map(confirmedBooking => Date.parse(confirmedBooking.start));
  const preferredStart = getRepeatStart(start, skippedStarts, now);

  const query = useFreeTimes(booking.turfId, {
    sport: booking.sport,
    duration: (end - start) / MINUTE_MS,
    near: toIso(preferredStart),
  });
  return {preferredStart, query};
}
