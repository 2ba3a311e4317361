-- A change feed that every server process follows, so that a socket hears of a change made by any
-- process. A row names either a turf and an interval, or a user whose inbox changed.
CREATE TABLE live_events (
  sequence INTEGER PRIMARY KEY,
  turf_id TEXT,
  start_at INTEGER NOT NULL DEFAULT 0,
  end_at INTEGER NOT NULL DEFAULT 0,
  user_id TEXT REFERENCES users ON DELETE SET NULL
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
