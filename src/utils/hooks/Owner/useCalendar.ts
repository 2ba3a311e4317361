import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {OwnerCalendar} from '../../../../domain/api/ownerCalendar';
import type {Dashboard} from '../../../../domain/api/ownerReports';
import {addDays, MINUTE_MS} from '../../../../domain/rules/time';
import {AVAILABILITY_REFRESH_MS} from '../../../constants/polling';
import {queryKeys} from '../../../services/cache/queryKeys';
import {ownerCalendarService} from '../../../services/ownerCalendarService';
import {useLiveSlots} from '../Live/useLiveSlots';
import {useOwnerTurfs} from './useOwnerTurfs';

const MAX_OFFLINE_TURF_COUNT = 3;
const OFFLINE_REFRESH_MS = 5 * MINUTE_MS;

function buildCalendarOptions(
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
    ...buildCalendarOptions(turfId, date),
    staleTime: 0,
    refetchInterval: AVAILABILITY_REFRESH_MS,
  });
}

/** Fills the offline cache with today's and tomorrow's calendars, even if the owner never opens them. */
export function useOfflineCalendars(turfs: Dashboard['turfs'] = []): void {
  useOwnerTurfs();
  useQueries({
    queries: turfs
      .filter(({status}) => status === 'published')
      .slice(0, MAX_OFFLINE_TURF_COUNT)
      .flatMap(({id, gridDate}) =>
        [gridDate, addDays(gridDate, 1)].map(date => ({
          ...buildCalendarOptions(id, date),
          refetchInterval: OFFLINE_REFRESH_MS,
          notifyOnChangeProps: [],
        })),
      ),
  });
}
