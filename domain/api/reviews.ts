import * as z from 'zod';
import {LIMITS} from '../rules/limits';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  reasonSchema,
  timestampSchema,
} from './fields';
import type {RouteTable} from './route';

const STARS_MESSAGE = 'Choose 1 to 5 stars';

export const reviewSchema = z.object({
  id: idSchema,
  turfId: idSchema,
  /** Null, like `authorName`, after the author's account is erased. */
  playerId: idSchema.nullable(),
  authorName: z.string().nullable(),
  bookingId: idSchema,
  stars: z.int(),
  text: z.string().nullable(),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
});
export type Review = z.output<typeof reviewSchema>;

export const reviewContentSchema = z.object({
  stars: z.int(STARS_MESSAGE).min(1, STARS_MESSAGE).max(5, STARS_MESSAGE),
  text: createTextSchema(LIMITS.maxReviewLength).nullish(),
});
export type ReviewContent = z.output<typeof reviewContentSchema>;

export const reviewRoutes = {
  listReviews: {
    method: 'get',
    path: '/turfs/:id/reviews',
    access: 'user',
    summary:
      'Lists reviews, newest first. `starCounts[0]` is the number of one-star reviews.',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema).extend({
      starCounts: z.array(z.int()),
    }),
  },
  createReview: {
    method: 'post',
    path: '/reviews',
    access: 'user',
    summary: 'Reviews a completed booking, once.',
    body: reviewContentSchema.extend({bookingId: idSchema}),
    response: reviewSchema,
    status: 201,
  },
  updateReview: {
    method: 'patch',
    path: '/reviews/:id',
    access: 'user',
    summary: "Edits the caller's review.",
    params: idParamsSchema,
    body: reviewContentSchema.partial(),
    response: reviewSchema,
  },
  deleteReview: {
    method: 'delete',
    path: '/reviews/:id',
    access: 'user',
    summary: "Deletes the caller's review.",
    params: idParamsSchema,
  },
  reportReview: {
    method: 'post',
    path: '/reviews/:id/report',
    access: 'user',
    summary: 'Reports a review to the operator.',
    params: idParamsSchema,
    body: z.object({reason: reasonSchema}),
  },
} as const satisfies RouteTable;
