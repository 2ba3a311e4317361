import type {ownerReportRoutes} from '../../domain/api/ownerReports';
import type {RouteResponse} from '../../domain/api/route';
import type {Database} from '../db/database';
import {sumDailySales} from '../reports/dailySalesQueries';
import {sumUpcomingPayouts, type PayoutFilter} from './queries';

type PayoutTotals = Pick<
  RouteResponse<typeof ownerReportRoutes.listPayouts>,
  'due' | 'upcoming' | 'paid' | 'counter'
>;

export function calculatePayoutTotals(
  db: Database,
  filter: PayoutFilter,
): PayoutTotals {
  const {online, paidOut, ...counter} = sumDailySales(db, filter);
  const upcoming = sumUpcomingPayouts(db, filter);
  return {due: online - paidOut - upcoming, upcoming, paid: paidOut, counter};
}
