import type {UseQueryResult} from '@tanstack/react-query';
import type {Booking} from '../../../../domain/api/bookings';
import {SECOND_MS} from '../../../../domain/rules/time';
import {useBooking} from '../Booking/useBooking';

const HOLD_POLL_MS = 2 * SECOND_MS;
/** A late payment can still confirm or refund a booking after its hold. */
const IDLE_POLL_MS = 10 * SECOND_MS;

/** The booking as the server has it, polled for the result of a payment. */
export function usePolledBooking(
  bookingId: string,
): Pick<UseQueryResult<Booking>, 'data' | 'error' | 'refetch'> {
  const {data, dataUpdatedAt, error, refetch} = useBooking(bookingId, {
    refetchInterval: ({state}) =>
      state.data?.status === 'held' || state.data?.pendingMove
        ? HOLD_POLL_MS
        : IDLE_POLL_MS,
  });
  // The copy from a stored list can predate the order, and would show Pay for an order that may be paid.
  const isFromList = dataUpdatedAt === 0;
  return {data: isFromList ? undefined : data, error, refetch};
}
