import {formatRupees} from '../../domain/rules/format';
import {MINUTE_MS, SECOND_MS} from '../../domain/rules/time';
import {getBooking} from '../bookings/access';
import {describeBooking, notifyPlayer} from '../bookings/messages';
import type {DataContext, ServerContext} from '../context';
import {getRetryDelayMs, processDueRows, sendVendorRequests} from '../jobs/job';
import type {RefundOutcome} from '../vendors/gateway';
import {
  findRefundByKey,
  listDueRefunds,
  markRefundDisputed,
  requeueRefund,
  saveRefundFailure,
  saveRefundStatus,
  scheduleRefundRequest,
  type RefundRecord,
} from './queries';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
/** The delay before a new key is tried, by failure count. A further failure waits for the operator. */
const NEW_KEY_DELAYS_MS = [FIRST_RETRY_DELAY_MS, 30 * MINUTE_MS];

function completeRefund(context: DataContext, refund: RefundRecord): void {
  saveRefundStatus(context.db, refund.id, 'processed', context.clock.now());
  const booking = getBooking(context, refund.bookingId);
  notifyPlayer(context, booking, {
    type: 'update',
    title: `${formatRupees(refund.amount)} refunded`,
    body: `${describeBooking(booking)}. The money has gone back to the account you paid from.`,
  });
}

function escalateRefund(context: DataContext, refund: RefundRecord): void {
  saveRefundStatus(context.db, refund.id, 'failed', context.clock.now());
  const booking = getBooking(context, refund.bookingId);
  notifyPlayer(context, booking, {
    type: 'update',
    title: 'Your refund is delayed',
    body: `${describeBooking(booking)}. The bank did not accept your ${formatRupees(refund.amount)} refund. Our team will send it again.`,
  });
}

/** An outcome for a superseded `idempotencyKey` or a refund that is not pending changes nothing. */
function recordRefundOutcome(
  context: DataContext,
  idempotencyKey: string,
  outcome: RefundOutcome,
): void {
  const {db, clock} = context;
  const refund = findRefundByKey(db, idempotencyKey);
  if (refund?.status !== 'pending') {
    return;
  }
  if (outcome === 'processed') {
    completeRefund(context, refund);
  } else if (outcome === 'rejected') {
    escalateRefund(context, refund);
  } else if (outcome === 'failed') {
    const delayMs = NEW_KEY_DELAYS_MS[refund.failureCount];
    saveRefundFailure(db, refund.id, clock.now() + (delayMs ?? 0));
    if (delayMs === undefined) {
      escalateRefund(context, refund);
    }
  }
}

/** A bank can return a processed refund, so an event that contradicts the status is checked with the gateway. */
export function recordRefundEvent(
  context: DataContext,
  idempotencyKey: string,
  outcome: 'processed' | 'failed',
): void {
  const {db, clock} = context;
  const refund = findRefundByKey(db, idempotencyKey);
  if (!refund || refund.status === outcome) {
    return;
  }
  if (refund.status !== 'pending') {
    markRefundDisputed(db, refund.id);
    requeueRefund(db, refund.id, clock.now());
  } else if (!refund.isDisputed) {
    recordRefundOutcome(context, idempotencyKey, outcome);
  }
}

/** Repeats each request under the same key until the gateway reports a final outcome. */
export async function sendDueRefunds(context: ServerContext): Promise<number> {
  const {db, clock, gateway, logger} = context;
  const now = clock.now();
  const refunds = await processDueRows(
    db,
    () => listDueRefunds(db, now),
    refund =>
      scheduleRefundRequest(
        db,
        refund.id,
        now + getRetryDelayMs(FIRST_RETRY_DELAY_MS, refund.requestCount),
      ),
  );
  return sendVendorRequests(
    logger,
    'Refund',
    refunds,
    async ({attemptId, amount, idempotencyKey}) => {
      const outcome = await gateway.requestRefund({
        paymentId: attemptId,
        amount,
        reference: idempotencyKey,
      });
      await db.write(() =>
        recordRefundOutcome(context, idempotencyKey, outcome),
      );
    },
  );
}
