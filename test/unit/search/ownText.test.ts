import { getKanaReading } from '@/services/content/furigana';
import { ALL_KANJI } from '@/services/content/learningItems';
import { ALL_PHRASES } from '@/services/content/phrases';
import { romanizeReading } from '@/services/content/readings';
import type { Phrase } from '@/services/content/schemas';
import { createUtterance } from '@/services/content/utterance';
import { createContentText } from '@/services/localization/contentText';
import { type Language, LANGUAGES } from '@/services/localization/languages';
import { searchKanjiIds } from '@/services/search/search';

import { index, locales, searchIds, searchTopIds } from './searchFixture';

/** Returns the queries whose phrase is not in the first five rows. */
function findFailingQueries(getQuery: (phrase: Phrase) => string, language: Language): string[] {
  return ALL_PHRASES.filter(
    (phrase) => !searchTopIds(getQuery(phrase), language).includes(phrase.id),
  ).map(getQuery);
}

describe.each(LANGUAGES)('every phrase in %s', (language) => {
  const { getPhraseTranslation } = createContentText(language, locales[language]);

  function getTranslation(phrase: Phrase): string {
    return getPhraseTranslation(phrase.id, createUtterance(phrase).numberValue);
  }

  test('is found by its translation', () => {
    expect(findFailingQueries(getTranslation, language)).toEqual([]);
  });

  test('is found by its translation from another interface language', () => {
    const interfaceLanguage = language === 'en' ? 'es' : 'en';
    const failingPhrases = ALL_PHRASES.filter(
      (phrase) => !searchIds(getTranslation(phrase), interfaceLanguage).includes(phrase.id),
    );
    expect(failingPhrases.map(getTranslation)).toEqual([]);
  });

  test('is found by its translation without spaces and punctuation', () => {
    const getQuery = (phrase: Phrase): string => getTranslation(phrase).replace(/[\s\p{P}]/gu, '');
    expect(findFailingQueries(getQuery, language)).toEqual([]);
  });

  test('is found by its words in reverse order', () => {
    const getQuery = (phrase: Phrase): string =>
      getTranslation(phrase).split(' ').reverse().join(' ');
    expect(findFailingQueries(getQuery, language)).toEqual([]);
  });
});

describe('every phrase', () => {
  test.each<[string, (phrase: Phrase) => string]>([
    ['Japanese text', (phrase) => createUtterance(phrase).japanese],
    ['kana reading', (phrase) => getKanaReading(createUtterance(phrase).furigana)],
    ['kana as spoken', (phrase) => phrase.pronunciation],
    ['romaji', (phrase) => createUtterance(phrase).romaji],
    ['romaji without spaces', (phrase) => createUtterance(phrase).romaji.replaceAll(' ', '')],
  ])('is found by its %s', (_, getQuery) => {
    expect(findFailingQueries(getQuery, 'en')).toEqual([]);
  });
});

describe('every kanji', () => {
  test('is the first hit for its character', () => {
    expect(ALL_KANJI.filter(({ id }) => searchIds(id)[0] !== id)).toEqual([]);
  });

  test('is found by the displayed romaji of each reading', () => {
    const failingReadings = ALL_KANJI.flatMap(({ id, onyomi, kunyomi }) =>
      [...onyomi, ...kunyomi]
        .map(romanizeReading)
        .filter((romaji) => !searchKanjiIds(index, romaji, 'en').includes(id)),
    );
    expect(failingReadings).toEqual([]);
  });

  test.each(LANGUAGES)('is found by its first meaning in %s', (language) => {
    const failingIds = ALL_KANJI.map(({ id }) => id).filter((id) => {
      const meaning = locales[language].kanji[id]?.[0] ?? '';
      return !searchKanjiIds(index, meaning, language).includes(id);
    });
    expect(failingIds).toEqual([]);
  });
});
