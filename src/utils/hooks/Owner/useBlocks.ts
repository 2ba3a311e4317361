import {ownerCalendarService} from '../../../services/ownerCalendarService';
import {
  useCalendarMutation,
  type CalendarMutation,
} from './useCalendarMutation';

export function useCreateBlock(
  turfId: string,
): CalendarMutation<'createBlock'> {
  return useCalendarMutation(turfId, ownerCalendarService.createBlock);
}

/** Also removes a counter booking, which is a block with a customer. */
export function useDeleteBlock(
  turfId: string,
): CalendarMutation<'deleteBlock'> {
  return useCalendarMutation(turfId, ownerCalendarService.deleteBlock);
}
