-- Set when the gateway has reported both outcomes under the current key. Events have no order, so
-- only the gateway's reply to a request can then settle the refund.
ALTER TABLE refunds ADD COLUMN is_disputed INTEGER NOT NULL DEFAULT 0 CHECK (is_disputed IN (0, 1));
