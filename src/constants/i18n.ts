import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import account from '../../translations/en/account.json';
import booking from '../../translations/en/booking.json';
import calendar from '../../translations/en/calendar.json';
import common from '../../translations/en/common.json';
import discovery from '../../translations/en/discovery.json';
import editor from '../../translations/en/editor.json';
import errors from '../../translations/en/errors.json';
import organiser from '../../translations/en/organiser.json';
import payouts from '../../translations/en/payouts.json';
import platform from '../../translations/en/platform.json';

const translation = {
  account,
  booking,
  calendar,
  common,
  discovery,
  editor,
  errors,
  organiser,
  payouts,
  platform,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof translation};
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation}},
  initAsync: false,
  // React escapes rendered text.
  interpolation: {escapeValue: false},
});
