-- A row is deleted when its alert is sent or its run starts.
CREATE TABLE slot_alerts (
  id TEXT PRIMARY KEY,
  player_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  turf_id TEXT NOT NULL REFERENCES turfs ON DELETE CASCADE,
  sport TEXT NOT NULL REFERENCES sports,
  start_at INTEGER NOT NULL,
  end_at INTEGER NOT NULL CHECK (end_at > start_at),
  -- Set by a change, from any process, that may have freed the run. A job then checks it.
  needs_check INTEGER NOT NULL DEFAULT 0 CHECK (needs_check IN (0, 1)),
  created_at INTEGER NOT NULL,
  UNIQUE (player_id, start_at, end_at, turf_id, sport)
) STRICT;
CREATE INDEX slot_alerts_by_turf ON slot_alerts (turf_id, start_at);
CREATE INDEX slot_alerts_by_start ON slot_alerts (start_at);
CREATE INDEX slot_alerts_to_check ON slot_alerts (needs_check) WHERE needs_check = 1;

CREATE TRIGGER reservations_mark_alerts AFTER DELETE ON reservations BEGIN
  UPDATE slot_alerts SET needs_check = 1
  WHERE turf_id = OLD.turf_id AND start_at < OLD.end_at AND end_at > OLD.start_at;
END;

-- Covers a new pitch, longer hours, a restored sport and a turf that is published again.
CREATE TRIGGER turf_revisions_mark_alerts AFTER INSERT ON turf_revisions BEGIN
  UPDATE slot_alerts SET needs_check = 1 WHERE turf_id = NEW.turf_id;
END;
