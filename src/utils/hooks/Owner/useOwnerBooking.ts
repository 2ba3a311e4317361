import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {OwnerBooking} from '../../../../domain/api/ownerCalendar';
import {queryKeys} from '../../../services/cache/queryKeys';
import {ownerCalendarService} from '../../../services/ownerCalendarService';
import {listCachedOwnerBookings} from './ownerBookingCache';

/** Starts from the cached dashboard and calendars, so a listed booking opens at once and offline. */
export function useOwnerBooking(
  bookingId: string,
): UseQueryResult<OwnerBooking> {
  return useQuery({
    queryKey: queryKeys.ownerBooking(bookingId),
    queryFn: () =>
      ownerCalendarService.getOwnerBooking({params: {id: bookingId}}),
    initialData: () =>
      listCachedOwnerBookings().find(({id}) => id === bookingId),
    initialDataUpdatedAt: 0,
  });
}
