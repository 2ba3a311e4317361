import {randomUUID} from 'node:crypto';
import type {ReviewContent} from '../../domain/api/reviews';
import {getPlayerBooking} from '../bookings/access';
import type {DataContext} from '../context';
import type {Database} from '../db/database';
import {ApiError, createNotFoundError} from '../http/apiError';
import {upsertReviewReport} from './moderationQueries';
import {
  deleteReviewRow,
  findBookingReview,
  findReview,
  insertReview,
  saveReviewEdit,
  type ReviewRow,
} from './queries';

function getOwnReview(
  db: Database,
  playerId: string,
  reviewId: string,
): ReviewRow {
  const review = findReview(db, reviewId);
  if (review?.playerId !== playerId) {
    throw createNotFoundError('Review', reviewId);
  }
  return review;
}

export function createReview(
  context: DataContext,
  playerId: string,
  {bookingId, stars, text = null}: ReviewContent & {bookingId: string},
): ReviewRow {
  const {db, clock} = context;
  const {turfId, ownerId, status} = getPlayerBooking(
    context,
    playerId,
    bookingId,
  );
  if (ownerId === playerId) {
    throw new ApiError(
      'own_turf',
      `The caller owns turf ${turfId} and cannot review it`,
    );
  }
  if (status !== 'completed') {
    throw new ApiError(
      'not_completed',
      `Booking ${bookingId} is ${status}, not completed`,
    );
  }
  if (findBookingReview(db, bookingId)) {
    throw new ApiError(
      'already_reviewed',
      `Booking ${bookingId} already has a review`,
    );
  }
  const id = randomUUID();
  insertReview(db, {
    id,
    turfId,
    playerId,
    bookingId,
    stars,
    text,
    now: clock.now(),
  });
  return getOwnReview(db, playerId, id);
}

export function updateReview(
  {db, clock}: DataContext,
  playerId: string,
  reviewId: string,
  edit: Partial<ReviewContent>,
): ReviewRow {
  saveReviewEdit(db, {
    ...getOwnReview(db, playerId, reviewId),
    ...edit,
    now: clock.now(),
  });
  return getOwnReview(db, playerId, reviewId);
}

export function deleteReview(
  db: Database,
  playerId: string,
  reviewId: string,
): void {
  deleteReviewRow(db, getOwnReview(db, playerId, reviewId).id);
}

export function reportReview(
  {db, clock}: DataContext,
  reporterId: string,
  reviewId: string,
  reason: string,
): void {
  if (!findReview(db, reviewId)) {
    throw createNotFoundError('Review', reviewId);
  }
  upsertReviewReport(db, {reviewId, reporterId, reason, now: clock.now()});
}
