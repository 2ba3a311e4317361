import type {InfiniteData} from '@tanstack/react-query';
import type {Booking} from '../../../../domain/api/bookings';
import type {Page} from '../../../../domain/api/fields';
import {invalidateQueries} from '../../../services/cache/invalidateQueries';
import {queryClient} from '../../../services/cache/queryClient';
import {queryKeys} from '../../../services/cache/queryKeys';
import {replaceQueryData} from '../../../services/cache/replaceQueryData';
import {flattenPages} from '../../helpers/paging';

export function findListedBooking(bookingId: string): Booking | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Booking>>>({
      queryKey: queryKeys.bookingLists,
    })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(booking => booking.id === bookingId);
}

export function invalidateBookingDependents(booking: Booking): void {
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
  invalidateBookingDependents(booking);
}
