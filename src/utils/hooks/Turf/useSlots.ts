import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Turf} from '../../../../domain/api/turfs';
import type {GridSlot} from '../../../../domain/rules/availability';
import {LIMITS} from '../../../../domain/rules/limits';
import {getGridInterval} from '../../../../domain/rules/slots';
import {
  addDays,
  MINUTE_MS,
  parseDayStart,
  parseInterval,
} from '../../../../domain/rules/time';
import {AVAILABILITY_REFRESH_MS} from '../../../constants/timing';
import {queryKeys} from '../../../services/cache/queryKeys';
import {turfService} from '../../../services/turfService';
import {useLiveSlots} from '../Live/useLiveSlots';

interface SlotsQuery {
  date: string;
  sport: string;
}

async function fetchDaySlots(
  turfId: string,
  query: SlotsQuery,
): Promise<GridSlot[]> {
  const {slots} = await turfService.getSlots({params: {id: turfId}, query});
  return slots.map(slot => ({...slot, ...parseInterval(slot)}));
}

/** Where the day's hours meet the next day's, appends the slots that a run can continue into. */
async function fetchSlots(turf: Turf, query: SlotsQuery): Promise<GridSlot[]> {
  const nextDate = addDays(query.date, 1);
  const grid = getGridInterval(turf, parseDayStart(query.date));
  const nextGrid = getGridInterval(turf, parseDayStart(nextDate));
  if (!grid || grid.end !== nextGrid?.start) {
    return fetchDaySlots(turf.id, query);
  }
  const days = await Promise.all([
    fetchDaySlots(turf.id, query),
    fetchDaySlots(turf.id, {...query, date: nextDate}),
  ]);
  const endLimit = grid.end + LIMITS.maxBookingMinutes * MINUTE_MS;
  return days.flat().filter(slot => slot.end < endLimit);
}

/** Waits for `turf`, then refetches on each live event and every 30 seconds. */
export function useSlots(
  turfId: string,
  turf: Turf | undefined,
  query: SlotsQuery,
): UseQueryResult<GridSlot[]> {
  useLiveSlots(turfId);
  return useQuery({
    queryKey: queryKeys.slots(turfId, query),
    queryFn: turf ? () => fetchSlots(turf, query) : skipToken,
    refetchInterval: AVAILABILITY_REFRESH_MS,
    // Keeps the grid's height, and so the scroll position, while another day loads.
    placeholderData: keepPreviousData,
    // A grid kept from an earlier visit could show a taken slot as free.
    gcTime: 0,
    staleTime: 0,
  });
}
