import {MINUTE_MS} from '../../domain/rules/time';
import type {DataContext, ServerContext} from '../context';
import {processDueRows, sendVendorRequests} from '../jobs/job';
import {recordAttempt} from './attempts';
import {getNextLookupTime} from './lookupSchedule';
import {listPaymentsToLookUp, saveHoldEnd, scheduleLookup} from './queries';

const RETRY_DELAY_MS = MINUTE_MS;

/** Makes the look-ups of the booking's live holds count from now instead of from their expiry. */
export function recordHoldRelease(
  {db, clock}: DataContext,
  bookingId: string,
): void {
  const now = clock.now();
  saveHoldEnd(db, {bookingId, now, nextLookupAt: getNextLookupTime(now, now)});
}

/** Finds money whose webhook never arrived, and refunds it. */
export async function lookUpDueOrders(context: ServerContext): Promise<number> {
  const {db, clock, gateway, logger} = context;
  const now = clock.now();
  const payments = await processDueRows(
    db,
    () => listPaymentsToLookUp(db, now),
    payment => scheduleLookup(db, payment.id, now + RETRY_DELAY_MS),
  );
  return sendVendorRequests(
    logger,
    'Order look-up',
    payments,
    async payment => {
      const attempts = await gateway.listOrderAttempts(payment.gatewayOrderId);
      await db.write(() => {
        attempts.forEach(attempt =>
          recordAttempt(context, payment, attempt, 'lookup'),
        );
        scheduleLookup(
          db,
          payment.id,
          getNextLookupTime(payment.holdExpiresAt, now),
        );
      });
    },
  );
}
