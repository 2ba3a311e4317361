import {parsePhoneNumberFromString} from 'libphonenumber-js/min';

const NO_BREAK_SPACE = '\u00a0';

/** `+91 98765 43210` for a number in E.164, kept on one line. */
export function formatPhone(phone: string): string {
  const text =
    parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
  return text.replace(/ /g, NO_BREAK_SPACE);
}
