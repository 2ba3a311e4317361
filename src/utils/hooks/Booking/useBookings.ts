import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {Booking} from '../../../../domain/api/bookings';
import type {Page} from '../../../../domain/api/fields';
import {LIMITS} from '../../../../domain/rules/limits';
import {bookingService} from '../../../services/bookingService';
import {queryKeys, type BookingScope} from '../../../services/cache/queryKeys';
import {cursorPaging, flattenPages} from '../../helpers/paging';

/** Reminders and offline codes come from the first upcoming page, so it is as large as allowed. */
const PAGE_SIZES = {upcoming: LIMITS.maxPageSize, past: LIMITS.defaultPageSize};

export function useBookings(
  scope: BookingScope,
  options?: Pick<
    UseInfiniteQueryOptions<
      Page<Booking>,
      Error,
      Booking[],
      QueryKey,
      string | undefined
    >,
    'refetchInterval'
  >,
): UseInfiniteQueryResult<Booking[]> {
  return useInfiniteQuery({
    ...options,
    queryKey: queryKeys.bookingList(scope),
    queryFn: ({pageParam}) =>
      bookingService.listBookings({
        query: {scope, cursor: pageParam, limit: PAGE_SIZES[scope]},
      }),
    ...cursorPaging,
    select: flattenPages,
  });
}
