-- The log of deletion requests. Erasure clears user_id, which leaves only timestamps.
CREATE TABLE deletion_requests (
  id INTEGER PRIMARY KEY,
  user_id TEXT REFERENCES users ON DELETE SET NULL,
  requested_at INTEGER NOT NULL,
  -- When the erasure job must act. Null once the request is withdrawn or carried out.
  due_at INTEGER,
  withdrawn_at INTEGER,
  erased_at INTEGER
) STRICT;
CREATE INDEX deletion_requests_by_user ON deletion_requests (user_id);
CREATE INDEX deletion_requests_due ON deletion_requests (due_at) WHERE due_at IS NOT NULL;

-- An erasure whose photo files and write-ahead log frames are still on disk.
CREATE TABLE pending_purges (
  request_id INTEGER PRIMARY KEY REFERENCES deletion_requests,
  photo_ids TEXT NOT NULL CHECK (json_valid(photo_ids))
) STRICT;
