import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {RouteInput, RouteResponse} from '../../../../domain/api/route';
import {splitRoutes, type Split} from '../../../../domain/api/splits';
import {invalidateQueries} from '../../../services/cache/invalidateQueries';
import {queryClient} from '../../../services/cache/queryClient';
import {queryKeys} from '../../../services/cache/queryKeys';
import {replaceQueryData} from '../../../services/cache/replaceQueryData';
import {splitService} from '../../../services/splitService';

export type SplitDetails = RouteResponse<typeof splitRoutes.getSplit>;
type SplitRequest = RouteInput<typeof splitRoutes.saveSplit>['body'];

export function useSplit(bookingId: string): UseQueryResult<SplitDetails> {
  return useQuery({
    queryKey: queryKeys.split(bookingId),
    queryFn: () => splitService.getSplit({params: {id: bookingId}}),
    // The remembered names and UPI id change when any other booking is split.
    staleTime: 0,
  });
}

export function updateCachedSplit(
  bookingId: string,
  update: (split: Split | null) => Split | null,
): void {
  const queryKey = queryKeys.split(bookingId);
  const details = queryClient.getQueryData<SplitDetails>(queryKey);
  if (details) {
    replaceQueryData(queryKey, {...details, split: update(details.split)});
  }
}

export function useSaveSplit(
  bookingId: string,
): UseMutationResult<Split, Error, SplitRequest> {
  return useMutation({
    mutationFn: body => splitService.saveSplit({params: {id: bookingId}, body}),
    onSuccess: split => updateCachedSplit(bookingId, () => split),
    onSettled: () => invalidateQueries(queryKeys.split(bookingId)),
  });
}

export function useDeleteSplit(
  bookingId: string,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => splitService.deleteSplit({params: {id: bookingId}}),
    onSuccess: () => updateCachedSplit(bookingId, () => null),
    onSettled: () => invalidateQueries(queryKeys.split(bookingId)),
  });
}
