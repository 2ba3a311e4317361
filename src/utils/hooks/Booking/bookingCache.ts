import type {InfiniteData} from '@tanstack/react-query';
import type {Booking} from '../../../../domain/api/bookings';
import type {Page} from '../../../../domain/api/fields';
import {invalidateQueries} from '../../../services/cache/invalidateQueries';
import {queryClient} from '../../../services/cache/queryClient';
import {queryKeys} from '../../../services/cache/queryKeys';
import {replaceQueryData} from '../../../services/cache/replaceQueryData';
import {flattenPages} from '../../helpers/paging';

type BookingPages = InfiniteData<Page<Booking>>;

export function findListedBooking(bookingId: string): Booking | undefined {
  return queryClient
    .getQueriesData<BookingPages>({
      queryKey: queryKeys.bookingLists,
    })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(booking => booking.id === bookingId);
}

function replaceListedBooking(booking: Booking): void {
  queryClient.setQueriesData<BookingPages>(
    {queryKey: queryKeys.bookingLists},
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: page.items.map(item =>
            item.id === booking.id ? booking : item,
          ),
        })),
      },
  );
}

export function refreshBookingDependents(booking: Booking): void {
  // The lists are the offline copy, which must be right even if their refetch fails.
  replaceListedBooking(booking);
  invalidateQueries(
    queryKeys.bookingLists,
    queryKeys.split(booking.id),
    queryKeys.availability(booking.turfId),
    queryKeys.searches,
    queryKeys.ownerActivity,
  );
}

/** Caches the booking that a mutation returned and refetches what depends on it. */
export function storeBooking(booking: Booking): void {
  replaceQueryData(queryKeys.booking(booking.id), booking);
  refreshBookingDependents(booking);
}
