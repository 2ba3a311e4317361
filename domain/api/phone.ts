import {parsePhoneNumberFromString} from 'libphonenumber-js/min';
import * as z from 'zod';
import {toAsciiDigits} from '../rules/digits';

const PHONE_MESSAGE = 'Enter a valid phone number';

/** Accepts a number as people type it, with India as the default country, and outputs E.164. */
export const phoneSchema = z
  .string()
  .max(40, PHONE_MESSAGE)
  .transform((text, context): string => {
    const phone = parsePhoneNumberFromString(toAsciiDigits(text), 'IN');
    if (!phone?.isValid()) {
      context.addIssue(PHONE_MESSAGE);
      return z.NEVER;
    }
    return phone.number;
  });
