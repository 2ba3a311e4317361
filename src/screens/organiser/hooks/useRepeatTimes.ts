import type {UseQueryResult} from '@tanstack/react-query';
import type {Booking} from '../../../../domain/api/bookings';
import type {FreeTime} from '../../../../domain/api/turfs';
import {getRepeatStart} from '../../../../domain/rules/booking';
import {
  getDurationMinutes,
  parseInterval,
  toIso,
} from '../../../../domain/rules/time';
import {getServerNow} from '../../../store/serverClock';
import {getBookingStatus} from '../../../utils/helpers/getBookingStatus';
import {useBookings} from '../../../utils/hooks/Booking/useBookings';
import {useFreeTimes} from '../../../utils/hooks/Turf/useFreeTimes';

interface RepeatOffer {
  /** The start that would repeat the booking exactly. */
  preferredStart: number;
  /** The player's own hold at `preferredStart`, which makes that time look taken. */
  ownHold: Booking | undefined;
  /** The free runs on the same pitch, nearest first to `preferredStart`. */
  query: UseQueryResult<FreeTime[]>;
}

export function useRepeatTimes(booking: Booking): RepeatOffer {
  const now = getServerNow();
  const {data: upcomingBookings = []} = useBookings('upcoming');
  const run = parseInterval(booking);
  const turfBookings = upcomingBookings.filter(
    ({turfId}) => turfId === booking.turfId,
  );
  // A hold that was never confirmed is offered its own time again.
  const skippedStarts = [booking, ...turfBookings]
    .filter(({confirmedAt}) => confirmedAt !== null)
    .map(confirmedBooking => Date.parse(confirmedBooking.start));
  const preferredStart = getRepeatStart(run.start, skippedStarts, now);
  const ownHold = turfBookings.find(
    hold =>
      Date.parse(hold.start) === preferredStart &&
      getBookingStatus(hold, now) === 'held',
  );

  const query = useFreeTimes(booking.turfId, {
    sport: booking.sport,
    pitchId: booking.pitchId,
    duration: getDurationMinutes(run),
    near: toIso(preferredStart),
  });
  return {preferredStart, ownHold, query};
}
