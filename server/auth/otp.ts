import {randomInt} from 'node:crypto';
import {toAsciiDigits} from '../../domain/rules/digits';
import {LIMITS} from '../../domain/rules/limits';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../domain/rules/time';
import type {ServerContext} from '../context';
import {ApiError, createRetryLaterError} from '../http/apiError';
import {SmsNotSentError} from '../vendors/sms';
import {isEqualInConstantTime} from './hmac';
import {
  countSends,
  deleteChallenge,
  deleteSend,
  findChallenge,
  insertSend,
  listSendTimes,
  markSendUnconfirmed,
  saveChallengeCode,
  saveChallengeFailures,
  type OtpChallenge,
  type OtpSend,
} from './otpQueries';

export const OTP_LIFETIME_MS = LIMITS.otpMinutes * MINUTE_MS;
export const RESEND_DELAY_MS = 30 * SECOND_MS;
const MAX_SENDS_PER_PHONE_PER_HOUR = 5;
const MAX_INTERNATIONAL_SENDS_PER_HOUR = 30;
const MAX_FAILURES = 5;
const LOCKOUT_MS = 15 * MINUTE_MS;
const BUDGET_RETRY_DELAY_MS = 5 * MINUTE_MS;

function assertNotLockedOut(
  challenge: OtpChallenge | undefined,
  now: number,
): void {
  if (challenge && challenge.failureCount >= MAX_FAILURES) {
    throw createRetryLaterError(
      'rate_limited',
      `${MAX_FAILURES} wrong codes were entered for this phone`,
      challenge.failuresExpireAt - now,
    );
  }
}

function assertWithinSendLimits(
  {db, rateLimits}: ServerContext,
  {phoneHash, sentAt, isInternational}: OtpSend,
): void {
  const windowStart = sentAt - HOUR_MS;
  const sendTimes = listSendTimes(db, phoneHash, windowStart);
  const nextSendAt = Math.max(
    (sendTimes.at(-1) ?? 0) + RESEND_DELAY_MS,
    (sendTimes.at(-MAX_SENDS_PER_PHONE_PER_HOUR) ?? 0) + HOUR_MS,
  );
  if (nextSendAt > sentAt) {
    throw createRetryLaterError(
      'rate_limited',
      'Too many codes were requested for this phone',
      nextSendAt - sentAt,
    );
  }
  const hourlyBudget = isInternational
    ? MAX_INTERNATIONAL_SENDS_PER_HOUR
    : rateLimits.otpsPerHour;
  if (countSends(db, isInternational, windowStart) >= hourlyBudget) {
    throw createRetryLaterError(
      'rate_limited',
      `The budget of ${hourlyBudget} codes per hour is exhausted`,
      BUDGET_RETRY_DELAY_MS,
    );
  }
}

function storeOtp(
  context: ServerContext,
  phone: string,
  code: string,
): OtpSend {
  const {db, clock, tokenCodec} = context;
  const now = clock.now();
  const phoneHash = tokenCodec.hashOtpValue(phone);
  const send = {
    phoneHash,
    sentAt: now,
    isInternational: !phone.startsWith('+91'),
  };
  assertNotLockedOut(findChallenge(db, phoneHash, now), now);
  assertWithinSendLimits(context, send);
  insertSend(db, send);
  saveChallengeCode(db, {
    phoneHash,
    codeHash: tokenCodec.hashOtpValue(`${phone}:${code}`),
    expiresAt: now + OTP_LIFETIME_MS,
  });
  return send;
}

export async function sendOtp(
  context: ServerContext,
  phone: string,
): Promise<void> {
  const {db, sms, logger} = context;
  const code = String(randomInt(10 ** LIMITS.otpLength)).padStart(
    LIMITS.otpLength,
    '0',
  );
  const send = await db.write(() => storeOtp(context, phone, code));
  try {
    await sms.sendSms({
      to: phone,
      text: `${code} is your Pitchlight code. It works for ${LIMITS.otpMinutes} minutes. Never share it.`,
    });
  } catch (error) {
    logger.warn({cause: String(error)}, 'One-time code was not sent');
    // Neither outcome counts towards the phone's limits, so the user can retry immediately.
    await db.write(() =>
      error instanceof SmsNotSentError
        ? deleteSend(db, send)
        : markSendUnconfirmed(db, send),
    );
    throw new ApiError(
      'sms_unavailable',
      'The SMS relay did not confirm the message',
    );
  }
}

/** Returns false instead of throwing for a wrong code, so that the failure count is committed. */
export function consumeOtp(
  {db, clock, tokenCodec}: ServerContext,
  phone: string,
  code: string,
): boolean {
  const now = clock.now();
  const phoneHash = tokenCodec.hashOtpValue(phone);
  const challenge = findChallenge(db, phoneHash, now);
  assertNotLockedOut(challenge, now);
  if (!challenge || challenge.expiresAt <= now) {
    return false;
  }
  const digits = toAsciiDigits(code).replace(/[\s-]/g, '');
  if (
    !isEqualInConstantTime(
      tokenCodec.hashOtpValue(`${phone}:${digits}`),
      challenge.codeHash,
    )
  ) {
    saveChallengeFailures(db, {
      phoneHash,
      failureCount: challenge.failureCount + 1,
      expireAt: now + LOCKOUT_MS,
    });
    return false;
  }
  deleteChallenge(db, phoneHash);
  return true;
}
