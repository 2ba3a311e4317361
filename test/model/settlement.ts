import assert from 'node:assert/strict';
import {sumAmounts} from '../../domain/rules/price';
import {DAY_MS, HOUR_MS} from '../../domain/rules/time';
import {listDuePayees} from '../../server/payouts/dueQueries';
import {listFailedRefunds} from '../../server/refunds/queries';
import {getNetAmount} from '../standIns/gateway/ledger';
import {getPayouts} from '../support/ownerActions';
import {sendEvent} from './gatewaySteps';
import {getVenue, VENUES, type World} from './world';

/** Ends every outage and lets every game, order look-up, refund and erasure finish. */
export async function settleWorld(world: World) {
  const {gateway, clock, runJobs} = world.server;
  gateway.setMode('ok');
  gateway.setRefundOutcome('processed');
  for (const {id, status} of gateway.ledger.refunds) {
    if (status === 'pending') {
      gateway.settleRefund(id, 'processed');
    }
  }
  for (const event of world.delayedEvents.splice(0).reverse()) {
    await sendEvent(world, event);
  }
  for (const delayMs of [32 * DAY_MS, HOUR_MS]) {
    clock.advance(delayMs);
    await runJobs();
  }
}

/** By the gateway's ledger: money taken, less money refunded or listed for the operator. */
function getRetainedAmount({server, orders}: World, bookingId: string) {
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
  world: World,
  ownerIndex: number,
  sales: {ownerId: string | null; amount: number}[],
) {
  const {owner} = await getVenue(world, ownerIndex);
  const {due, upcoming, paid, items} = await getPayouts(owner, 'limit=100');
  const salesAmount = sumAmounts(
    sales.filter(({ownerId}) => ownerId === owner.id),
  );
  const paidOutAmount = sumAmounts(
    world.payouts.filter(({payeeId}) => payeeId === owner.id),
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

export async function assertMoneyBalances(world: World) {
  const {db, clock} = world.server;
  const sales = db.all<{id: string; ownerId: string | null; amount: number}>(
    `SELECT b.id, owner_id AS ownerId, iif(b.status = 'completed', amount, 0) AS amount
     FROM bookings b JOIN turfs ON turfs.id = turf_id`,
  );
  for (const {id, amount} of sales) {
    const retainedAmount = getRetainedAmount(world, id);
    assert.ok(
      retainedAmount === amount,
      `The gateway retains ${retainedAmount} paise for booking ${id}; expected ${amount}`,
    );
  }
  assert.equal(
    sumAmounts(listDuePayees(db, clock.now())) + sumAmounts(world.payouts),
    sumAmounts(sales),
    'Payouts due and made do not add up to the completed bookings',
  );
  for (const ownerIndex of VENUES.keys()) {
    await assertOwnerPayouts(world, ownerIndex, sales);
  }
}
