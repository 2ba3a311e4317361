import {useQuery, type UseQueryResult} from '@tanstack/react-query';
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
import {queryClient} from '../../../services/cache/queryClient';
import {queryKeys} from '../../../services/cache/queryKeys';
import {turfService} from '../../../services/turfService';
import {useLiveSlots} from '../Live/useLiveSlots';
import {buildTurfQueryOptions} from './useTurf';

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

/** Where the day's hours meet the next day's, the slots that a run can continue into. */
async function fetchContinuation(
  turfId: string,
  query: SlotsQuery,
): Promise<GridSlot[]> {
  const turf = await queryClient.query({
    ...buildTurfQueryOptions(turfId),
    staleTime: 'static',
  });
  const nextDate = addDays(query.date, 1);
  const grid = getGridInterval(turf, parseDayStart(query.date));
  const nextGrid = getGridInterval(turf, parseDayStart(nextDate));
  if (!grid || grid.end !== nextGrid?.start) {
    return [];
  }
  const slots = await fetchDaySlots(turfId, {...query, date: nextDate});
  const endLimit = grid.end + LIMITS.maxBookingMinutes * MINUTE_MS;
  return slots.filter(slot => slot.end < endLimit);
}

async function fetchSlots(
  turfId: string,
  query: SlotsQuery,
): Promise<GridSlot[]> {
  const days = await Promise.all([
    fetchDaySlots(turfId, query),
    fetchContinuation(turfId, query),
  ]);
  return days.flat();
}

/** Loads in parallel with the turf, then refetches on each live event and every 30 seconds. */
export function useSlots(
  turfId: string,
  query: SlotsQuery,
): UseQueryResult<GridSlot[]> {
  useLiveSlots(turfId);
  return useQuery({
    queryKey: queryKeys.slots(turfId, query),
    queryFn: () => fetchSlots(turfId, query),
    refetchInterval: AVAILABILITY_REFRESH_MS,
    // Keeps the grid's height, and so the scroll position, while another day loads.
    placeholderData: previous => (previous?.length ? previous : undefined),
    // A grid kept from an earlier visit could show a taken slot as free.
    gcTime: 0,
    staleTime: 0,
  });
}
