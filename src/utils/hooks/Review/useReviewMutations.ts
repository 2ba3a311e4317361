import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Booking} from '../../../../domain/api/bookings';
import type {Review, ReviewContent} from '../../../../domain/api/reviews';
import {invalidateQueries} from '../../../services/cache/invalidateQueries';
import {queryKeys} from '../../../services/cache/queryKeys';
import {reviewService} from '../../../services/reviewService';
import {storeBooking} from '../Booking/bookingCache';

function storeReview(booking: Booking, review: Review | null): void {
  storeBooking({...booking, review});
  invalidateQueries(queryKeys.turf(booking.turfId), queryKeys.favourites);
}

/** The server may have applied a write whose response was lost. */
function refetchBookings(): void {
  invalidateQueries(queryKeys.bookings);
}

/** Creates the booking's review, or edits the one that it has. */
export function useSaveReview(
  booking: Booking,
): UseMutationResult<Review, Error, ReviewContent> {
  return useMutation({
    mutationFn: content =>
      booking.review
        ? reviewService.updateReview({
            params: {id: booking.review.id},
            body: content,
          })
        : reviewService.createReview({
            body: {...content, bookingId: booking.id},
          }),
    onSuccess: review => storeReview(booking, review),
    onError: refetchBookings,
  });
}

/** Takes the review's id. */
export function useDeleteReview(
  booking: Booking,
): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: id => reviewService.deleteReview({params: {id}}),
    onSuccess: () => storeReview(booking, null),
    onError: refetchBookings,
  });
}
