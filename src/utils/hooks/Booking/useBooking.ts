import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Booking} from '../../../../domain/api/bookings';
import {bookingService} from '../../../services/bookingService';
import {queryClient} from '../../../services/cache/queryClient';
import {queryKeys} from '../../../services/cache/queryKeys';
import {findListedBooking, refreshBookingDependents} from './bookingCache';

async function fetchBooking(id: string, signal: AbortSignal): Promise<Booking> {
  const booking = await bookingService.getBooking({params: {id}});
  const cached = queryClient.getQueryData<Booking>(queryKeys.booking(id));
  // A webhook or an expiry changes a booking without a mutation from this app.
  const hasChanged =
    cached?.status !== booking.status ||
    cached.start !== booking.start ||
    cached.amount !== booking.amount;
  if (hasChanged && !signal.aborted) {
    refreshBookingDependents(booking);
  }
  return booking;
}

/** Starts from the cached lists, so a listed booking opens at once and offline. */
export function useBooking(
  bookingId: string,
  options?: Pick<UseQueryOptions<Booking>, 'refetchInterval'>,
): UseQueryResult<Booking> {
  return useQuery<Booking>({
    ...options,
    queryKey: queryKeys.booking(bookingId),
    queryFn: ({signal}) => fetchBooking(bookingId, signal),
    initialData: () => findListedBooking(bookingId),
    initialDataUpdatedAt: 0,
  });
}
