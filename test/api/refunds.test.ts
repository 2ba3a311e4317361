import {HOUR_MS} from '../../domain/rules/time';
import {getBody} from '../support/apiClient';
import {setUpBooking} from '../support/bookingFixture';
import {reloadBooking} from '../support/serverActions';

async function setUpRefund() {
  const {server, gateway, player, booking, bookingPath} = await setUpBooking();
  await getBody(player.post(`${bookingPath}/cancel`));
  return {
    gateway,
    async runJobsAnHourLater() {
      server.clock.advance(HOUR_MS);
      await server.runJobs();
    },
    getRefundStatus: async () =>
      (await reloadBooking(player, booking)).refunds[0].status,
  };
}

test.each(['fail', 'dropResponse'] as const)(
  'after gateway mode %s, the retry makes one refund',
  async mode => {
    const {gateway, runJobsAnHourLater, getRefundStatus} = await setUpRefund();
    gateway.setMode(mode);
    await runJobsAnHourLater();
    expect(await getRefundStatus()).toBe('pending');
    gateway.setMode('ok');
    await runJobsAnHourLater();
    expect(await getRefundStatus()).toBe('processed');
    expect(gateway.ledger.refunds).toHaveLength(1);
  },
);

describe('a refund that the gateway has accepted as pending', () => {
  async function setUpPendingRefund() {
    const refund = await setUpRefund();
    refund.gateway.setRefundOutcome('pending');
    await refund.runJobsAnHourLater();
    return {...refund, refundId: refund.gateway.ledger.refunds[0].id};
  }

  test('settles through its webhook', async () => {
    const {gateway, refundId, getRefundStatus} = await setUpPendingRefund();
    await gateway.deliverEvent(gateway.settleRefund(refundId, 'processed'));
    expect(await getRefundStatus()).toBe('processed');
  });

  test('settles by polling when its webhook never arrives', async () => {
    const {gateway, refundId, runJobsAnHourLater, getRefundStatus} =
      await setUpPendingRefund();
    gateway.settleRefund(refundId, 'processed');
    await runJobsAnHourLater();
    expect(await getRefundStatus()).toBe('processed');
  });

  test('gets one new key for a failure, however often the failure is delivered', async () => {
    const {gateway, refundId, runJobsAnHourLater} = await setUpPendingRefund();
    const failure = gateway.settleRefund(refundId, 'failed');
    for (let index = 0; index < 2; index++) {
      await gateway.deliverEvent(failure);
      await runJobsAnHourLater();
    }
    expect(gateway.ledger.refunds.map(refund => refund.status)).toEqual([
      'failed',
      'pending',
    ]);
  });
});

describe('a failure event for a processed refund', () => {
  async function setUpFailureEvent() {
    const refund = await setUpRefund();
    await refund.runJobsAnHourLater();
    const refundId = refund.gateway.ledger.refunds[0].id;
    return {
      ...refund,
      refundId,
      failure: refund.gateway.settleRefund(refundId, 'failed'),
    };
  }

  test('sends the money again when the bank has returned it', async () => {
    const {gateway, failure, runJobsAnHourLater} = await setUpFailureEvent();
    await gateway.deliverEvent(failure);
    await runJobsAnHourLater();
    await runJobsAnHourLater();
    expect(gateway.getNetAmount()).toBe(0);
  });

  test('is not undone by a late event that says processed', async () => {
    const {gateway, failure, runJobsAnHourLater} = await setUpFailureEvent();
    await gateway.deliverEvent(failure);
    await gateway.deliverEvent({...failure, type: 'refund.processed'});
    await runJobsAnHourLater();
    await runJobsAnHourLater();
    expect(gateway.getNetAmount()).toBe(0);
  });

  test('makes no second refund when the event is stale', async () => {
    const {gateway, refundId, failure, runJobsAnHourLater, getRefundStatus} =
      await setUpFailureEvent();
    gateway.settleRefund(refundId, 'processed');
    await gateway.deliverEvent(failure);
    await runJobsAnHourLater();
    expect(await getRefundStatus()).toBe('processed');
    expect(gateway.ledger.refunds).toHaveLength(1);
  });
});

test('a refund that fails three times waits for the operator', async () => {
  const {gateway, runJobsAnHourLater, getRefundStatus} = await setUpRefund();
  gateway.setRefundOutcome('failed');
  for (let index = 0; index < 5; index++) {
    await runJobsAnHourLater();
  }
  expect(await getRefundStatus()).toBe('failed');
  expect(gateway.ledger.refunds).toHaveLength(3);
});

test('a refund under 100 paise, which the gateway rejects, waits for the operator', async () => {
  const {server, gateway, player, booking} = await setUpBooking();
  await gateway.payOrder(booking.payment.gatewayOrderId, {amount: 50});
  await server.runJobs();
  expect((await reloadBooking(player, booking)).refunds).toMatchObject([
    {amount: 50, status: 'failed'},
  ]);
});
