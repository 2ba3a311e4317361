import type {Database} from '../db/database';
import {JOB_BATCH_SIZE} from '../jobs/job';

interface DueSms {
  id: number;
  to: string;
  text: string;
  requestCount: number;
}

export function insertSms(
  db: Database,
  sms: {userId: string; text: string; now: number},
): void {
  db.run(
    'INSERT INTO sms_outbox (user_id, text, next_request_at, created_at) VALUES (:userId, :text, :now, :now)',
    sms,
  );
}

export function countUserSms(
  db: Database,
  userId: string,
  since: number,
): number {
  return db.getNumber(
    'SELECT count(*) FROM sms_outbox WHERE user_id = ? AND created_at > ?',
    userId,
    since,
  );
}

export function listDueSms(db: Database, now: number): DueSms[] {
  return db.all(
    `SELECT sms_outbox.id, phone AS "to", text, request_count AS requestCount
     FROM sms_outbox JOIN users ON users.id = user_id
     WHERE next_request_at <= ? ORDER BY next_request_at LIMIT ${JOB_BATCH_SIZE}`,
    now,
  );
}

export function scheduleSmsRetry(
  db: Database,
  smsId: number,
  retryAt: number,
): void {
  db.run(
    'UPDATE sms_outbox SET request_count = request_count + 1, next_request_at = ? WHERE id = ?',
    retryAt,
    smsId,
  );
}

export function markSmsSent(db: Database, smsId: number): void {
  db.run('UPDATE sms_outbox SET next_request_at = NULL WHERE id = ?', smsId);
}

/** Keeps messages that are still unsent. */
export function deleteSmsBefore(
  db: Database,
  before: number,
  limit: number,
): number {
  return db.run(
    'DELETE FROM sms_outbox WHERE next_request_at IS NULL AND created_at <= ? LIMIT ?',
    before,
    limit,
  );
}
