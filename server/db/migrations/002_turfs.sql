CREATE TABLE sports (
  code TEXT PRIMARY KEY,
  label TEXT NOT NULL,
  active INTEGER NOT NULL DEFAULT 1 CHECK (active IN (0, 1))
) STRICT;
INSERT INTO sports (code, label) VALUES
  ('football', 'Football'), ('cricket', 'Cricket'), ('futsal', 'Futsal'),
  ('box_cricket', 'Box cricket'), ('badminton', 'Badminton');

CREATE TABLE turfs (
  id TEXT PRIMARY KEY,
  owner_id TEXT REFERENCES users ON DELETE SET NULL,
  name TEXT NOT NULL,
  address TEXT NOT NULL DEFAULT '',
  city TEXT NOT NULL DEFAULT '',
  lat REAL CHECK (lat BETWEEN -90 AND 90),
  lng REAL CHECK (lng BETWEEN -180 AND 180),
  contact_phone TEXT,
  sports TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(sports)),
  facilities TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(facilities)),
  photo_ids TEXT NOT NULL DEFAULT '[]' CHECK (json_array_length(photo_ids) <= 8),
  price_per_hour_by_sport TEXT NOT NULL DEFAULT '{}' CHECK (json_valid(price_per_hour_by_sport)),
  price_bands TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(price_bands)),
  opening_hours TEXT NOT NULL DEFAULT '{}' CHECK (json_valid(opening_hours)),
  slot_minutes INTEGER NOT NULL DEFAULT 60 CHECK (slot_minutes IN (30, 60)),
  cancel_window_hours INTEGER NOT NULL DEFAULT 24 CHECK (cancel_window_hours >= 0),
  status TEXT NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published', 'suspended')),
  rating_avg REAL NOT NULL DEFAULT 0,
  rating_count INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  CHECK (status <> 'published' OR (lat IS NOT NULL AND lng IS NOT NULL AND owner_id IS NOT NULL))
) STRICT;
CREATE INDEX turfs_by_owner ON turfs (owner_id, created_at);

-- Turfs that were published when a suspension or their owner's deletion request took them down.
CREATE TABLE turfs_to_republish (
  turf_id TEXT PRIMARY KEY REFERENCES turfs ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

-- A removed pitch keeps its row, because bookings refer to it.
CREATE TABLE pitches (
  turf_id TEXT NOT NULL REFERENCES turfs ON DELETE CASCADE,
  id TEXT NOT NULL,
  name TEXT NOT NULL,
  size TEXT,
  sports TEXT CHECK (sports IS NULL OR json_valid(sports)),
  sort_index INTEGER NOT NULL,
  is_removed INTEGER NOT NULL DEFAULT 0 CHECK (is_removed IN (0, 1)),
  PRIMARY KEY (turf_id, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE favourites (
  player_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  turf_id TEXT NOT NULL REFERENCES turfs ON DELETE CASCADE,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (player_id, turf_id)
) STRICT;
CREATE INDEX favourites_by_player ON favourites (player_id);
CREATE INDEX favourites_by_turf ON favourites (turf_id);

-- One row per turf, whose revision grows with every change that players can see. A server process
-- compares revisions to learn which of its in-memory turfs are out of date.
CREATE TABLE turf_revisions (
  revision INTEGER PRIMARY KEY,
  turf_id TEXT NOT NULL
) STRICT;
CREATE INDEX turf_revisions_by_turf ON turf_revisions (turf_id);

CREATE TRIGGER turf_revisions_keep_latest AFTER INSERT ON turf_revisions BEGIN
  DELETE FROM turf_revisions WHERE turf_id = NEW.turf_id AND revision < NEW.revision;
END;

CREATE TRIGGER turfs_revise_on_insert AFTER INSERT ON turfs BEGIN
  INSERT INTO turf_revisions (turf_id) VALUES (NEW.id);
END;

CREATE TRIGGER turfs_revise_on_update AFTER UPDATE ON turfs BEGIN
  INSERT INTO turf_revisions (turf_id) VALUES (NEW.id);
END;

CREATE TRIGGER turfs_revise_on_delete AFTER DELETE ON turfs BEGIN
  INSERT INTO turf_revisions (turf_id) VALUES (OLD.id);
END;

CREATE TRIGGER pitches_revise_on_insert AFTER INSERT ON pitches BEGIN
  INSERT INTO turf_revisions (turf_id) VALUES (NEW.turf_id);
END;

CREATE TRIGGER pitches_revise_on_update AFTER UPDATE ON pitches BEGIN
  INSERT INTO turf_revisions (turf_id) VALUES (NEW.turf_id);
END;

CREATE TRIGGER sports_revise_on_update AFTER UPDATE OF active ON sports WHEN NEW.active <> OLD.active BEGIN
  INSERT INTO turf_revisions (turf_id) SELECT id FROM turfs WHERE instr(sports, json_quote(NEW.code));
END;
