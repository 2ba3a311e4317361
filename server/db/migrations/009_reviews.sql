CREATE TABLE reviews (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  turf_id TEXT NOT NULL REFERENCES turfs,
  player_id TEXT REFERENCES users ON DELETE SET NULL,
  booking_id TEXT NOT NULL UNIQUE REFERENCES bookings,
  stars INTEGER NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text TEXT CHECK (length(text) <= 500),
  is_hidden INTEGER NOT NULL DEFAULT 0 CHECK (is_hidden IN (0, 1)),
  created_at INTEGER NOT NULL,
  edited_at INTEGER
) STRICT;
CREATE INDEX reviews_by_turf ON reviews (turf_id) WHERE is_hidden = 0;
CREATE INDEX reviews_by_player ON reviews (player_id);
