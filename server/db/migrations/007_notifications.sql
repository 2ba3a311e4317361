CREATE TABLE notifications (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('confirmation', 'reminder', 'cancellation', 'update')),
  audience TEXT NOT NULL CHECK (audience IN ('player', 'owner')),
  booking_id TEXT REFERENCES bookings,
  slot TEXT CHECK (slot IS NULL OR json_valid(slot)),
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  is_read INTEGER NOT NULL DEFAULT 0 CHECK (is_read IN (0, 1)),
  send_at INTEGER NOT NULL
) STRICT;
CREATE INDEX notifications_by_user ON notifications (user_id);
CREATE INDEX notifications_unread ON notifications (user_id, send_at) WHERE is_read = 0;

CREATE TABLE sms_outbox (
  id INTEGER PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  text TEXT NOT NULL,
  request_count INTEGER NOT NULL DEFAULT 0,
  -- Null once the relay has accepted the message.
  next_request_at INTEGER,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX sms_outbox_by_user ON sms_outbox (user_id, created_at);
CREATE INDEX sms_outbox_to_send ON sms_outbox (next_request_at) WHERE next_request_at IS NOT NULL;
