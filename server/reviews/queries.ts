import type {Review} from '../../domain/api/reviews';
import type {Database} from '../db/database';

const STAR_VALUES = [1, 2, 3, 4, 5];

export interface ReviewRow extends Omit<Review, 'createdAt' | 'editedAt'> {
  sequence: number;
  createdAt: number;
  editedAt: number | null;
}

type ReviewChange = Pick<Review, 'id' | 'stars' | 'text'> & {now: number};

const SELECT_REVIEWS = `
  SELECT sequence, reviews.id, turf_id AS turfId, player_id AS playerId, users.name AS authorName,
         booking_id AS bookingId, stars, text, reviews.created_at AS createdAt, edited_at AS editedAt
  FROM reviews LEFT JOIN users ON users.id = player_id`;

export function findReview(
  db: Database,
  reviewId: string,
): ReviewRow | undefined {
  return db.get(`${SELECT_REVIEWS} WHERE reviews.id = ?`, reviewId);
}

export function findBookingReview(
  db: Database,
  bookingId: string,
): ReviewRow | undefined {
  return db.get(`${SELECT_REVIEWS} WHERE booking_id = ?`, bookingId);
}

export function listVisibleReviews(
  db: Database,
  filter: {turfId: string; beforeSequence: number; limit: number},
): ReviewRow[] {
  return db.all(
    `${SELECT_REVIEWS} WHERE turf_id = :turfId AND is_hidden = 0 AND sequence < :beforeSequence
     ORDER BY sequence DESC LIMIT :limit + 1`,
    filter,
  );
}

/** The number of visible reviews with one star, two stars and so on. */
export function listStarCounts(db: Database, turfId: string): number[] {
  const rows = db.all<{stars: number; reviewCount: number}>(
    'SELECT stars, review_count AS reviewCount FROM star_counts WHERE turf_id = ?',
    turfId,
  );
  return STAR_VALUES.map(
    stars => rows.find(row => row.stars === stars)?.reviewCount ?? 0,
  );
}

export function insertReview(
  db: Database,
  review: ReviewChange & Pick<Review, 'turfId' | 'playerId' | 'bookingId'>,
): void {
  db.run(
    `INSERT INTO reviews (id, turf_id, player_id, booking_id, stars, text, created_at, is_hidden)
     VALUES (:id, :turfId, :playerId, :bookingId, :stars, nullif(:text, ''), :now,
             :bookingId IN (SELECT booking_id FROM deleted_hidden_reviews))`,
    review,
  );
}

export function saveReviewEdit(db: Database, change: ReviewChange): void {
  db.run(
    `UPDATE reviews SET stars = :stars, text = nullif(:text, ''), edited_at = :now WHERE id = :id`,
    change,
  );
}

export function deleteReviewRow(db: Database, reviewId: string): void {
  db.run('DELETE FROM reviews WHERE id = ?', reviewId);
}
