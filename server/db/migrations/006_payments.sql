-- One gateway order: for a hold, or for the price difference of a move. Its id is the order's
-- reference and idempotency key.
CREATE TABLE payments (
  id TEXT PRIMARY KEY,
  booking_id TEXT NOT NULL REFERENCES bookings,
  move_id TEXT REFERENCES booking_moves,
  amount INTEGER NOT NULL CHECK (amount > 0),
  gateway_order_id TEXT UNIQUE,
  checkout_url TEXT,
  hold_expires_at INTEGER NOT NULL,
  next_lookup_at INTEGER,
  created_at INTEGER NOT NULL
) STRICT;
CREATE UNIQUE INDEX payments_by_booking ON payments (booking_id, coalesce(move_id, ''));
CREATE INDEX payments_to_look_up ON payments (next_lookup_at) WHERE next_lookup_at IS NOT NULL;

-- One attempt to pay an order, keyed by the gateway's payment id. An applied attempt bought its
-- slot; an unapplied one took money that is refunded in full.
CREATE TABLE payment_attempts (
  id TEXT PRIMARY KEY,
  payment_id TEXT NOT NULL REFERENCES payments,
  amount INTEGER NOT NULL CHECK (amount >= 0),
  status TEXT NOT NULL CHECK (status IN ('failed', 'applied', 'unapplied')),
  updated_at INTEGER NOT NULL
) STRICT;
CREATE INDEX payment_attempts_by_payment ON payment_attempts (payment_id);
CREATE UNIQUE INDEX payment_attempts_applied_once ON payment_attempts (payment_id) WHERE status = 'applied';

CREATE TABLE refunds (
  id TEXT PRIMARY KEY,
  attempt_id TEXT NOT NULL REFERENCES payment_attempts,
  booking_id TEXT NOT NULL REFERENCES bookings,
  amount INTEGER NOT NULL CHECK (amount > 0),
  reason TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'processed', 'failed')),
  -- Also the refund's reference. It changes only after the gateway reports a definite failure.
  idempotency_key TEXT NOT NULL UNIQUE,
  failure_count INTEGER NOT NULL DEFAULT 0,
  -- Set when the gateway has reported both outcomes under the current key. Events have no order, so
  -- only the gateway's response to a request can then settle the refund.
  is_disputed INTEGER NOT NULL DEFAULT 0 CHECK (is_disputed IN (0, 1)),
  request_count INTEGER NOT NULL DEFAULT 0,
  next_request_at INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;
CREATE INDEX refunds_by_attempt ON refunds (attempt_id);
CREATE INDEX refunds_by_booking ON refunds (booking_id);
CREATE INDEX refunds_to_request ON refunds (next_request_at) WHERE status = 'pending';
CREATE INDEX refunds_failed ON refunds (created_at) WHERE status = 'failed';

CREATE TRIGGER refunds_reject_excess AFTER INSERT ON refunds BEGIN
  SELECT RAISE(ABORT, 'refunds exceed the amount of the payment attempt') FROM payment_attempts
  WHERE id = NEW.attempt_id
    AND (status = 'failed' OR amount < (SELECT sum(amount) FROM refunds WHERE attempt_id = NEW.attempt_id));
END;
