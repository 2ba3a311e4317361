import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Booking, bookingRoutes} from '../../../../domain/api/bookings';
import type {RouteInput} from '../../../../domain/api/route';
import {bookingService} from '../../../services/bookingService';
import {invalidateQueries} from '../../../services/cache/invalidateQueries';
import {queryKeys} from '../../../services/cache/queryKeys';
import {storeBooking} from './bookingCache';

type Cancellation = RouteInput<typeof bookingRoutes.cancelBooking>['body'] & {
  bookingId: string;
};

/** Releases a hold, or cancels a booking as its player or its turf's owner. */
export function useCancelBooking(): UseMutationResult<
  Booking,
  Error,
  Cancellation
> {
  return useMutation({
    mutationFn: ({bookingId, ...body}) =>
      bookingService.cancelBooking({params: {id: bookingId}, body}),
    onSuccess: storeBooking,
    // The server may have cancelled the booking although its response was lost.
    onError: () =>
      invalidateQueries(queryKeys.bookings, queryKeys.ownerActivity),
  });
}
