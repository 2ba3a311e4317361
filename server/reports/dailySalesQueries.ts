import type {Database} from '../db/database';
import {IS_IN_RANGE, IS_OWNED, type ReportFilter} from './queries';

type SalesTotals = Record<
  'online' | 'paidOut' | 'cash' | 'upi' | 'unpaid',
  number
>;

const FROM_DAILY_SALES = `FROM daily_sales WHERE ${IS_OWNED} AND ${IS_IN_RANGE}`;

export function sumDailySales(db: Database, filter: ReportFilter): SalesTotals {
  return db.get(
    `SELECT total(online_amount) AS online, total(paid_out_amount) AS paidOut, total(counter_cash_amount) AS cash,
            total(counter_upi_amount) AS upi, total(counter_unpaid_amount) AS unpaid
     ${FROM_DAILY_SALES}`,
    filter,
  ) as SalesTotals;
}

/** The money received for each grid day that has had a sale. */
export function listDailyTakings(
  db: Database,
  filter: ReportFilter,
): {gridDay: number; online: number; counter: number}[] {
  return db.all(
    `SELECT grid_day AS gridDay, sum(online_amount) AS online, sum(counter_cash_amount + counter_upi_amount) AS counter
     ${FROM_DAILY_SALES} GROUP BY grid_day`,
    filter,
  );
}
