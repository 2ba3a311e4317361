import assert from 'node:assert/strict';
import {sumAmounts} from '../../domain/rules/price';
import {DAY_MS, HOUR_MS} from '../../domain/rules/time';
import {listDuePayees} from '../../server/payouts/dueQueries';
import {listFailedRefunds} from '../../server/refunds/queries';
import {getNetAmount} from '../standIns/gateway/ledger';
import {getPayouts} from '../support/ownerActions';
import {sendEvent} from './gatewaySteps';
import {getVenue, VENUES, type ModelState} from './state';

/** Ends every outage and lets every game, order look-up, refund and erasure finish. */
export async function finishPendingWork(state: ModelState) {
  const {gateway, clock, runJobs} = state.server;
  gateway.setMode('ok');
  gateway.setRefundOutcome('processed');
  for (const {id, status} of gateway.ledger.refunds) {
    if (status === 'pending') {
      gateway.settleRefund(id, 'processed');
    }
  }
  for (const event of state.delayedEvents.splice(0).reverse()) {
    await sendEvent(state, event);
  }
  for (const delayMs of [32 * DAY_MS, HOUR_MS]) {
    clock.advance(delayMs);
    await runJobs();
  }
}

/** By the gateway's ledger: money taken, less money refunded or listed for the operator. */
function getRetainedAmount({server, orders}: ModelState, bookingId: string) {
  const {ledger} = server.gateway;
  const payments = ledger.payments.filter(({orderId}) =>
    orders.some(order => order.id === orderId && order.bookingId === bookingId),
  );
  const paymentIds = payments.map(({id}) => id);
  const refunds = ledger.refunds.filter(({paymentId}) =>
    paymentIds.includes(paymentId),
  );
  const listedRefunds = listFailedRefunds(server.db).filter(
    ({gatewayPaymentId}) => paymentIds.includes(gatewayPaymentId),
  );
  return (
    getNetAmount({...ledger, payments, refunds}) - sumAmounts(listedRefunds)
  );
}

async function assertOwnerPayouts(
  state: ModelState,
  ownerIndex: number,
  sales: {ownerId: string | null; amount: number}[],
) {
  const {owner} = await getVenue(state, ownerIndex);
  const {due, upcoming, paid, items} = await getPayouts(owner, 'limit=100');
  const salesAmount = sumAmounts(
    sales.filter(({ownerId}) => ownerId === owner.id),
  );
  const paidOutAmount = sumAmounts(
    state.payouts.filter(({payeeId}) => payeeId === owner.id),
  );
  assert.deepEqual(
    {due, upcoming, paid, lineTotal: sumAmounts(items)},
    {
      due: salesAmount - paidOutAmount,
      upcoming: 0,
      paid: paidOutAmount,
      lineTotal: salesAmount,
    },
  );
}

export async function assertMoneyBalances(state: ModelState) {
  const {db, clock} = state.server;
  const sales = db.all<{id: string; ownerId: string | null; amount: number}>(
    `SELECT b.id, owner_id AS ownerId, iif(b.status = 'completed', amount, 0) AS amount
     FROM bookings b JOIN turfs ON turfs.id = turf_id`,
  );
  for (const {id, amount} of sales) {
    const retainedAmount = getRetainedAmount(state, id);
    assert.ok(
      retainedAmount === amount,
      `The gateway retains ${retainedAmount} paise for booking ${id}; expected ${amount}`,
    );
  }
  assert.equal(
    sumAmounts(listDuePayees(db, clock.now())) + sumAmounts(state.payouts),
    sumAmounts(sales),
    'Payouts due and made do not add up to the completed bookings',
  );
  for (const ownerIndex of VENUES.keys()) {
    await assertOwnerPayouts(state, ownerIndex, sales);
  }
}
