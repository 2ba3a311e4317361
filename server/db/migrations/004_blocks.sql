-- A block longer than 24 hours is several rows with the same id. A null pitch_id covers every pitch.
-- A row with a customer_name is a counter booking.
CREATE TABLE blocks (
  id TEXT NOT NULL,
  turf_id TEXT NOT NULL REFERENCES turfs ON DELETE CASCADE,
  pitch_id TEXT,
  start_at INTEGER NOT NULL,
  end_at INTEGER NOT NULL,
  grid_day INTEGER NOT NULL,
  reason TEXT NOT NULL,
  customer_name TEXT,
  customer_phone TEXT,
  sport TEXT REFERENCES sports,
  amount INTEGER NOT NULL DEFAULT 0 CHECK (amount >= 0),
  paid_amount INTEGER NOT NULL DEFAULT 0 CHECK (paid_amount BETWEEN 0 AND amount),
  paid_method TEXT CHECK (paid_method IN ('cash', 'upi')),
  -- The part of paid_amount that was paid earlier by the method that is not paid_method.
  other_method_amount INTEGER NOT NULL DEFAULT 0 CHECK (other_method_amount BETWEEN 0 AND paid_amount),
  -- The id of the request that created the row. Weekly repeats and the blocks of a closure share it.
  series_id TEXT,
  -- Set when a closure cancels a counter booking. The row then reserves nothing.
  cancelled_at INTEGER,
  updated_at INTEGER NOT NULL,
  PRIMARY KEY (id, start_at),
  FOREIGN KEY (turf_id, pitch_id) REFERENCES pitches,
  CHECK (end_at - start_at BETWEEN 1 AND 86400000)
) STRICT;
CREATE INDEX blocks_by_turf ON blocks (turf_id, start_at);
CREATE INDEX blocks_by_series ON blocks (series_id, turf_id) WHERE series_id IS NOT NULL;
CREATE INDEX blocks_by_customer_phone ON blocks (customer_phone) WHERE customer_phone IS NOT NULL;
-- Covering indexes for an owner's dashboard and payouts.
CREATE INDEX blocks_sold ON blocks (turf_id, grid_day, start_at, end_at, amount, paid_amount, paid_method, other_method_amount)
  WHERE customer_name IS NOT NULL AND cancelled_at IS NULL;
CREATE INDEX blocks_to_collect ON blocks (turf_id, grid_day, start_at, amount, paid_amount)
  WHERE paid_amount < amount AND cancelled_at IS NULL;

-- What a closure cancelled, so that a retry of its request gets the same reply.
-- Its blocks have its id as their series_id.
CREATE TABLE closures (
  turf_id TEXT NOT NULL REFERENCES turfs ON DELETE CASCADE,
  id TEXT NOT NULL,
  pitch_id TEXT,
  start_at INTEGER NOT NULL,
  end_at INTEGER NOT NULL,
  -- JSON arrays.
  booking_ids TEXT NOT NULL,
  counter_booking_ids TEXT NOT NULL,
  hold_count INTEGER NOT NULL,
  PRIMARY KEY (turf_id, id)
) STRICT;
