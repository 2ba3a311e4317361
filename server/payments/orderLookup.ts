import {HOUR_MS, MINUTE_MS} from '../../domain/rules/time';
import type {DataContext, ServerContext} from '../context';
import {processDueRows, sendVendorRequests} from '../jobs/job';
import {recordAttempt} from './attempts';
import {listPaymentsToLookUp, saveHoldEnd, scheduleLookup} from './queries';

// Hours after the hold ends. A failed UPI attempt can still succeed three days later.
const LOOKUP_DELAY_HOURS = [0.5, 2, 12, 24, 48, 73, 7 * 24, 30 * 24];
const RETRY_DELAY_MS = MINUTE_MS;

/** Returns null after the last look-up. */
export function getNextLookupTime(
  holdExpiresAt: number,
  now: number,
): number | null {
  return (
    LOOKUP_DELAY_HOURS.map(hours => holdExpiresAt + hours * HOUR_MS).find(
      lookupAt => lookupAt > now,
    ) ?? null
  );
}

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
