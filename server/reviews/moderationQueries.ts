import type {Database} from '../db/database';

/** A user's second report of the same review replaces the reason. */
export function upsertReviewReport(
  db: Database,
  report: {reviewId: string; reporterId: string; reason: string; now: number},
): void {
  db.run(
    `INSERT INTO review_reports (review_id, reporter_id, reason, created_at)
     VALUES (:reviewId, :reporterId, :reason, :now) ON CONFLICT DO UPDATE SET reason = :reason`,
    report,
  );
}

interface ReportedReview {
  id: string;
  turfName: string;
  stars: number;
  text: string | null;
  reportCount: number;
  reasons: string;
}

/** Visible reviews with reports, most reported first. */
export function listReportedReviews(db: Database): ReportedReview[] {
  return db.all(
    `SELECT reviews.id, turfs.name AS turfName, stars, text, count(*) AS reportCount,
            group_concat(reason, '; ') AS reasons
     FROM review_reports
     JOIN reviews ON reviews.id = review_id
     JOIN turfs ON turfs.id = reviews.turf_id
     WHERE NOT is_hidden GROUP BY review_id ORDER BY reportCount DESC, min(review_reports.created_at)`,
  );
}

/** Returns whether the review exists. */
export function markReviewHidden(db: Database, reviewId: string): boolean {
  return db.run('UPDATE reviews SET is_hidden = 1 WHERE id = ?', reviewId) > 0;
}

/** Returns the number of deleted reports. */
export function deleteReviewReports(db: Database, reviewId: string): number {
  return db.run('DELETE FROM review_reports WHERE review_id = ?', reviewId);
}
