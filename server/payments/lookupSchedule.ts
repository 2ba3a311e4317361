import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../domain/rules/time';

export const SECOND_LOOKUP_DELAY_MS = 2 * HOUR_MS;

/** Counted from the end of the hold. A failed UPI attempt can still succeed three days later. */
const LOOKUP_DELAYS_MS = [
  30 * MINUTE_MS,
  SECOND_LOOKUP_DELAY_MS,
  12 * HOUR_MS,
  DAY_MS,
  2 * DAY_MS,
  3 * DAY_MS + HOUR_MS,
  7 * DAY_MS,
  30 * DAY_MS,
];

/** Returns null after the last look-up. */
export function getNextLookupTime(
  holdExpiresAt: number,
  now: number,
): number | null {
  const lookupTimes = LOOKUP_DELAYS_MS.map(delayMs => holdExpiresAt + delayMs);
  return lookupTimes.find(lookupAt => lookupAt > now) ?? null;
}
