import {DAY_MS, SECOND_MS} from '../../domain/rules/time';
import type {DataContext, ServerContext} from '../context';
import {getRetryDelayMs, processDueRows, sendVendorRequests} from '../jobs/job';
import {VENDOR_TIMEOUT_MS} from '../vendors/vendorRequest';
import {
  countUserSms,
  insertSms,
  listDueSms,
  markSmsSent,
  scheduleSmsRetry,
} from './queries';

const MAX_SMS_PER_USER_PER_DAY = 100;
// Longer than a request can take, so that a second process does not send the same message.
const FIRST_RETRY_DELAY_MS = VENDOR_TIMEOUT_MS + 2 * SECOND_MS;

/** Stores the SMS in the current transaction, unless the user's daily budget is exhausted. */
export function enqueueSms(
  {db, clock}: DataContext,
  userId: string,
  text: string,
): void {
  const now = clock.now();
  if (countUserSms(db, userId, now - DAY_MS) < MAX_SMS_PER_USER_PER_DAY) {
    insertSms(db, {userId, text, now});
  }
}

export async function sendDueSms({
  db,
  clock,
  sms,
  logger,
}: ServerContext): Promise<number> {
  const now = clock.now();
  const messages = await processDueRows(
    db,
    () => listDueSms(db, now),
    message =>
      scheduleSmsRetry(
        db,
        message.id,
        now + getRetryDelayMs(FIRST_RETRY_DELAY_MS, message.requestCount),
      ),
  );
  return sendVendorRequests(logger, 'SMS', messages, async message => {
    await sms.sendSms(message);
    await db.write(() => markSmsSent(db, message.id));
  });
}
