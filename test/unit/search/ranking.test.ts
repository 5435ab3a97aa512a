import { mapValues } from 'es-toolkit/object';

import type { ContentLocale } from '@/services/content/schemas';
import type { Language } from '@/services/localization/languages';
import { searchContent } from '@/services/search/search';
import { createSearchIndex } from '@/services/search/searchIndex';
import type { SearchHit } from '@/services/search/types';

import { searchHits } from './searchFixture';

type TranslationsById = Record<string, string>;

function createLocale(translations: TranslationsById = {}): ContentLocale {
  return {
    phrases: mapValues(translations, (translation) => ({ translation, synonyms: [] })),
    kanji: {},
    words: {},
    learning: { levels: {}, lessons: {} },
    tips: { tips: {}, stations: {} },
  };
}

function searchPhrases(
  translations: Partial<Record<Language, TranslationsById>>,
  query: string,
  language: Language,
): SearchHit[] {
  return searchContent(createSearchIndex(mapValues(translations, createLocale)), query, language)
    .flatMap((group) => group.hits)
    .filter((hit) => hit.kind === 'phrase');
}

function getIds(hits: readonly SearchHit[]): string[] {
  return hits.map((hit) => hit.id);
}

describe('order', () => {
  test('is exact, whole word, prefix, substring', () => {
    const en = { hello: 'Passport', please: 'Portion', sorry: 'The old port', yes: 'Port' };
    expect(getIds(searchPhrases({ en }, 'port', 'en'))).toEqual([
      'yes',
      'sorry',
      'please',
      'hello',
    ]);
  });

  test.each<[Language, string[]]>([
    ['en', ['hello', 'yes']],
    ['fr', ['yes', 'hello']],
  ])('has the interface language %s first', (language, expectedIds) => {
    const translations = { en: { hello: 'Pain' }, fr: { yes: 'Pain' } };
    expect(getIds(searchPhrases(translations, 'pain', language))).toEqual(expectedIds);
  });

  test('has words in sequence before the same words reordered', () => {
    const en = { hello: 'The stop bus', yes: 'The next bus stop' };
    expect(getIds(searchPhrases({ en }, 'bus stop', 'en'))).toEqual(['yes', 'hello']);
  });

  test('has the typed accents before other accents', () => {
    const vi = { hello: 'Mua', yes: 'Mưa' };
    expect(getIds(searchPhrases({ vi }, 'mưa', 'vi'))).toEqual(['yes', 'hello']);
  });

  test('has a finished Hangul syllable before a half-composed one', () => {
    const ko = { hello: '무료', yes: '물을 주세요' };
    expect(getIds(searchPhrases({ ko }, '물', 'ko'))).toEqual(['yes', 'hello']);
  });
});

describe('matchedText', () => {
  const translations = { en: { hello: 'Hello.' }, de: { hello: 'Grüß Gott!' } };

  test('is the original text of a match in another language', () => {
    expect(searchPhrases(translations, 'gruss', 'en')).toEqual([
      { kind: 'phrase', id: 'hello', matchedText: 'Grüß Gott!', matchedLanguage: 'de' },
    ]);
  });

  test.each(['hello', 'こんにちは', 'konnichiwa'])(
    'is absent for %s, which the row shows',
    (query) => {
      expect(searchPhrases(translations, query, 'en')).toEqual([{ kind: 'phrase', id: 'hello' }]);
    },
  );

  test.each(['新幹線', 'しんかんせん', 'shinkansen', 'bullet train'])(
    'is absent beside the example word for %s',
    (query) => {
      expect(searchHits(query)).toContainEqual({
        kind: 'kanji',
        id: '幹',
        exampleWord: '新幹線',
      });
    },
  );
});
