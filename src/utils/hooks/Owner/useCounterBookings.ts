import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {LIMITS} from '../../../../domain/rules/limits';
import {parseInterval, type Interval} from '../../../../domain/rules/time';
import {queryKeys} from '../../../services/cache/queryKeys';
import {ownerCalendarService} from '../../../services/ownerCalendarService';
import type {BlockTarget} from '../../helpers/blocks';
import {
  useCalendarMutation,
  type CalendarMutation,
} from './useCalendarMutation';

export function useCreateCounterBooking(
  turfId: string,
): CalendarMutation<'createCounterBooking'> {
  return useCalendarMutation(turfId, ownerCalendarService.createCounterBooking);
}

export function useUpdateCounterBooking(
  turfId: string,
): CalendarMutation<'updateCounterBooking'> {
  return useCalendarMutation(turfId, ownerCalendarService.updateCounterBooking);
}

interface WeeklyConflictOptions {
  /** With the id of the request that will store it. */
  firstWeek: BlockTarget & {id: string};
  weekCount: number;
  isEnabled: boolean;
}

/** The taken weeks among the first `weekCount`. One request covers every possible `weekCount`. */
export function useWeeklyConflicts(
  turfId: string,
  {firstWeek, weekCount, isEnabled}: WeeklyConflictOptions,
): UseQueryResult<Interval[]> {
  const body = {...firstWeek, weekCount: LIMITS.maxRepeatWeeks};
  return useQuery({
    queryKey: queryKeys.weeklyPreview(turfId, body),
    queryFn: () =>
      ownerCalendarService.previewCounterBooking({params: {id: turfId}, body}),
    select: ({items}) =>
      items
        .slice(0, weekCount)
        .filter(week => week.hasConflict)
        .map(parseInterval),
    enabled: isEnabled,
  });
}
