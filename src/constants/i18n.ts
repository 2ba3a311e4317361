import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import translation from '../../translations/en.json';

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
