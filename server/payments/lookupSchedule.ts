import {HOUR_MS} from '../../domain/rules/time';

// Hours after the hold ends. A failed UPI attempt can still succeed three days later.
export const LOOKUP_DELAY_HOURS = [
  0.5,
  2,
  12,
  24,
  48,
  73,
  7 * 24,
  30 * 24,
] as const;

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
