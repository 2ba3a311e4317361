import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import type {Database} from '../db/database';
import {sumCounterPayments, type CounterTotals} from '../reports/queries';
import {listOwnedTurfs} from '../turfs/queries';
import {sumPayouts, type PayoutFilter, type PayoutTotals} from './queries';

function addAmounts<Name extends string>(
  totals: Record<Name, number>,
  amounts: Record<Name, number>,
): void {
  for (const name in totals) {
    totals[name] += amounts[name];
  }
}

/** Yields between turfs, so that an owner's years of bookings do not delay other requests. */
export async function calculatePayoutTotals(
  db: Database,
  filter: PayoutFilter,
): Promise<PayoutTotals & {counter: CounterTotals}> {
  const online: PayoutTotals = {due: 0, upcoming: 0, paid: 0};
  const counter: CounterTotals = {cash: 0, upi: 0, unpaid: 0};
  for (const [index, turf] of listOwnedTurfs(db, filter.ownerId).entries()) {
    if (index > 0) {
      await yieldToEventLoop();
    }
    addAmounts(online, sumPayouts(db, turf.id, filter));
    addAmounts(counter, sumCounterPayments(db, turf.id, filter));
  }
  return {...online, counter};
}
