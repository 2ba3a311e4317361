-- Bookings whose review an operator hid and its author then deleted. A new review of one starts hidden.
CREATE TABLE deleted_hidden_reviews (
  booking_id TEXT PRIMARY KEY REFERENCES bookings
) STRICT, WITHOUT ROWID;

CREATE TRIGGER reviews_record_hidden_on_delete AFTER DELETE ON reviews WHEN OLD.is_hidden BEGIN
  INSERT INTO deleted_hidden_reviews VALUES (OLD.booking_id) ON CONFLICT DO NOTHING;
END;
