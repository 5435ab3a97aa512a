import { intlFormat } from 'date-fns/intlFormat';

import type { Language } from './languages';

// Constructing an Intl.NumberFormat crosses into native code on Hermes, so instances are reused.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(
  value: number,
  language: Language,
  options: Intl.NumberFormatOptions = {},
): string {
  const cacheKey = language + JSON.stringify(options);
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(language, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(value);
}

/** Formats a `score` from 0 to 100 as a percentage. */
export function formatScore(score: number, language: Language): string {
  return formatNumber(score / 100, language, { style: 'percent' });
}

const DATE_OPTIONS = { year: 'numeric', month: 'short', day: 'numeric' } as const;

export function formatDate(date: Date, language: Language): string {
  return intlFormat(date, DATE_OPTIONS, { locale: language });
}

export function formatDateTime(date: Date, language: Language): string {
  const options = { ...DATE_OPTIONS, hour: 'numeric', minute: '2-digit' } as const;
  return intlFormat(date, options, { locale: language });
}

export function formatList(texts: readonly string[], language: Language): string {
  return texts.join(language.startsWith('zh') ? '、' : ', ');
}
