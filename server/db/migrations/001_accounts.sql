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
CREATE INDEX users_by_deletion_request ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;
