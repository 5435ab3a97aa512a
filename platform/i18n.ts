// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import englishInterface from '@/locales/en/interface.json';
import { FALLBACK_LANGUAGE, type Language } from '@/services/localization/languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishInterface };
  }
}

export function createI18n(language: Language, interfaceText: object): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: {
      [FALLBACK_LANGUAGE]: { translation: englishInterface },
      [language]: { translation: interfaceText },
    },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return instance;
}
