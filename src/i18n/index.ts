// Hermes has no Intl.PluralRules, and i18next would apply English rules to Persian without it.
import 'intl-pluralrules';
import {formatNumber, isolateOppositeText, type Language} from '@havali/domain';
import {createInstance} from 'i18next';
import {en} from './locales/en';
import {fa} from './locales/fa';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'fa',
  fallbackLng: false,
  initAsync: false,
  resources: {en: {translation: en}, fa: {translation: fa}},
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: {escapeValue: false},
});

// `{{value, number}}` shows an integer and `{{value, decimal}}` one decimal, in the language's digits.
i18n.services.formatter?.add('number', (value, language) =>
  formatNumber(value, language as Language),
);
i18n.services.formatter?.add('decimal', (value, language) =>
  formatNumber(value, language as Language, 1),
);

// A text's first letter sets its direction, so a message that starts with a user's text isolates it.
i18n.services.formatter?.add('isolate', (value, language) =>
  isolateOppositeText(value, language === 'fa' ? 'rtl' : 'ltr'),
);
