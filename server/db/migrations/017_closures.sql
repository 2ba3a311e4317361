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
