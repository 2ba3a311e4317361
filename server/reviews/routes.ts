import type {reviewRoutes} from '../../domain/api/reviews';
import type {Handlers} from '../http/handler';
import {buildPage, mapPage, parseCursor} from '../http/paging';
import {getPublishedTurf} from '../turfs/access';
import {listStarCounts, listVisibleReviews} from './queries';
import {toReviewResponse} from './response';
import {
  createReview,
  deleteReview,
  reportReview,
  updateReview,
} from './reviews';

export const reviewHandlers: Handlers<typeof reviewRoutes> = {
  listReviews({db}, {params, query: {cursor, limit}}) {
    const turfId = getPublishedTurf(db, params.id).id;
    const [beforeSequence] = parseCursor(cursor, [Number.MAX_SAFE_INTEGER]);
    const rows = listVisibleReviews(db, {turfId, beforeSequence, limit});
    const page = buildPage(rows, limit, row => [row.sequence]);
    return {
      ...mapPage(page, toReviewResponse),
      starCounts: listStarCounts(db, turfId),
    };
  },

  createReview: (context, {caller, body}) =>
    context.db.write(() =>
      toReviewResponse(createReview(context, caller.id, body)),
    ),

  updateReview: (context, {caller, params, body}) =>
    context.db.write(() =>
      toReviewResponse(updateReview(context, caller.id, params.id, body)),
    ),

  deleteReview: ({db}, {caller, params}) =>
    db.write(() => deleteReview(db, caller.id, params.id)),

  reportReview: (context, {caller, params, body}) =>
    context.db.write(() =>
      reportReview(context, caller.id, params.id, body.reason),
    ),
};
