import type {
  OwnerBooking,
  OwnerCalendar,
} from '../../../../domain/api/ownerCalendar';
import type {Dashboard} from '../../../../domain/api/ownerReports';
import {queryClient} from '../../../services/cache/queryClient';
import {getCalendarDate, queryKeys} from '../../../services/cache/queryKeys';

/** A booking can appear more than once. */
export function listCachedOwnerBookings(): OwnerBooking[] {
  const calendars = queryClient.getQueriesData<OwnerCalendar>({
    predicate: ({queryKey}) => getCalendarDate(queryKey) !== undefined,
  });
  const turfs =
    queryClient.getQueryData<Dashboard>(queryKeys.dashboard)?.turfs ?? [];
  return [
    ...calendars.flatMap(([, calendar]) => calendar?.bookings ?? []),
    ...turfs.flatMap(turf => turf.todayBookings),
  ];
}
