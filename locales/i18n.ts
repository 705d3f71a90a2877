import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  // Without Intl.PluralRules, as on Hermes, i18next falls back to the English plural rule.
  lng: 'en',
  resources: { en: { translation: en } },
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
