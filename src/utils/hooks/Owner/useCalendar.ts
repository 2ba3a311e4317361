import {
  keepPreviousData,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {OwnerCalendar} from '../../../../domain/api/ownerCalendar';
import {AVAILABILITY_REFRESH_MS} from '../../../constants/timing';
import {queryKeys} from '../../../services/cache/queryKeys';
import {ownerCalendarService} from '../../../services/ownerCalendarService';
import {useLiveSlots} from '../Live/useLiveSlots';

export function buildCalendarQueryOptions(
  turfId: string,
  date: string,
): UseQueryOptions<OwnerCalendar> {
  return {
    queryKey: queryKeys.calendar(turfId, date),
    queryFn: () =>
      ownerCalendarService.getCalendar({params: {id: turfId}, query: {date}}),
  };
}

export function useCalendar(
  turfId: string,
  date: string,
): UseQueryResult<OwnerCalendar> {
  useLiveSlots(turfId);
  return useQuery({
    ...buildCalendarQueryOptions(turfId, date),
    // Keeps the grid mounted while another day loads, so that its cells are reused.
    placeholderData: keepPreviousData,
    staleTime: 0,
    refetchInterval: AVAILABILITY_REFRESH_MS,
  });
}
