-- Conventions of every migration: a column named *_at holds epoch milliseconds, grid_day holds the
-- IST midnight of the day whose grid contains the row, and amounts are paise.

-- Erasure deletes the row. Foreign keys then delete personal rows and detach accounting rows.
CREATE TABLE users (
  id TEXT PRIMARY KEY,
  phone TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  is_owner INTEGER NOT NULL DEFAULT 0 CHECK (is_owner IN (0, 1)),
  home_city TEXT,
  notify_reminders INTEGER NOT NULL DEFAULT 1 CHECK (notify_reminders IN (0, 1)),
  notify_updates INTEGER NOT NULL DEFAULT 1 CHECK (notify_updates IN (0, 1)),
  payout_upi_id TEXT,
  deletion_requested_at INTEGER,
  created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The generation of the newest refresh token that has been presented. Older ones are revoked.
  used_generation INTEGER NOT NULL DEFAULT 0,
  push_token TEXT UNIQUE,
  expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

-- phone_hash and code_hash are keyed hashes, so these two tables hold no personal data.
CREATE TABLE otp_challenges (
  phone_hash TEXT PRIMARY KEY,
  code_hash TEXT NOT NULL,
  expires_at INTEGER NOT NULL,
  failure_count INTEGER NOT NULL DEFAULT 0,
  failures_expire_at INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;

CREATE TABLE otp_sends (
  phone_hash TEXT NOT NULL,
  sent_at INTEGER NOT NULL,
  is_international INTEGER NOT NULL CHECK (is_international IN (0, 1)),
  -- Set when the relay did not respond. The row then counts only towards the hourly SMS budget.
  is_unconfirmed INTEGER NOT NULL DEFAULT 0 CHECK (is_unconfirmed IN (0, 1))
) STRICT;
CREATE INDEX otp_sends_by_phone ON otp_sends (phone_hash, sent_at);
CREATE INDEX otp_sends_by_time ON otp_sends (is_international, sent_at);
