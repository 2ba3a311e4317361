import {Readable} from 'node:stream';
import {Mutex} from 'async-mutex';
import type {ownerReportRoutes} from '../../domain/api/ownerReports';
import {parseDayStart} from '../../domain/rules/time';
import {createFieldsError} from '../http/apiError';
import type {Handlers} from '../http/handler';
import {iteratePayoutsCsv} from '../payouts/csv';
import {getPayoutPage} from '../payouts/lines';
import type {PayoutFilter} from '../payouts/queries';
import {calculatePayoutTotals} from '../payouts/totals';
import {buildDashboard} from './dashboard';

/** One dashboard is built at a time, so that a burst of them neither lengthens an event-loop turn nor fills the heap. */
const dashboardMutex = new Mutex();

function buildPayoutFilter(
  ownerId: string,
  {from, to}: {from?: string; to?: string},
  now: number,
): PayoutFilter {
  const firstDay = from ? parseDayStart(from) : 0;
  const lastDay = to ? parseDayStart(to) : Number.MAX_SAFE_INTEGER;
  if (lastDay < firstDay) {
    throw createFieldsError({to: 'The last day cannot be before the first'});
  }
  return {ownerId, firstDay, lastDay, now};
}

export const ownerReportHandlers: Handlers<typeof ownerReportRoutes> = {
  getDashboard: (context, {caller}) =>
    dashboardMutex.runExclusive(() => buildDashboard(context, caller.id)),

  listPayouts({db, clock}, {caller, query}) {
    const filter = buildPayoutFilter(caller.id, query, clock.now());
    const totals = calculatePayoutTotals(db, filter);
    return {...totals, ...getPayoutPage(db, filter, query)};
  },

  exportPayouts: ({db, clock}, {caller, query}) =>
    Readable.from(
      iteratePayoutsCsv(db, buildPayoutFilter(caller.id, query, clock.now())),
    ),
};
