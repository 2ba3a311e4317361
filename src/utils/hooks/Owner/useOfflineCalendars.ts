import {useQueries} from '@tanstack/react-query';
import type {Dashboard} from '../../../../domain/api/ownerReports';
import {addDays, MINUTE_MS} from '../../../../domain/rules/time';
import {buildCalendarQueryOptions} from './useCalendar';
import {useOwnerTurfs} from './useOwnerTurfs';

const MAX_OFFLINE_TURF_COUNT = 3;
const OFFLINE_REFRESH_MS = 5 * MINUTE_MS;

/** Fills the offline cache with today's and tomorrow's calendars, even if the owner never opens them. */
export function useOfflineCalendars(turfs: Dashboard['turfs'] = []): void {
  useOwnerTurfs();
  useQueries({
    queries: turfs
      .filter(({status}) => status === 'published')
      .slice(0, MAX_OFFLINE_TURF_COUNT)
      .flatMap(({id, gridDate}) =>
        [gridDate, addDays(gridDate, 1)].map(date => ({
          ...buildCalendarQueryOptions(id, date),
          refetchInterval: OFFLINE_REFRESH_MS,
          notifyOnChangeProps: [],
        })),
      ),
  });
}
