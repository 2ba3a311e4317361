CREATE TABLE reviews (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  turf_id TEXT NOT NULL REFERENCES turfs,
  player_id TEXT REFERENCES users ON DELETE SET NULL,
  booking_id TEXT NOT NULL UNIQUE REFERENCES bookings,
  stars INTEGER NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text TEXT CHECK (length(text) <= 500),
  is_hidden INTEGER NOT NULL DEFAULT 0 CHECK (is_hidden IN (0, 1)),
  created_at INTEGER NOT NULL,
  edited_at INTEGER
) STRICT;
CREATE INDEX reviews_by_turf ON reviews (turf_id, is_hidden);
CREATE INDEX reviews_by_player ON reviews (player_id);

CREATE TABLE review_reports (
  review_id TEXT NOT NULL REFERENCES reviews (id) ON DELETE CASCADE,
  reporter_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  reason TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (review_id, reporter_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX review_reports_by_reporter ON review_reports (reporter_id);

-- Triggers count the visible reviews here and recompute each turf's rating from these counts.
CREATE TABLE star_counts (
  turf_id TEXT NOT NULL REFERENCES turfs,
  stars INTEGER NOT NULL,
  review_count INTEGER NOT NULL DEFAULT 0 CHECK (review_count >= 0),
  PRIMARY KEY (turf_id, stars)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER reviews_count_on_insert AFTER INSERT ON reviews WHEN NOT NEW.is_hidden BEGIN
  INSERT INTO star_counts (turf_id, stars) VALUES (NEW.turf_id, NEW.stars) ON CONFLICT DO NOTHING;
  UPDATE star_counts SET review_count = review_count + 1 WHERE turf_id = NEW.turf_id AND stars = NEW.stars;
END;

CREATE TRIGGER reviews_count_on_update AFTER UPDATE OF stars, is_hidden ON reviews BEGIN
  INSERT INTO star_counts (turf_id, stars) VALUES (NEW.turf_id, NEW.stars) ON CONFLICT DO NOTHING;
  UPDATE star_counts
  SET review_count = review_count + (stars = NEW.stars AND NOT NEW.is_hidden) - (stars = OLD.stars AND NOT OLD.is_hidden)
  WHERE turf_id = NEW.turf_id AND stars IN (OLD.stars, NEW.stars);
END;

CREATE TRIGGER reviews_count_on_delete AFTER DELETE ON reviews WHEN NOT OLD.is_hidden BEGIN
  UPDATE star_counts SET review_count = review_count - 1 WHERE turf_id = OLD.turf_id AND stars = OLD.stars;
END;

CREATE TRIGGER star_counts_update_rating AFTER UPDATE ON star_counts BEGIN
  UPDATE turfs
  SET (rating_count, rating_avg) = (
    SELECT sum(review_count), coalesce(round(total(stars * review_count) / sum(review_count), 2), 0)
    FROM star_counts WHERE turf_id = NEW.turf_id
  )
  WHERE id = NEW.turf_id;
END;
