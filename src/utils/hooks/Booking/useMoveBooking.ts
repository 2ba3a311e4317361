import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Booking} from '../../../../domain/api/bookings';
import type {PitchRun} from '../../../../domain/rules/selection';
import {toIsoRange} from '../../../../domain/rules/time';
import {bookingService} from '../../../services/bookingService';
import {invalidateQueries} from '../../../services/cache/invalidateQueries';
import {queryKeys} from '../../../services/cache/queryKeys';
import {storeBooking} from './bookingCache';

/** A move to a higher price resolves to a booking with `pendingMove`. */
export function useMoveBooking({
  id,
  turfId,
}: Booking): UseMutationResult<Booking, Error, PitchRun> {
  return useMutation({
    mutationFn: run =>
      bookingService.moveBooking({
        params: {id},
        body: {...toIsoRange(run), pitchId: run.pitchId},
      }),
    onSuccess: storeBooking,
    onError: () =>
      invalidateQueries(queryKeys.booking(id), queryKeys.availability(turfId)),
  });
}

export function useDiscardMove(
  id: string,
): UseMutationResult<Booking, Error, void> {
  return useMutation({
    mutationFn: () => bookingService.discardMove({params: {id}}),
    onSuccess: storeBooking,
  });
}
