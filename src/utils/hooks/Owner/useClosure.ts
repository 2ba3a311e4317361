import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {ClosureImpact} from '../../../../domain/api/ownerCalendar';
import {AVAILABILITY_REFRESH_MS} from '../../../constants/timing';
import {queryKeys} from '../../../services/cache/queryKeys';
import {ownerCalendarService} from '../../../services/ownerCalendarService';
import type {BlockTarget} from '../../helpers/blocks';
import {useLiveSlots} from '../Live/useLiveSlots';
import {
  useCalendarMutation,
  type CalendarMutation,
} from './useCalendarMutation';

/** Follows new bookings while the owner decides. Disabled unless `target` ends after it starts. */
export function useClosurePreview(
  turfId: string,
  target: BlockTarget,
): UseQueryResult<ClosureImpact> {
  useLiveSlots(turfId);
  return useQuery({
    queryKey: queryKeys.closurePreview(turfId, target),
    queryFn: () =>
      ownerCalendarService.previewClosure({params: {id: turfId}, body: target}),
    enabled: target.start < target.end,
    gcTime: 0,
    refetchInterval: AVAILABILITY_REFRESH_MS,
  });
}

export function useCreateClosure(
  turfId: string,
): CalendarMutation<'createClosure'> {
  return useCalendarMutation(turfId, ownerCalendarService.createClosure);
}
