import {randomUUID} from 'node:crypto';
import type {Refund} from '../../domain/api/payments';
import {toIso} from '../../domain/rules/time';
import type {Database} from '../db/database';
import {JOB_BATCH_SIZE} from '../jobs/job';

interface NewRefund extends Pick<Refund, 'amount' | 'reason'> {
  attemptId: string;
  bookingId: string;
}

export interface RefundRecord extends NewRefund, Pick<Refund, 'id' | 'status'> {
  idempotencyKey: string;
  failureCount: number;
  requestCount: number;
  isDisputed: number;
  createdAt: number;
  updatedAt: number;
}

const SELECT_REFUNDS = `
  SELECT id, attempt_id AS attemptId, booking_id AS bookingId, amount, reason, status,
         idempotency_key AS idempotencyKey, failure_count AS failureCount, request_count AS requestCount,
         is_disputed AS isDisputed, created_at AS createdAt, updated_at AS updatedAt
  FROM refunds`;

export function listBookingRefunds(db: Database, bookingId: string): Refund[] {
  return db
    .all<RefundRecord>(
      `${SELECT_REFUNDS} WHERE booking_id = ? ORDER BY rowid`,
      bookingId,
    )
    .map(({id, amount, reason, status, createdAt, updatedAt}) => ({
      id,
      amount,
      reason,
      status,
      createdAt: toIso(createdAt),
      updatedAt: toIso(updatedAt),
    }));
}

export function findRefundByKey(
  db: Database,
  idempotencyKey: string,
): RefundRecord | undefined {
  return db.get(`${SELECT_REFUNDS} WHERE idempotency_key = ?`, idempotencyKey);
}

export function listDueRefunds(db: Database, now: number): RefundRecord[] {
  return db.all(
    `${SELECT_REFUNDS} WHERE status = 'pending' AND next_request_at <= ? ORDER BY next_request_at LIMIT ${JOB_BATCH_SIZE}`,
    now,
  );
}

/** The attempts that paid for the booking, newest first, each with its unrefunded balance. */
export function listAppliedBalances(
  db: Database,
  bookingId: string,
): {attemptId: string; balance: number}[] {
  return db.all(
    `SELECT a.id AS attemptId, a.amount - (SELECT coalesce(sum(amount), 0) FROM refunds WHERE attempt_id = a.id) AS balance
     FROM payments p JOIN payment_attempts a ON a.payment_id = p.id
     WHERE p.booking_id = ? AND a.status = 'applied' ORDER BY p.rowid DESC`,
    bookingId,
  );
}

export function insertRefund(
  db: Database,
  refund: NewRefund,
  now: number,
): void {
  db.run(
    `INSERT INTO refunds (id, attempt_id, booking_id, amount, reason, status, idempotency_key, next_request_at, created_at, updated_at)
     VALUES (:id, :attemptId, :bookingId, :amount, :reason, 'pending', :id, :now, :now, :now)`,
    {...refund, id: randomUUID(), now},
  );
}

export function scheduleRefundRequest(
  db: Database,
  refundId: string,
  requestAt: number,
): void {
  db.run(
    'UPDATE refunds SET request_count = request_count + 1, next_request_at = ? WHERE id = ?',
    requestAt,
    refundId,
  );
}

export function saveRefundStatus(
  db: Database,
  refundId: string,
  status: Refund['status'],
  now: number,
): void {
  db.run(
    'UPDATE refunds SET status = ?, updated_at = ? WHERE id = ?',
    status,
    now,
    refundId,
  );
}

/** Replaces the idempotency key, so that the next request creates a new gateway refund. */
export function saveRefundFailure(
  db: Database,
  refundId: string,
  retryAt: number,
): void {
  db.run(
    `UPDATE refunds SET failure_count = failure_count + 1, idempotency_key = ?, is_disputed = 0,
       request_count = 0, next_request_at = ?
     WHERE id = ?`,
    randomUUID(),
    retryAt,
    refundId,
  );
}

/** The key stays, so the gateway returns the same refund if it already has one. */
export function requeueRefund(
  db: Database,
  refundId: string,
  now: number,
): void {
  db.run(
    `UPDATE refunds SET status = 'pending', request_count = 0, next_request_at = :now, updated_at = :now
     WHERE id = :refundId`,
    {refundId, now},
  );
}

export function markRefundDisputed(db: Database, refundId: string): void {
  db.run('UPDATE refunds SET is_disputed = 1 WHERE id = ?', refundId);
}

interface FailedRefund {
  id: string;
  amount: number;
  bookingCode: string;
  gatewayPaymentId: string;
  playerPhone: string | null;
  failedAt: number;
}

export function listFailedRefunds(db: Database): FailedRefund[] {
  return db.all(
    `SELECT r.id, r.amount, code AS bookingCode, attempt_id AS gatewayPaymentId, phone AS playerPhone,
            r.updated_at AS failedAt
     FROM refunds r JOIN bookings ON bookings.id = booking_id LEFT JOIN users ON users.id = player_id
     WHERE r.status = 'failed' ORDER BY r.created_at`,
  );
}
