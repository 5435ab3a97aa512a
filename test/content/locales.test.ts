import { uniq } from 'es-toolkit/array';
import { flattenObject } from 'es-toolkit/object';

import { contentLocaleSchema } from '@/services/content/schemas';
import { LANGUAGES } from '@/services/localization/languages';

const FILE_NAMES = ['interface', 'phrases', 'kanji', 'words', 'learning', 'tips'];
const PLURAL_SUFFIX = /(_|(?<=translation)\.)(zero|one|two|few|many|other)$/;
const SCRIPT_PATTERNS = {
  ru: /\p{Script=Cyrillic}/u,
  'zh-Hans': /\p{Script=Han}/u,
  'zh-Hant': /\p{Script=Han}/u,
  ko: /\p{Script=Hangul}/u,
  th: /\p{Script=Thai}/u,
  hi: /\p{Script=Devanagari}/u,
};

function readLocale(language) {
  return Object.fromEntries(
    FILE_NAMES.map((name) => [name, jest.requireActual(`@/locales/${language}/${name}.json`)]),
  );
}

/** Drops the array index or plural category, which legitimately differ between languages. */
function getBaseKey(key) {
  return key.replace(/\.\d+$/, '').replace(PLURAL_SUFFIX, '');
}

function getPlaceholders(text) {
  return (text.match(/\{+[^{}]*\}+/g) ?? []).sort().join();
}

function hasWords(text) {
  return /\p{Letter}/u.test(text.replace(/\{\{\w+\}\}/g, ''));
}

const englishEntries = Object.entries(flattenObject(readLocale('en')));
const englishTextsByKey = new Map();
for (const [key, text] of englishEntries) {
  englishTextsByKey.set(getBaseKey(key), [...(englishTextsByKey.get(getBaseKey(key)) ?? []), text]);
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('locale %s:', (language) => {
  let locale;
  let entries;
  let sameAsEnglish;

  beforeAll(() => {
    locale = readLocale(language);
    entries = Object.entries(flattenObject(locale));
    sameAsEnglish = new Set(jest.requireActual(`./sameAsEnglish/${language}.json`));
  });

  test('matches the schema', () => {
    expect(contentLocaleSchema.safeParse(locale).error).toBeUndefined();
  });

  test('has exactly the English keys', () => {
    const keys = uniq(entries.map(([key]) => getBaseKey(key)));
    expect(keys.sort()).toEqual([...englishTextsByKey.keys()].sort());
  });

  test('keeps every placeholder', () => {
    const mismatches = entries.filter(
      ([key, text]) =>
        getPlaceholders(text) !== getPlaceholders(englishTextsByKey.get(getBaseKey(key))[0]),
    );
    expect(mismatches).toEqual([]);
  });

  test('has every plural category of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const pluralKeys = entries.map(([key]) => key).filter((key) => PLURAL_SUFFIX.test(key));
    const expectedKeys = uniq(
      pluralKeys.flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `$1${category}`)),
      ),
    );
    expect(pluralKeys.sort()).toEqual(expectedKeys.sort());
  });

  test('displays no copied English beyond its reviewed list', () => {
    const copiedEntries = entries.filter(
      ([key, text]) =>
        !key.includes('.synonyms.') &&
        hasWords(text) &&
        englishTextsByKey.get(getBaseKey(key)).includes(text) &&
        !sameAsEnglish.has(text),
    );
    expect(copiedEntries).toEqual([]);
  });

  test('has no unused text in its reviewed list', () => {
    const texts = new Set(entries.map(([, text]) => text));
    expect([...sameAsEnglish].filter((text) => !texts.has(text))).toEqual([]);
  });

  test('is written in its own script', () => {
    const scriptPattern = SCRIPT_PATTERNS[language] ?? /\p{Script=Latin}/u;
    const foreignEntries = entries.filter(
      ([key, text]) =>
        !key.includes('.synonyms.') &&
        hasWords(text) &&
        !scriptPattern.test(text) &&
        !sameAsEnglish.has(text),
    );
    expect(foreignEntries).toEqual([]);
  });

  test('has kana only inside the balanced <ja> tags of notes and articles', () => {
    const unmarkedEntries = entries.filter(([key, text]) => {
      const allowsTags = /\.(note|text)$/.test(key);
      const untaggedText = allowsTags ? text.replace(/<ja>[^<]+<\/ja>/g, '') : text;
      return /[\p{Script=Hiragana}\p{Script=Katakana}<>]/u.test(untaggedText);
    });
    expect(unmarkedEntries).toEqual([]);
  });
});
