import type {Review} from '../../domain/api/reviews';
import {toIso, toIsoOrNull} from '../../domain/rules/time';
import type {Database} from '../db/database';

interface ReviewRow extends Omit<Review, 'createdAt' | 'editedAt'> {
  createdAt: number;
  editedAt: number | null;
}

const SELECT_REVIEWS = `
  SELECT reviews.id, turf_id AS turfId, player_id AS playerId, users.name AS authorName, booking_id AS bookingId,
         stars, text, reviews.created_at AS createdAt, edited_at AS editedAt
  FROM reviews LEFT JOIN users ON users.id = player_id`;

export function findBookingReview(
  db: Database,
  bookingId: string,
): Review | null {
  const row = db.get<ReviewRow>(
    `${SELECT_REVIEWS} WHERE booking_id = ?`,
    bookingId,
  );
  return row
    ? {
        ...row,
        createdAt: toIso(row.createdAt),
        editedAt: toIsoOrNull(row.editedAt),
      }
    : null;
}
