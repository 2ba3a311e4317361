import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {RouteInput} from '../../../../domain/api/route';
import type {
  SlotAlert,
  slotAlertRoutes,
} from '../../../../domain/api/slotAlerts';
import {invalidateQueries} from '../../../services/cache/invalidateQueries';
import {queryClient} from '../../../services/cache/queryClient';
import {queryKeys} from '../../../services/cache/queryKeys';
import {slotAlertService} from '../../../services/slotAlertService';
import {fetchAllPages} from '../../helpers/fetchAllPages';

type SlotAlertRequest = RouteInput<
  typeof slotAlertRoutes.createSlotAlert
>['body'];

export function useSlotAlerts(): UseQueryResult<SlotAlert[]> {
  return useQuery({
    queryKey: queryKeys.slotAlerts,
    queryFn: () => fetchAllPages(slotAlertService.listSlotAlerts),
  });
}

export function useCreateSlotAlert(): UseMutationResult<
  SlotAlert,
  Error,
  SlotAlertRequest
> {
  return useMutation({
    mutationFn: body => slotAlertService.createSlotAlert({body}),
    onSuccess: () => invalidateQueries(queryKeys.slotAlerts),
    // `slot_free` and `slot_started` mean that the grid is out of date.
    onError: (_error, {turfId}) =>
      invalidateQueries(queryKeys.availability(turfId)),
  });
}

/** Takes the alert's id. Stays pending until the list is refetched. */
export function useDeleteSlotAlert(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: id => slotAlertService.deleteSlotAlert({params: {id}}),
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: queryKeys.slotAlerts}),
  });
}
