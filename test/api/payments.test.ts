import {DAY_MS, MINUTE_MS} from '../../domain/rules/time';
import {getBody, getOutcome} from '../support/apiClient';
import {
  buildRange,
  listInbox,
  reloadBooking,
  requestHold,
  signInUser,
  startCheckout,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';

const EVENING = buildRange('20:00', '21:00');

async function setUpCheckout(range = EVENING) {
  const venue = await setUpVenue();
  const {server, player, turf} = venue;
  const {booking, orderId} = await startCheckout(player, turf, range);
  return {
    ...venue,
    booking,
    orderId,
    gateway: server.gateway,
    /** Runs the jobs, then reports the booking's status, its refund reasons and the money kept. */
    async getSettlement() {
      await server.runJobs();
      const {status, refunds} = await reloadBooking(player, booking);
      return {
        status,
        refundReasons: refunds.map(refund => refund.reason),
        keptAmount: server.gateway.getNetAmount(),
      };
    },
  };
}

const CONFIRMED = {status: 'confirmed', refundReasons: [], keptAmount: 120_000};

describe('orders', () => {
  test('concurrent requests to pay share one order', async () => {
    const {server, turf, player} = await setUpVenue();
    const {id} = await getBody(requestHold(player, turf, EVENING));
    const [first, second] = await Promise.all(
      [1, 2].map(() => getBody(player.post(`/bookings/${id}/pay`))),
    );
    expect(second).toEqual(first);
    expect(server.gateway.ledger.orders).toMatchObject([
      {id: first.orderId, amount: 120_000},
    ]);
  });

  test('a retry after a lost gateway response reuses the order', async () => {
    const {server, turf, player} = await setUpVenue();
    const {id} = await getBody(requestHold(player, turf, EVENING));
    server.gateway.setMode('dropResponse');
    expect(await getOutcome(player.post(`/bookings/${id}/pay`))).toBe(
      '503 gateway_unavailable',
    );
    server.gateway.setMode('ok');
    await getBody(player.post(`/bookings/${id}/pay`));
    expect(server.gateway.ledger.orders).toHaveLength(1);
  });

  test('an expired hold cannot be paid', async () => {
    const {server, player, booking} = await setUpCheckout();
    server.clock.advance(10 * MINUTE_MS);
    expect(await getOutcome(player.post(`/bookings/${booking.id}/pay`))).toBe(
      '409 hold_ended',
    );
  });

  test('a confirmed booking cannot be paid again', async () => {
    const {gateway, player, booking, orderId} = await setUpCheckout();
    await gateway.payOrder(orderId);
    expect(await getOutcome(player.post(`/bookings/${booking.id}/pay`))).toBe(
      '409 already_paid',
    );
  });
});

describe('webhook', () => {
  test.each([undefined, 'abc', '0'.repeat(64)])(
    'signature %s confirms nothing',
    async signature => {
      const {server, gateway, player, booking, orderId} = await setUpCheckout();
      const response = await fetch(`${server.url}/webhooks/payments`, {
        method: 'POST',
        headers: signature ? {'X-Gateway-Signature': signature} : {},
        body: JSON.stringify(gateway.recordPayment(orderId)),
      });
      expect(response.status).toBe(401);
      expect((await reloadBooking(player, booking)).status).toBe('held');
    },
  );

  test('a signed event of an unknown type is acknowledged', async () => {
    const {gateway} = await setUpCheckout();
    expect(
      await gateway.deliverEvent({
        id: 'evt_1',
        type: 'settlement.processed',
      } as never),
    ).toBe(200);
  });

  test('a success delivered three times at once confirms once', async () => {
    const {gateway, player, orderId, getSettlement} = await setUpCheckout();
    const event = gateway.recordPayment(orderId);
    await Promise.all([1, 2, 3].map(() => gateway.deliverEvent(event)));
    expect(await getSettlement()).toEqual(CONFIRMED);
    expect(await listInbox(player)).toMatchObject([{type: 'confirmation'}]);
  });

  test('a failed attempt keeps the hold', async () => {
    const {gateway, player, booking, orderId} = await setUpCheckout();
    await gateway.payOrder(orderId, {status: 'failed'});
    expect(await reloadBooking(player, booking)).toMatchObject({
      status: 'held',
      payment: {status: 'failed', failedAttemptCount: 1},
    });
  });

  test("an earlier attempt's failure that arrives after a success changes nothing", async () => {
    const {gateway, player, booking, orderId} = await setUpCheckout();
    const failure = gateway.recordPayment(orderId, {status: 'failed'});
    await gateway.payOrder(orderId);
    await gateway.deliverEvent(failure);
    expect(await reloadBooking(player, booking)).toMatchObject({
      status: 'confirmed',
      payment: {status: 'success', refundAmount: null},
    });
  });

  test('an attempt that fails and later succeeds confirms', async () => {
    const {gateway, orderId, getSettlement} = await setUpCheckout();
    const {paymentId} = await gateway.payOrder(orderId, {status: 'failed'});
    await gateway.payOrder(orderId, {paymentId});
    expect(await getSettlement()).toEqual(CONFIRMED);
  });

  test('a success at minute 12 confirms a slot that is still free', async () => {
    const {server, gateway, orderId, getSettlement} = await setUpCheckout();
    server.clock.advance(12 * MINUTE_MS);
    await server.runJobs();
    await gateway.payOrder(orderId);
    expect(await getSettlement()).toEqual(CONFIRMED);
  });
});

describe('a payment that cannot be applied is refunded in full', () => {
  test('a success at minute 12 for a slot that another player holds', async () => {
    const {server, gateway, turf, player, orderId, getSettlement} =
      await setUpCheckout();
    server.clock.advance(12 * MINUTE_MS);
    await getBody(requestHold(await signInUser(server), turf, EVENING));
    await gateway.payOrder(orderId);
    expect(await listInbox(player)).toMatchObject([
      {title: 'We are refunding ₹1,200'},
    ]);
    expect(await getSettlement()).toEqual({
      status: 'expired',
      refundReasons: ['slot_unavailable'],
      keptAmount: 0,
    });
  });

  test('a second payment', async () => {
    const {gateway, orderId, getSettlement} = await setUpCheckout();
    await gateway.payOrder(orderId);
    await gateway.payOrder(orderId);
    expect(await getSettlement()).toEqual({
      ...CONFIRMED,
      refundReasons: ['duplicate_payment'],
    });
  });

  test('a wrong amount', async () => {
    const {gateway, orderId, getSettlement} = await setUpCheckout();
    await gateway.payOrder(orderId, {amount: 100_000});
    expect(await getSettlement()).toEqual({
      status: 'held',
      refundReasons: ['wrong_amount'],
      keptAmount: 0,
    });
  });

  test('a success on a released hold', async () => {
    const {gateway, player, booking, orderId, getSettlement} =
      await setUpCheckout();
    await getBody(player.post(`/bookings/${booking.id}/cancel`));
    await gateway.payOrder(orderId);
    expect(await getSettlement()).toEqual({
      status: 'cancelled',
      refundReasons: ['slot_unavailable'],
      keptAmount: 0,
    });
  });

  test('a success after the slot has started', async () => {
    const {server, gateway, booking, orderId, getSettlement} =
      await setUpCheckout(buildRange('09:30', '10:30', '2027-01-08'));
    server.clock.set(booking.start);
    await gateway.payOrder(orderId);
    expect(await getSettlement()).toEqual({
      status: 'expired',
      refundReasons: ['slot_unavailable'],
      keptAmount: 0,
    });
  });

  test('a payment whose webhook never arrives, 30 minutes after the hold ends', async () => {
    const {server, gateway, player, orderId, getSettlement} =
      await setUpCheckout();
    gateway.recordPayment(orderId);
    server.clock.advance(39 * MINUTE_MS);
    expect((await getSettlement()).refundReasons).toEqual([]);
    server.clock.advance(MINUTE_MS);
    expect(await getSettlement()).toEqual({
      status: 'expired',
      refundReasons: ['unconfirmed_payment'],
      keptAmount: 0,
    });
    expect(server.smsRelay.messages.at(-1)).toMatchObject({
      to: player.phone,
      text: expect.stringContaining('We are refunding ₹1,200'),
    });
  });

  test('a payment whose webhook never arrives, 30 minutes after the hold is released', async () => {
    const {server, gateway, player, booking, orderId, getSettlement} =
      await setUpCheckout();
    gateway.recordPayment(orderId);
    await getBody(player.post(`/bookings/${booking.id}/cancel`));
    server.clock.advance(30 * MINUTE_MS);
    expect((await getSettlement()).keptAmount).toBe(0);
  });

  test('a payment whose webhook arrives after its refund has begun', async () => {
    const {server, gateway, orderId, getSettlement} = await setUpCheckout();
    const event = gateway.recordPayment(orderId);
    server.clock.advance(DAY_MS);
    await server.runJobs();
    await gateway.deliverEvent(event);
    expect(await getSettlement()).toEqual({
      status: 'expired',
      refundReasons: ['unconfirmed_payment'],
      keptAmount: 0,
    });
  });

  test('a failed attempt that succeeds three days later without a webhook', async () => {
    const {server, gateway, orderId, getSettlement} = await setUpCheckout();
    const {paymentId} = await gateway.payOrder(orderId, {status: 'failed'});
    server.clock.advance(3 * DAY_MS);
    await server.runJobs();
    gateway.recordPayment(orderId, {paymentId});
    server.clock.advance(70 * MINUTE_MS);
    expect(await getSettlement()).toEqual({
      status: 'expired',
      refundReasons: ['unconfirmed_payment'],
      keptAmount: 0,
    });
  });
});
