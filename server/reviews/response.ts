import type {Review} from '../../domain/api/reviews';
import {toIso, toIsoOrNull} from '../../domain/rules/time';
import type {ReviewRow} from './queries';

export function toReviewResponse(row: ReviewRow): Review {
  return {
    id: row.id,
    turfId: row.turfId,
    playerId: row.playerId,
    authorName: row.authorName,
    bookingId: row.bookingId,
    stars: row.stars,
    text: row.text,
    createdAt: toIso(row.createdAt),
    editedAt: toIsoOrNull(row.editedAt),
  };
}
