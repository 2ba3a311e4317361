-- Amounts are derived from the booking, so a split follows a move or a cancellation.
CREATE TABLE splits (
  booking_id TEXT PRIMARY KEY REFERENCES bookings,
  organiser_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  token TEXT NOT NULL UNIQUE,
  upi_id TEXT NOT NULL,
  -- [{name, paidAmount}], with the organiser first.
  players TEXT NOT NULL CHECK (json_array_length(players) >= 2)
) STRICT;
CREATE INDEX splits_by_organiser ON splits (organiser_id);

CREATE TABLE split_defaults (
  user_id TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  upi_id TEXT NOT NULL,
  names TEXT NOT NULL CHECK (json_valid(names))
) STRICT;
