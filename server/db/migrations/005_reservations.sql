-- The overlap guard. Triggers copy the time taken by bookings, pending moves and blocks into this
-- table, and one trigger rejects a row that overlaps another on the same pitch. Application code
-- only reads it. No row is longer than 24 hours (86400000 ms), which bounds every range scan.
CREATE TABLE reservations (
  turf_id TEXT NOT NULL,
  start_at INTEGER NOT NULL,
  pitch_id TEXT NOT NULL,
  end_at INTEGER NOT NULL,
  -- The id of the booking, move or block. A client chooses a booking's id, so it can equal a block's.
  source_id TEXT NOT NULL,
  -- Set for holds only.
  expires_at INTEGER,
  -- The writer's clock, which decides whether an overlapping hold has lapsed.
  written_at INTEGER NOT NULL,
  PRIMARY KEY (turf_id, start_at, pitch_id),
  CHECK (end_at - start_at BETWEEN 1 AND 86400000)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER reservations_reject_overlap BEFORE INSERT ON reservations
WHEN EXISTS (
  SELECT 1 FROM reservations
  WHERE turf_id = NEW.turf_id AND pitch_id = NEW.pitch_id
    AND start_at > NEW.start_at - 86400000 AND start_at < NEW.end_at AND end_at > NEW.start_at
)
BEGIN
  UPDATE bookings SET status = 'expired', updated_at = NEW.written_at
  WHERE id IN (SELECT source_id FROM reservations
               WHERE turf_id = NEW.turf_id AND expires_at <= NEW.written_at
                 AND start_at > NEW.start_at - 86400000 AND start_at < NEW.end_at);
  UPDATE booking_moves SET status = 'void' WHERE status = 'pending' AND hold_expires_at <= NEW.written_at;
  SELECT RAISE(ABORT, 'slot_taken') FROM reservations
  WHERE turf_id = NEW.turf_id AND pitch_id = NEW.pitch_id
    AND start_at > NEW.start_at - 86400000 AND start_at < NEW.end_at AND end_at > NEW.start_at;
END;

CREATE TRIGGER reservations_reject_update BEFORE UPDATE ON reservations BEGIN
  SELECT RAISE(ABORT, 'reservations rows are immutable; update the source row');
END;

-- Bookings

CREATE TRIGGER bookings_reserve_on_insert AFTER INSERT ON bookings
WHEN NEW.status IN ('held', 'confirmed', 'completed')
BEGIN
  INSERT INTO reservations VALUES (NEW.turf_id, NEW.start_at, NEW.pitch_id, NEW.end_at, NEW.id,
                                   iif(NEW.status = 'held', NEW.hold_expires_at, NULL), NEW.updated_at);
END;

CREATE TRIGGER bookings_release_on_update
BEFORE UPDATE OF id, turf_id, pitch_id, start_at, end_at, status, hold_expires_at ON bookings
WHEN OLD.status IN ('held', 'confirmed', 'completed')
BEGIN
  DELETE FROM reservations
  WHERE turf_id = OLD.turf_id AND start_at = OLD.start_at AND pitch_id = OLD.pitch_id AND source_id = OLD.id;
  -- A pending move reserves only the time that the booking does not, so it cannot outlive a change.
  UPDATE booking_moves SET status = 'void' WHERE booking_id = OLD.id AND status = 'pending';
END;

CREATE TRIGGER bookings_reserve_on_update
AFTER UPDATE OF id, turf_id, pitch_id, start_at, end_at, status, hold_expires_at ON bookings
WHEN NEW.status IN ('held', 'confirmed', 'completed')
BEGIN
  INSERT INTO reservations VALUES (NEW.turf_id, NEW.start_at, NEW.pitch_id, NEW.end_at, NEW.id,
                                   iif(NEW.status = 'held', NEW.hold_expires_at, NULL), NEW.updated_at);
END;

CREATE TRIGGER bookings_reject_delete BEFORE DELETE ON bookings BEGIN
  SELECT RAISE(ABORT, 'bookings rows are accounting records and cannot be deleted');
END;

-- Moves

CREATE TRIGGER booking_moves_reserve_on_insert AFTER INSERT ON booking_moves
WHEN NEW.status = 'pending'
BEGIN
  INSERT INTO reservations
  SELECT turf_id, added_start, NEW.pitch_id, added_end, NEW.id, NEW.hold_expires_at, NEW.created_at
  FROM (
    SELECT turf_id, NEW.start_at AS added_start, NEW.end_at AS added_end
    FROM bookings WHERE id = NEW.booking_id AND pitch_id <> NEW.pitch_id
    UNION ALL
    SELECT turf_id, NEW.start_at, min(NEW.end_at, start_at)
    FROM bookings WHERE id = NEW.booking_id AND pitch_id = NEW.pitch_id
    UNION ALL
    SELECT turf_id, max(NEW.start_at, end_at), NEW.end_at
    FROM bookings WHERE id = NEW.booking_id AND pitch_id = NEW.pitch_id
  )
  WHERE added_start < added_end;
END;

CREATE TRIGGER booking_moves_reject_change
BEFORE UPDATE OF booking_id, pitch_id, start_at, end_at, status, hold_expires_at ON booking_moves
WHEN OLD.status <> 'pending' OR NEW.status = 'pending'
BEGIN
  SELECT RAISE(ABORT, 'a booking_moves row can only change from pending to applied or void');
END;

CREATE TRIGGER booking_moves_release_on_update AFTER UPDATE OF status ON booking_moves BEGIN
  DELETE FROM reservations
  WHERE turf_id = (SELECT turf_id FROM bookings WHERE id = OLD.booking_id)
    AND start_at >= OLD.start_at AND start_at < OLD.end_at AND source_id = OLD.id;
END;

-- Blocks

CREATE VIEW block_reservations AS
SELECT blocks.turf_id, start_at, pitches.id AS pitch_id, end_at, blocks.id AS source_id,
       NULL AS expires_at, updated_at AS written_at
FROM blocks
JOIN pitches ON pitches.turf_id = blocks.turf_id AND pitches.id = coalesce(blocks.pitch_id, pitches.id)
WHERE cancelled_at IS NULL;

CREATE TRIGGER blocks_reserve_on_insert AFTER INSERT ON blocks BEGIN
  INSERT INTO reservations SELECT * FROM block_reservations WHERE source_id = NEW.id AND start_at = NEW.start_at;
END;

CREATE TRIGGER blocks_reserve_on_update
AFTER UPDATE OF id, turf_id, pitch_id, start_at, end_at, cancelled_at ON blocks
BEGIN
  DELETE FROM reservations
  WHERE turf_id = OLD.turf_id AND start_at = OLD.start_at AND pitch_id = coalesce(OLD.pitch_id, pitch_id)
    AND source_id = OLD.id AND OLD.cancelled_at IS NULL;
  INSERT INTO reservations SELECT * FROM block_reservations WHERE source_id = NEW.id AND start_at = NEW.start_at;
END;

CREATE TRIGGER blocks_release_on_delete AFTER DELETE ON blocks BEGIN
  DELETE FROM reservations
  WHERE turf_id = OLD.turf_id AND start_at = OLD.start_at AND pitch_id = coalesce(OLD.pitch_id, pitch_id)
    AND source_id = OLD.id AND OLD.cancelled_at IS NULL;
END;

-- A block of every pitch also covers a pitch that is added later.
CREATE TRIGGER pitches_inherit_blocks AFTER INSERT ON pitches BEGIN
  INSERT INTO reservations SELECT * FROM block_reservations WHERE turf_id = NEW.turf_id AND pitch_id = NEW.id;
END;
