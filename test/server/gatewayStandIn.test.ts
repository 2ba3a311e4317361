import {rmSync} from 'node:fs';
import path from 'node:path';
import express from 'express';
import {LIMITS} from '../../domain/rules/limits';
import {MINUTE_MS} from '../../domain/rules/time';
import {startGateway, type Gateway} from '../standIns/gateway';
import {loadState} from '../standIns/gateway/state';
import {listenOnLoopback} from '../standIns/loopback';
import {createTemporaryDirectory} from '../support/server';

const ORDER = {
  amount: 180_000,
  currency: 'INR',
  reference: 'booking',
  returnUrl: 'http://localhost/return',
};

let stateFile: string;
let gateway: Gateway;

async function openGateway() {
  gateway = await startGateway({
    key: 'key',
    webhookSecret: 'secret',
    stateFile,
  });
}

function postJson(
  route: string,
  body: object,
  idempotencyKey: string,
  key = 'key',
) {
  return fetch(gateway.url + route, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${key}`,
      'content-type': 'application/json',
      'idempotency-key': idempotencyKey,
    },
    body: JSON.stringify(body),
  });
}

function submitCheckout(outcome: string) {
  return fetch(`${gateway.url}/checkout/${gateway.ledger.orders[0]!.id}`, {
    method: 'POST',
    body: new URLSearchParams({outcome}),
    redirect: 'manual',
  });
}

function requestRefund(amount: number, idempotencyKey: string) {
  const paymentId = gateway.ledger.payments[0]!.id;
  return postJson(
    '/refunds',
    {paymentId, amount, reference: 'refund'},
    idempotencyKey,
  );
}

beforeEach(async () => {
  stateFile = path.join(createTemporaryDirectory(), 'state.json');
  await openGateway();
  await postJson('/orders', ORDER, 'order');
});

afterEach(async () => {
  await gateway.close();
  rmSync(path.dirname(stateFile), {recursive: true});
});

test('rejects a wrong bearer key', async () => {
  expect((await postJson('/orders', ORDER, 'other', 'wrong')).status).toBe(401);
});

test('rejects an amount under 100 paise', async () => {
  expect(
    (await postJson('/orders', {...ORDER, amount: 99}, 'other')).status,
  ).toBe(400);
});

test('rejects refunds beyond what was paid', async () => {
  await submitCheckout('pay');
  expect((await requestRefund(100_000, 'first')).status).toBe(200);
  expect((await requestRefund(100_000, 'second')).status).toBe(400);
});

test('refunds once when a lost response is retried under the same key', async () => {
  await submitCheckout('pay');
  gateway.setMode('dropResponse');
  await expect(requestRefund(50_000, 'refund')).rejects.toThrow('fetch failed');
  gateway.setMode('ok');
  await requestRefund(50_000, 'refund');
  expect(gateway.getNetAmount()).toBe(130_000);
});

test('takes no second payment on the checkout page', async () => {
  await submitCheckout('pay');
  const response = await submitCheckout('pay');
  expect(response.headers.get('location')).toBe(ORDER.returnUrl);
  expect(gateway.getNetAmount()).toBe(ORDER.amount);
});

test('queues a late payment’s webhook for after the hold', async () => {
  await submitCheckout('late');
  await gateway.close();
  await openGateway();
  const holdExpiry =
    gateway.ledger.orders[0]!.createdAt + LIMITS.holdMinutes * MINUTE_MS;
  expect(loadState(stateFile).deliveries[0]!.dueAt).toBeGreaterThan(holdExpiry);
});

test('retries an undelivered webhook after a restart', async () => {
  const receiverApp = express();
  const receivedEvent = new Promise(resolve =>
    receiverApp.post('/', express.json(), (request, response) => {
      response.end();
      resolve(request.body);
    }),
  );
  const receiver = await listenOnLoopback(receiverApp);
  await submitCheckout('pay');
  await gateway.close();

  await openGateway();
  gateway.setWebhookUrl(receiver.url);
  expect(await receivedEvent).toMatchObject({
    type: 'payment.succeeded',
    amount: ORDER.amount,
  });
  await receiver.close();
});
