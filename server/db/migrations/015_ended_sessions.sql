-- Tells every server process to close the sockets of a session that has ended.
ALTER TABLE live_events ADD COLUMN ended_session_id TEXT;

CREATE TRIGGER sessions_publish_delete AFTER DELETE ON sessions
BEGIN
  INSERT INTO live_events (ended_session_id) VALUES (OLD.id);
END;
