-- Turfs that were published when a suspension or their owner's deletion request took them down.
CREATE TABLE turfs_to_republish (
  turf_id TEXT PRIMARY KEY REFERENCES turfs ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
