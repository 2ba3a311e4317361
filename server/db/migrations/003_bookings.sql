CREATE TABLE payouts (
  id TEXT PRIMARY KEY,
  amount INTEGER NOT NULL CHECK (amount > 0),
  reference TEXT NOT NULL COLLATE NOCASE UNIQUE,
  created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE bookings (
  id TEXT PRIMARY KEY,
  code TEXT NOT NULL CHECK (length(code) = 8),
  turf_id TEXT NOT NULL,
  pitch_id TEXT NOT NULL,
  player_id TEXT REFERENCES users ON DELETE SET NULL,
  sport TEXT NOT NULL REFERENCES sports,
  start_at INTEGER NOT NULL,
  end_at INTEGER NOT NULL,
  grid_day INTEGER NOT NULL,
  amount INTEGER NOT NULL CHECK (amount > 0),
  status TEXT NOT NULL CHECK (status IN ('held', 'confirmed', 'cancelled', 'expired', 'completed')),
  hold_expires_at INTEGER NOT NULL,
  cancel_window_hours INTEGER NOT NULL,
  confirmed_at INTEGER,
  cancelled_by TEXT CHECK (cancelled_by IN ('player', 'owner', 'operator')),
  cancel_reason TEXT,
  reminder_minutes INTEGER,
  -- When the reminder job must act. Null once it has, or when there is nothing to send.
  remind_at INTEGER,
  payout_id TEXT REFERENCES payouts,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  FOREIGN KEY (turf_id, pitch_id) REFERENCES pitches,
  CHECK (end_at - start_at BETWEEN 1 AND 21600000),
  CHECK (status NOT IN ('confirmed', 'completed') OR confirmed_at IS NOT NULL),
  CHECK (payout_id IS NULL OR status = 'completed')
) STRICT;
-- A hold rewrites one random page of each of these two indexes, so every other index is partial.
-- confirmed_at lets the limit on unpaid holds skip a player's paid bookings without reading them.
CREATE INDEX bookings_by_player ON bookings (player_id, start_at, confirmed_at);
CREATE UNIQUE INDEX bookings_by_turf ON bookings (turf_id, code);
CREATE INDEX bookings_to_expire ON bookings (hold_expires_at) WHERE status = 'held';
CREATE INDEX bookings_to_complete ON bookings (end_at) WHERE status = 'confirmed';
CREATE INDEX bookings_to_remind ON bookings (remind_at) WHERE remind_at IS NOT NULL;
-- For an owner's dashboard and payouts. bookings_sold is a covering index for the totals.
CREATE INDEX bookings_sold ON bookings (turf_id, grid_day, status, start_at, end_at, amount, payout_id)
  WHERE status IN ('confirmed', 'completed');
CREATE INDEX bookings_payout_lines ON bookings (turf_id, start_at) WHERE confirmed_at IS NOT NULL;
CREATE INDEX bookings_by_payout ON bookings (payout_id) WHERE payout_id IS NOT NULL;

-- A move to a higher price, which waits for the payment of the difference.
CREATE TABLE booking_moves (
  id TEXT PRIMARY KEY,
  booking_id TEXT NOT NULL REFERENCES bookings,
  player_id TEXT REFERENCES users ON DELETE SET NULL,
  pitch_id TEXT NOT NULL,
  start_at INTEGER NOT NULL,
  end_at INTEGER NOT NULL,
  grid_day INTEGER NOT NULL,
  amount INTEGER NOT NULL CHECK (amount > 0),
  status TEXT NOT NULL CHECK (status IN ('pending', 'applied', 'void')),
  hold_expires_at INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  CHECK (end_at - start_at BETWEEN 1 AND 21600000)
) STRICT;
CREATE UNIQUE INDEX booking_moves_pending ON booking_moves (booking_id) WHERE status = 'pending';
CREATE INDEX booking_moves_by_player ON booking_moves (player_id, created_at);
CREATE INDEX booking_moves_to_expire ON booking_moves (hold_expires_at) WHERE status = 'pending';
