import type {BookedTime} from '../../domain/rules/occupancy';
import {MINUTE_MS, WEEK_MS} from '../../domain/rules/time';
import {buildBlocksQuery, type BlockRecord} from '../blocks/queries';
import type {Database} from '../db/database';
import {MAX_GRID_DAY_SPAN_MS} from '../ownerBookings/queries';

/** An owner's turfs over an inclusive range of grid days. */
export interface ReportFilter {
  ownerId: string;
  firstDay: number;
  lastDay: number;
}

interface Totals {
  count: number;
  amount: number;
}

type SalesChannel = keyof typeof FROM_SALES;

export const IS_OWNED =
  'turf_id IN (SELECT id FROM turfs WHERE owner_id = :ownerId)';
export const IS_IN_RANGE = 'grid_day BETWEEN :firstDay AND :lastDay';

/** Each condition is that of a partial index with every column that the totals read. */
export const FROM_SALES = {
  online: `FROM bookings b WHERE status IN ('confirmed', 'completed') AND ${IS_OWNED}`,
  counter: `FROM blocks WHERE customer_name IS NOT NULL AND cancelled_at IS NULL AND ${IS_OWNED}`,
};

const FROM_UNPAID_BOOKINGS = `
  FROM json_each(?) AS today CROSS JOIN blocks ON turf_id = today.key AND grid_day <= today.value
  WHERE paid_amount < amount AND cancelled_at IS NULL`;

export function sumUpcomingSales(
  db: Database,
  channel: SalesChannel,
  filter: {ownerId: string; now: number},
): Totals {
  return db.get(
    `SELECT count(*) AS count, total(amount) AS amount ${FROM_SALES[channel]}
       AND grid_day > :now - ${MAX_GRID_DAY_SPAN_MS} AND end_at > :now`,
    filter,
  ) as Totals;
}

/** Counts the sales that share a weekday and a time of day. */
export function listBookedTimes(
  db: Database,
  channel: SalesChannel,
  filter: ReportFilter,
): BookedTime[] {
  return db.all(
    `SELECT grid_day AS gridDay, (start_at - grid_day) / ${MINUTE_MS} AS startMinute,
            (end_at - grid_day) / ${MINUTE_MS} AS endMinute, count(*) AS bookingCount
     ${FROM_SALES[channel]} AND ${IS_IN_RANGE} GROUP BY grid_day % ${WEEK_MS}, startMinute, endMinute`,
    filter,
  );
}

/** `todayByTurfId` holds each turf's current grid day. */
export function sumUnpaidBalances(
  db: Database,
  todayByTurfId: Record<string, number>,
): Totals {
  return db.get(
    `SELECT count(*) AS count, total(amount - paid_amount) AS amount ${FROM_UNPAID_BOOKINGS}`,
    JSON.stringify(todayByTurfId),
  ) as Totals;
}

export function listOldestUnpaidBookings(
  db: Database,
  todayByTurfId: Record<string, number>,
  limit: number,
): BlockRecord[] {
  return db.all(
    buildBlocksQuery(
      `SELECT blocks.id ${FROM_UNPAID_BOOKINGS} ORDER BY grid_day, start_at LIMIT ?`,
    ),
    JSON.stringify(todayByTurfId),
    limit,
  );
}

export function hasSales(
  db: Database,
  turfId: string,
  filter: ReportFilter,
): boolean {
  return Object.values(FROM_SALES).some(fromSales =>
    db.get(`SELECT 1 ${fromSales} AND turf_id = :turfId AND ${IS_IN_RANGE}`, {
      ...filter,
      turfId,
    }),
  );
}
