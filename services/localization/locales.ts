import { locale as englishLocale } from '@/locales/en';

import type { ContentLocale } from '../content/schemas';
import type { Language } from './languages';

export interface Locale extends ContentLocale {
  interface: object;
}

const LOCALE_LOADERS: Record<Language, () => Promise<{ locale: Locale }>> = {
  en: async () => ({ locale: englishLocale }),
  es: () => import('@/locales/es'),
  fr: () => import('@/locales/fr'),
  de: () => import('@/locales/de'),
  it: () => import('@/locales/it'),
  pt: () => import('@/locales/pt'),
  ru: () => import('@/locales/ru'),
  'zh-Hans': () => import('@/locales/zh-Hans'),
  'zh-Hant': () => import('@/locales/zh-Hant'),
  ko: () => import('@/locales/ko'),
  th: () => import('@/locales/th'),
  vi: () => import('@/locales/vi'),
  id: () => import('@/locales/id'),
  hi: () => import('@/locales/hi'),
};

export async function loadLocale(language: Language): Promise<Locale> {
  const { locale } = await LOCALE_LOADERS[language]();
  return locale;
}

/** A function, so that English content is evaluated only when a translation is missing. */
export function getFallbackLocale(): Locale {
  return englishLocale;
}
