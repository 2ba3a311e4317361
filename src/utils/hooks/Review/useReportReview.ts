import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {reviewService} from '../../../services/reviewService';

interface ReviewReport {
  reviewId: string;
  reason: string;
}

export function useReportReview(): UseMutationResult<
  void,
  Error,
  ReviewReport
> {
  return useMutation({
    mutationFn: ({reviewId, reason}) =>
      reviewService.reportReview({params: {id: reviewId}, body: {reason}}),
  });
}
