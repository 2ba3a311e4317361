-- The sales of one turf on one grid day, so that a report sums days instead of bookings. Inserting a
-- row calculates its amounts, and each change to a sale inserts the row again. Application code only
-- reads it.
CREATE TABLE daily_sales (
  turf_id TEXT NOT NULL REFERENCES turfs ON DELETE CASCADE,
  grid_day INTEGER NOT NULL,
  online_amount INTEGER NOT NULL DEFAULT 0,
  -- The part of online_amount that has been paid out to the owner.
  paid_out_amount INTEGER NOT NULL DEFAULT 0,
  counter_cash_amount INTEGER NOT NULL DEFAULT 0,
  counter_upi_amount INTEGER NOT NULL DEFAULT 0,
  counter_unpaid_amount INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (turf_id, grid_day)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER daily_sales_calculate_amounts AFTER INSERT ON daily_sales BEGIN
  UPDATE daily_sales SET
    (online_amount, paid_out_amount) = (
      SELECT total(amount), total(amount) FILTER (WHERE payout_id IS NOT NULL)
      FROM bookings
      WHERE turf_id = NEW.turf_id AND grid_day = NEW.grid_day AND status IN ('confirmed', 'completed')),
    (counter_cash_amount, counter_upi_amount, counter_unpaid_amount) = (
      SELECT total(iif(paid_method = 'cash', paid_amount - other_method_amount, other_method_amount)),
             total(iif(paid_method = 'upi', paid_amount - other_method_amount, other_method_amount)),
             total(amount - paid_amount)
      FROM blocks
      WHERE turf_id = NEW.turf_id AND grid_day = NEW.grid_day AND customer_name IS NOT NULL AND cancelled_at IS NULL)
  WHERE turf_id = NEW.turf_id AND grid_day = NEW.grid_day;
END;

CREATE TRIGGER bookings_sum_sales_on_insert AFTER INSERT ON bookings WHEN NEW.confirmed_at IS NOT NULL BEGIN
  REPLACE INTO daily_sales (turf_id, grid_day) VALUES (NEW.turf_id, NEW.grid_day);
END;

CREATE TRIGGER bookings_sum_sales_on_update AFTER UPDATE OF turf_id, grid_day, amount, status, payout_id ON bookings
WHEN coalesce(NEW.confirmed_at, OLD.confirmed_at) IS NOT NULL
BEGIN
  REPLACE INTO daily_sales (turf_id, grid_day) VALUES (OLD.turf_id, OLD.grid_day), (NEW.turf_id, NEW.grid_day);
END;

CREATE TRIGGER blocks_sum_sales_on_insert AFTER INSERT ON blocks WHEN NEW.customer_name IS NOT NULL BEGIN
  REPLACE INTO daily_sales (turf_id, grid_day) VALUES (NEW.turf_id, NEW.grid_day);
END;

CREATE TRIGGER blocks_sum_sales_on_update AFTER UPDATE ON blocks
WHEN coalesce(NEW.customer_name, OLD.customer_name) IS NOT NULL
BEGIN
  REPLACE INTO daily_sales (turf_id, grid_day) VALUES (OLD.turf_id, OLD.grid_day), (NEW.turf_id, NEW.grid_day);
END;

CREATE TRIGGER blocks_sum_sales_on_delete AFTER DELETE ON blocks WHEN OLD.customer_name IS NOT NULL BEGIN
  REPLACE INTO daily_sales (turf_id, grid_day) VALUES (OLD.turf_id, OLD.grid_day);
END;

INSERT INTO daily_sales (turf_id, grid_day)
SELECT turf_id, grid_day FROM bookings WHERE confirmed_at IS NOT NULL
UNION
SELECT turf_id, grid_day FROM blocks WHERE customer_name IS NOT NULL;
