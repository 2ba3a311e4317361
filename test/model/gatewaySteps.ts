import assert from 'node:assert/strict';
import fc from 'fast-check';
import {DAY_MS} from '../../domain/rules/time';
import type {GatewayEvent, PaymentOptions} from '../standIns/gateway';
import {getById, isOrderPaid} from '../standIns/gateway/ledger';
import {buildWebhookRequest} from '../standIns/gateway/webhooks';
import type {ModelState} from './state';
import {anyRecentIndex, defineStep, pickRecent} from './step';

const MAX_PAYMENT_DELAY_MS = 3 * DAY_MS;

const ATTEMPTS = {
  succeeded: {},
  failed: {status: 'failed'},
  wrongAmount: {amount: 12_345},
  // The gateway rejects a refund of less than 100 paise.
  unrefundableAmount: {amount: 50},
} satisfies Record<string, PaymentOptions>;

type Delivery = 'once' | 'twice' | 'late' | 'never';

const anyDelivery = fc.constantFrom<Delivery>('once', 'twice', 'late', 'never');

export async function sendEvent(
  state: ModelState,
  event: GatewayEvent,
  delivery: Delivery = 'once',
) {
  if (delivery === 'once') {
    state.deliveredEvents.push(event);
    assert.equal(await state.server.gateway.deliverEvent(event), 200);
  } else if (delivery === 'twice') {
    await Promise.all([sendEvent(state, event), sendEvent(state, event)]);
  } else if (delivery === 'late') {
    state.delayedEvents.push(event);
  }
}

function listPayableOrderIds({orders, server}: ModelState) {
  return orders
    .filter(
      order => server.clock.now() - order.createdAt <= MAX_PAYMENT_DELAY_MS,
    )
    .map(order => order.id);
}

/** In payment order, because concurrent refund requests reach the ledger in any order. */
function listGatewayRefunds({server}: ModelState, status: string) {
  const {payments, refunds} = server.gateway.ledger;
  return payments.flatMap(({id}) =>
    refunds
      .filter(refund => refund.paymentId === id && refund.status === status)
      .sort((first, second) => first.amount - second.amount),
  );
}

export const gatewaySteps = [
  defineStep(
    'attemptPayment',
    12,
    {
      recentIndex: fc.nat(1),
      attempt: fc.constantFrom<keyof typeof ATTEMPTS>(
        'succeeded',
        'succeeded',
        'succeeded',
        'failed',
        'failed',
        'wrongAmount',
        'unrefundableAmount',
      ),
      delivery: anyDelivery,
    },
    async (state, {recentIndex, attempt, delivery}) => {
      const orderId = pickRecent(listPayableOrderIds(state), recentIndex);
      if (!orderId) {
        return undefined;
      }
      const event = state.server.gateway.recordPayment(
        orderId,
        ATTEMPTS[attempt],
      );
      await sendEvent(state, event, delivery);
      return `delivered ${delivery}`;
    },
  ),

  defineStep(
    'succeedFailedAttempt',
    2,
    {recentIndex: anyRecentIndex, delivery: anyDelivery},
    async (state, {recentIndex, delivery}) => {
      const {gateway} = state.server;
      const orderIds = listPayableOrderIds(state);
      const failures = gateway.ledger.payments.filter(
        ({status, orderId}) =>
          status === 'failed' && orderIds.includes(orderId),
      );
      const failure = pickRecent(failures, recentIndex);
      if (!failure) {
        return undefined;
      }
      const event = gateway.recordPayment(failure.orderId, {
        paymentId: failure.id,
      });
      await sendEvent(state, event, delivery);
      return 'done';
    },
  ),

  defineStep(
    'deliverOldEvent',
    5,
    {recentIndex: anyRecentIndex, isRepeat: fc.boolean()},
    async (state, {recentIndex, isRepeat}) => {
      const event = pickRecent(
        isRepeat ? state.deliveredEvents : state.delayedEvents,
        recentIndex,
      );
      if (!event) {
        return undefined;
      }
      state.delayedEvents = state.delayedEvents.filter(
        other => other !== event,
      );
      await sendEvent(state, event);
      return isRepeat ? 'repeated' : 'late';
    },
  ),

  defineStep('sendBadSignature', 2, {}, async ({server, orders}) => {
    const unpaidOrder = orders.findLast(
      ({id}) => !isOrderPaid(server.gateway.ledger, id),
    );
    const orderId = (unpaidOrder ?? orders.at(-1))?.id;
    if (!orderId) {
      return undefined;
    }
    const {reference, amount} = getById(server.gateway.ledger.orders, orderId);
    const response = await fetch(
      `${server.url}/webhooks/payments`,
      buildWebhookRequest('wrong-secret', {
        id: 'evt_unsigned',
        type: 'payment.succeeded',
        orderId,
        paymentId: `pay_unsigned_${orderId}`,
        reference,
        amount,
      }),
    );
    await response.arrayBuffer();
    return String(response.status);
  }),

  defineStep(
    'settleRefund',
    4,
    {
      recentIndex: anyRecentIndex,
      status: fc.constantFrom('processed', 'failed'),
      delivery: anyDelivery,
    },
    async (state, {recentIndex, status, delivery}) => {
      const refund = pickRecent(
        listGatewayRefunds(state, 'pending'),
        recentIndex,
      );
      if (!refund) {
        return undefined;
      }
      const event = state.server.gateway.settleRefund(refund.id, status);
      await sendEvent(state, event, delivery);
      return status;
    },
  ),

  // Only the webhook reports this, so it is never dropped.
  defineStep(
    'failProcessedRefund',
    1,
    {
      recentIndex: anyRecentIndex,
      delivery: fc.constantFrom<Delivery>('once', 'twice', 'late'),
    },
    async (state, {recentIndex, delivery}) => {
      const refund = pickRecent(
        listGatewayRefunds(state, 'processed'),
        recentIndex,
      );
      if (!refund) {
        return undefined;
      }
      const event = state.server.gateway.settleRefund(refund.id, 'failed');
      await sendEvent(state, event, delivery);
      return 'done';
    },
  ),

  defineStep(
    'setGatewayBehaviour',
    5,
    {
      mode: fc.constantFrom(
        'ok',
        'ok',
        'ok',
        'ok',
        'ok',
        'fail',
        'dropResponse',
      ),
      refundOutcome: fc.constantFrom('processed', 'pending', 'failed'),
    },
    async ({server}, {mode, refundOutcome}) => {
      server.gateway.setMode(mode);
      server.gateway.setRefundOutcome(refundOutcome);
      return mode;
    },
  ),
];
