import type {Database} from '../db/database';

export interface OtpChallenge {
  codeHash: string;
  expiresAt: number;
  failureCount: number;
  failuresExpireAt: number;
}

export interface OtpSend {
  phoneHash: string;
  sentAt: number;
  isInternational: boolean;
}

/** `failureCount` is 0 once the recorded failures have expired. */
export function findChallenge(
  db: Database,
  phoneHash: string,
  now: number,
): OtpChallenge | undefined {
  return db.get(
    `SELECT code_hash AS codeHash, expires_at AS expiresAt, failures_expire_at AS failuresExpireAt,
            iif(failures_expire_at > ?, failure_count, 0) AS failureCount
     FROM otp_challenges WHERE phone_hash = ?`,
    now,
    phoneHash,
  );
}

/** Replaces the code and keeps the failure count. */
export function saveChallengeCode(
  db: Database,
  challenge: {phoneHash: string; codeHash: string; expiresAt: number},
): void {
  db.run(
    `INSERT INTO otp_challenges (phone_hash, code_hash, expires_at) VALUES (:phoneHash, :codeHash, :expiresAt)
     ON CONFLICT DO UPDATE SET code_hash = :codeHash, expires_at = :expiresAt`,
    challenge,
  );
}

export function saveChallengeFailures(
  db: Database,
  failures: {phoneHash: string; failureCount: number; expireAt: number},
): void {
  db.run(
    'UPDATE otp_challenges SET failure_count = :failureCount, failures_expire_at = :expireAt WHERE phone_hash = :phoneHash',
    failures,
  );
}

export function deleteChallenge(db: Database, phoneHash: string): void {
  db.run('DELETE FROM otp_challenges WHERE phone_hash = ?', phoneHash);
}

export function deleteExpiredChallenges(
  db: Database,
  now: number,
  limit: number,
): number {
  return db.run(
    'DELETE FROM otp_challenges WHERE max(expires_at, failures_expire_at) <= ? LIMIT ?',
    now,
    limit,
  );
}

/** Oldest first, without unconfirmed sends. */
export function listSendTimes(
  db: Database,
  phoneHash: string,
  since: number,
): number[] {
  return db
    .all<{sentAt: number}>(
      'SELECT sent_at AS sentAt FROM otp_sends WHERE phone_hash = ? AND sent_at > ? AND NOT is_unconfirmed ORDER BY sent_at',
      phoneHash,
      since,
    )
    .map(row => row.sentAt);
}

export function countSends(
  db: Database,
  isInternational: boolean,
  since: number,
): number {
  return db.getNumber(
    'SELECT count(*) FROM otp_sends WHERE is_international = ? AND sent_at > ?',
    Number(isInternational),
    since,
  );
}

export function insertSend(db: Database, send: OtpSend): void {
  db.run(
    'INSERT INTO otp_sends (phone_hash, sent_at, is_international) VALUES (?, ?, ?)',
    send.phoneHash,
    send.sentAt,
    Number(send.isInternational),
  );
}

export function markSendUnconfirmed(db: Database, send: OtpSend): void {
  db.run(
    'UPDATE otp_sends SET is_unconfirmed = 1 WHERE phone_hash = ? AND sent_at = ?',
    send.phoneHash,
    send.sentAt,
  );
}

export function deleteSend(db: Database, send: OtpSend): void {
  db.run(
    'DELETE FROM otp_sends WHERE phone_hash = ? AND sent_at = ? AND NOT is_unconfirmed',
    send.phoneHash,
    send.sentAt,
  );
}

export function deleteSendsBefore(
  db: Database,
  before: number,
  limit: number,
): number {
  return db.run(
    'DELETE FROM otp_sends WHERE sent_at <= ? LIMIT ?',
    before,
    limit,
  );
}
