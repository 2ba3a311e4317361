import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {OwnerBooking} from '../../../../domain/api/ownerCalendar';
import {LIMITS} from '../../../../domain/rules/limits';
import {queryKeys} from '../../../services/cache/queryKeys';
import {ownerCalendarService} from '../../../services/ownerCalendarService';
import {listCachedOwnerBookings} from './ownerBookingCache';

/** The query is disabled until `text` contains a whole code. A cached booking is found offline too. */
export function useBookingCodeSearch(
  text: string,
): UseQueryResult<OwnerBooking[]> {
  const code = text.replace(/[\s-]/g, '');
  return useQuery({
    queryKey: queryKeys.ownerBookingSearch(code),
    queryFn: () => ownerCalendarService.findOwnerBookings({query: {code}}),
    initialData: () => {
      const cached = listCachedOwnerBookings().find(
        booking => booking.code === code.toUpperCase(),
      );
      return cached && {items: [cached], nextCursor: null};
    },
    initialDataUpdatedAt: 0,
    select: page => page.items,
    enabled: code.length >= LIMITS.bookingCodeLength,
  });
}
