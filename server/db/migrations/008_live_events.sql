-- A change feed that every server process polls, so that a socket receives changes made by any
-- process. A row names a turf and an interval, a user whose inbox changed, or an ended session.
CREATE TABLE live_events (
  sequence INTEGER PRIMARY KEY,
  turf_id TEXT,
  start_at INTEGER NOT NULL DEFAULT 0,
  end_at INTEGER NOT NULL DEFAULT 0,
  user_id TEXT REFERENCES users ON DELETE SET NULL,
  ended_session_id TEXT
) STRICT;

CREATE TRIGGER reservations_publish_insert AFTER INSERT ON reservations BEGIN
  INSERT INTO live_events (turf_id, start_at, end_at) VALUES (NEW.turf_id, NEW.start_at, NEW.end_at);
END;

CREATE TRIGGER reservations_publish_delete AFTER DELETE ON reservations BEGIN
  INSERT INTO live_events (turf_id, start_at, end_at) VALUES (OLD.turf_id, OLD.start_at, OLD.end_at);
END;

CREATE TRIGGER notifications_publish_insert AFTER INSERT ON notifications BEGIN
  INSERT INTO live_events (user_id) VALUES (NEW.user_id);
END;

CREATE TRIGGER sessions_publish_delete AFTER DELETE ON sessions
BEGIN
  INSERT INTO live_events (ended_session_id) VALUES (OLD.id);
END;
