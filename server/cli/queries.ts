// Statements that only the operator's commands use.
import type {Database} from '../db/database';

interface TurfMatch {
  id: string;
  status: string;
  name: string;
  city: string;
  ownerName: string | null;
  ownerPhone: string | null;
}

interface ReportedReview {
  id: string;
  turfName: string;
  stars: number;
  text: string | null;
  reportCount: number;
  reasons: string;
}

interface FailedRefund {
  id: string;
  amount: number;
  bookingCode: string;
  gatewayPaymentId: string;
  playerPhone: string | null;
  failedAt: number;
}

export function saveActiveSport(
  db: Database,
  code: string,
  label: string,
): void {
  db.run(
    'INSERT INTO sports (code, label) VALUES (:code, :label) ON CONFLICT DO UPDATE SET label = :label, active = 1',
    {code, label},
  );
}

/** Returns whether the sport exists. */
export function markSportRetired(db: Database, code: string): boolean {
  return db.run('UPDATE sports SET active = 0 WHERE code = ?', code) > 0;
}

export function listMatchingTurfs(db: Database, text: string): TurfMatch[] {
  return db.all(
    `SELECT turfs.id, status, turfs.name, city, users.name AS ownerName, phone AS ownerPhone
     FROM turfs LEFT JOIN users ON users.id = owner_id
     WHERE turfs.id = :text OR instr(lower(concat_ws(' ', turfs.name, city, users.name)), lower(:text))
        OR instr(phone, replace(:text, ' ', ''))
     ORDER BY turfs.name, city`,
    {text},
  );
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

export function listFailedRefunds(db: Database): FailedRefund[] {
  return db.all(
    `SELECT r.id, r.amount, code AS bookingCode, attempt_id AS gatewayPaymentId, phone AS playerPhone,
            r.updated_at AS failedAt
     FROM refunds r JOIN bookings ON bookings.id = booking_id LEFT JOIN users ON users.id = player_id
     WHERE r.status = 'failed' ORDER BY r.created_at`,
  );
}
