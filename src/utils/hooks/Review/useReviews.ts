import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {Review, reviewRoutes} from '../../../../domain/api/reviews';
import type {RouteResponse} from '../../../../domain/api/route';
import {queryKeys} from '../../../services/cache/queryKeys';
import {reviewService} from '../../../services/reviewService';
import {cursorPaging, flattenPages} from '../../helpers/paging';

type ReviewPages = InfiniteData<RouteResponse<typeof reviewRoutes.listReviews>>;

function useReviewPages<Data>(
  turfId: string,
  select: (data: ReviewPages) => Data,
): UseInfiniteQueryResult<Data> {
  return useInfiniteQuery({
    queryKey: queryKeys.reviews(turfId),
    queryFn: ({pageParam}) =>
      reviewService.listReviews({
        params: {id: turfId},
        query: {cursor: pageParam},
      }),
    ...cursorPaging,
    select,
  });
}

export function useReviews(turfId: string): UseInfiniteQueryResult<Review[]> {
  return useReviewPages<Review[]>(turfId, flattenPages);
}

/** Index 0 is the number of one-star reviews. Shares its request with `useReviews`. */
export function useStarCounts(turfId: string): number[] {
  return useReviewPages(turfId, data => data.pages[0]?.starCounts).data ?? [];
}
