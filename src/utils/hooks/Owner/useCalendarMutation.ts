import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {ownerCalendarRoutes} from '../../../../domain/api/ownerCalendar';
import type {RouteInput, RouteResponse} from '../../../../domain/api/route';
import {isTransientError} from '../../../models/ApiError';
import {invalidateQueries} from '../../../services/cache/invalidateQueries';
import {queryClient} from '../../../services/cache/queryClient';
import {queryKeys} from '../../../services/cache/queryKeys';

type Routes = typeof ownerCalendarRoutes;

export type CalendarMutation<Name extends keyof Routes> = UseMutationResult<
  RouteResponse<Routes[Name]>,
  Error,
  RouteInput<Routes[Name]>
>;

/** Whether the server may have stored the request `requestId` although no response has arrived. */
export function isOutcomeUnknown(
  {
    variables,
    isPending,
    error,
  }: CalendarMutation<'createBlock'> | CalendarMutation<'createClosure'>,
  requestId: string,
): boolean {
  return (
    variables?.body.id === requestId && (isPending || isTransientError(error))
  );
}

/** A change to a turf's calendar. It stays pending until the mounted queries show its result. */
export function useCalendarMutation<Result, Input>(
  turfId: string,
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const affectedKeys = [
    queryKeys.availability(turfId),
    queryKeys.ownerActivity,
  ];
  return useMutation({
    mutationFn,
    onSuccess: () =>
      Promise.all(
        affectedKeys.map(queryKey => queryClient.invalidateQueries({queryKey})),
      ),
    // The server may have stored the change although its response was lost.
    onError: () => invalidateQueries(...affectedKeys),
  });
}
