import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {OwnerBooking} from '../../../../domain/api/ownerCalendar';
import {queryKeys} from '../../../services/cache/queryKeys';
import {ownerCalendarService} from '../../../services/ownerCalendarService';

export function useOwnerBooking(
  bookingId: string,
): UseQueryResult<OwnerBooking> {
  return useQuery({
    queryKey: queryKeys.ownerBooking(bookingId),
    queryFn: () =>
      ownerCalendarService.getOwnerBooking({params: {id: bookingId}}),
  });
}
