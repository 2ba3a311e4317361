-- Indexes for an owner's dashboard and payouts. Those on bookings are partial, so a hold writes to none of them.

-- Covers the totals, which therefore never read the table.
CREATE INDEX bookings_sold ON bookings (turf_id, grid_day, status, start_at, end_at, amount, payout_id)
  WHERE status IN ('confirmed', 'completed');
CREATE INDEX bookings_payout_lines ON bookings (turf_id, start_at) WHERE confirmed_at IS NOT NULL;
CREATE INDEX bookings_by_payout ON bookings (payout_id) WHERE payout_id IS NOT NULL;
CREATE UNIQUE INDEX payouts_by_reference ON payouts (reference COLLATE NOCASE);

CREATE INDEX blocks_sold ON blocks (turf_id, grid_day, start_at, end_at, amount, paid_amount, paid_method, other_method_amount)
  WHERE customer_name IS NOT NULL AND cancelled_at IS NULL;
CREATE INDEX blocks_to_collect ON blocks (turf_id, grid_day, start_at, amount, paid_amount)
  WHERE paid_amount < amount AND cancelled_at IS NULL;
