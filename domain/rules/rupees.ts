import {toAsciiDigits} from './digits';
import {PAISE_PER_RUPEE} from './price';

const DECORATION_PATTERN = /₹|rs\.?|inr|\/-|[,\s]/gi;
const AMOUNT_PATTERN = /^\d+(\.\d{0,2})?$/;

/** Parses `1,200`, `₹ 1200` or `Rs. 1200/-` to paise. Returns null if blank and NaN if invalid. */
export function parseRupees(text: string): number | null {
  const amount = toAsciiDigits(text).replace(DECORATION_PATTERN, '');
  if (amount === '') {
    return null;
  }
  return AMOUNT_PATTERN.test(amount)
    ? Math.round(Number(amount) * PAISE_PER_RUPEE)
    : NaN;
}
