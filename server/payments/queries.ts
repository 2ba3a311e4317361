import type {Payment} from '../../domain/api/payments';
import {toIso} from '../../domain/rules/time';
import type {Database} from '../db/database';
import {JOB_BATCH_SIZE} from '../jobs/job';

/** What a payment is for: the hold itself when `moveId` is null. */
interface PaymentTarget {
  bookingId: string;
  moveId: string | null;
}

export interface Charge extends PaymentTarget {
  amount: number;
  holdExpiresAt: number;
}

export interface PaymentRecord extends Charge {
  id: string;
  gatewayOrderId: string | null;
  checkoutUrl: string | null;
}

type OrderedPayment = PaymentRecord & {gatewayOrderId: string};

type AttemptStatus = 'failed' | 'applied' | 'unapplied';

const SELECT_PAYMENTS = `
  SELECT id, booking_id AS bookingId, move_id AS moveId, amount, hold_expires_at AS holdExpiresAt,
         gateway_order_id AS gatewayOrderId, checkout_url AS checkoutUrl
  FROM payments`;

export function findPaymentByTarget(
  db: Database,
  target: PaymentTarget,
): PaymentRecord | undefined {
  return db.get(
    `${SELECT_PAYMENTS} WHERE booking_id = :bookingId AND move_id IS :moveId`,
    target,
  );
}

/** `reference` finds a payment whose order was created but not stored. */
export function findPaymentByOrder(
  db: Database,
  order: {orderId: string; reference: string | null},
): PaymentRecord | undefined {
  return db.get(
    `${SELECT_PAYMENTS} WHERE gateway_order_id = :orderId OR (id = :reference AND gateway_order_id IS NULL)`,
    order,
  );
}

export function listPaymentsToLookUp(
  db: Database,
  now: number,
): OrderedPayment[] {
  return db.all(
    `${SELECT_PAYMENTS} WHERE next_lookup_at <= ? ORDER BY next_lookup_at LIMIT ${JOB_BATCH_SIZE}`,
    now,
  );
}

/** The status is derived from attempts and refunds, so the order of events cannot affect it. */
export function findPaymentSummary(
  db: Database,
  target: PaymentTarget,
): Payment | null {
  const row = db.get<Omit<Payment, 'updatedAt'> & {updatedAt: number}>(
    `SELECT p.id, p.booking_id AS bookingId, p.gateway_order_id AS gatewayOrderId, p.amount,
       CASE
         WHEN count(a.id) = 0 THEN 'created'
         WHEN min(a.status = 'failed') THEN 'failed'
         WHEN min(a.status = 'failed' OR a.amount =
           (SELECT total(amount) FROM refunds WHERE attempt_id = a.id AND status = 'processed')) THEN 'refunded'
         ELSE 'success'
       END AS status,
       sum((SELECT sum(amount) FROM refunds WHERE attempt_id = a.id)) AS refundAmount,
       count(*) FILTER (WHERE a.status = 'failed') AS failedAttemptCount,
       max(coalesce((SELECT max(updated_at) FROM refunds WHERE attempt_id = a.id), a.updated_at, p.created_at)) AS updatedAt
     FROM payments p LEFT JOIN payment_attempts a ON a.payment_id = p.id
     WHERE p.booking_id = :bookingId AND p.move_id IS :moveId
     HAVING count(*) > 0`,
    target,
  );
  return row ? {...row, updatedAt: toIso(row.updatedAt)} : null;
}

export function insertPayment(
  db: Database,
  payment: PaymentRecord,
  now: number,
): void {
  db.run(
    `INSERT INTO payments (id, booking_id, move_id, amount, hold_expires_at, created_at)
     VALUES (:id, :bookingId, :moveId, :amount, :holdExpiresAt, :now)`,
    {...payment, now},
  );
}

export function saveOrder(
  db: Database,
  order: {
    paymentId: string;
    orderId: string;
    checkoutUrl: string;
    nextLookupAt: number | null;
  },
): void {
  db.run(
    `UPDATE payments SET gateway_order_id = :orderId, checkout_url = :checkoutUrl, next_lookup_at = :nextLookupAt
     WHERE id = :paymentId AND gateway_order_id IS NULL`,
    order,
  );
}

export function saveHoldEnd(
  db: Database,
  change: {bookingId: string; now: number; nextLookupAt: number | null},
): void {
  db.run(
    `UPDATE payments SET hold_expires_at = :now, next_lookup_at = :nextLookupAt
     WHERE booking_id = :bookingId AND hold_expires_at > :now AND gateway_order_id IS NOT NULL`,
    change,
  );
}

export function scheduleLookup(
  db: Database,
  paymentId: string,
  lookupAt: number | null,
): void {
  db.run(
    'UPDATE payments SET next_lookup_at = ? WHERE id = ?',
    lookupAt,
    paymentId,
  );
}

export function findAttemptStatus(
  db: Database,
  attemptId: string,
): AttemptStatus | undefined {
  return db.get<{status: AttemptStatus}>(
    'SELECT status FROM payment_attempts WHERE id = ?',
    attemptId,
  )?.status;
}

export function hasAppliedAttempt(db: Database, paymentId: string): boolean {
  return (
    db.get(
      "SELECT 1 FROM payment_attempts WHERE payment_id = ? AND status = 'applied'",
      paymentId,
    ) !== undefined
  );
}

export function upsertAttempt(
  db: Database,
  attempt: {
    id: string;
    paymentId: string;
    amount: number;
    status: AttemptStatus;
    now: number;
  },
): void {
  db.run(
    `INSERT INTO payment_attempts (id, payment_id, amount, status, updated_at) VALUES (:id, :paymentId, :amount, :status, :now)
     ON CONFLICT (id) DO UPDATE SET payment_id = :paymentId, amount = :amount, status = :status, updated_at = :now`,
    attempt,
  );
}
