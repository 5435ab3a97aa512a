export const LANGUAGES = [
  'en',
  'es',
  'fr',
  'de',
  'it',
  'pt',
  'ru',
  'zh-Hans',
  'zh-Hant',
  'ko',
  'th',
  'vi',
  'id',
  'hi',
] as const;
export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português (Brasil)',
  ru: 'Русский',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ko: '한국어',
  th: 'ไทย',
  vi: 'Tiếng Việt',
  id: 'Bahasa Indonesia',
  hi: 'हिन्दी',
};

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

/** Android before version 15 reports Indonesian with this withdrawn ISO 639 code. */
const LEGACY_INDONESIAN_CODE = 'in';

function matchLanguage(languageTag: string): Language | undefined {
  const [languageCode, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (languageCode === 'zh') {
    if (subtags.includes('hans')) return 'zh-Hans';
    const isTraditional = subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  if (languageCode === LEGACY_INDONESIAN_CODE) return 'id';
  return LANGUAGES.find((language) => language === languageCode);
}

/** Returns the first supported language in `languageTags`, which is in order of preference. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(matchLanguage).find(Boolean) ?? FALLBACK_LANGUAGE;
}
