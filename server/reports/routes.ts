import type {ownerReportRoutes} from '../../domain/api/ownerReports';
import {parseDayStart} from '../../domain/rules/time';
import {createFieldsError} from '../http/apiError';
import type {Handlers} from '../http/handler';
import {buildPayoutsCsv} from '../payouts/csv';
import {getPayoutPage} from '../payouts/lines';
import {sumPayouts, type PayoutFilter} from '../payouts/queries';
import {buildDashboard} from './dashboard';
import {sumCounterMoney} from './queries';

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
    context.db.read(() => buildDashboard(context, caller.id)),

  listPayouts({db, clock}, {caller, query}) {
    const filter = buildPayoutFilter(caller.id, query, clock.now());
    return db.read(() => ({
      ...sumPayouts(db, filter),
      counter: sumCounterMoney(db, filter),
      ...getPayoutPage(db, filter, query),
    }));
  },

  exportPayouts: ({db, clock}, {caller, query}) =>
    buildPayoutsCsv(db, buildPayoutFilter(caller.id, query, clock.now())),
};
