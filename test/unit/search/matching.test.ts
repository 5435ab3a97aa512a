import type { Language } from '@/services/localization/languages';
import { searchContent, searchKanjiIds } from '@/services/search/search';
import { isQueryTooLong, MAX_QUERY_LENGTH } from '@/services/search/queryLimit';

import { index, searchIds, searchTopIds } from './searchFixture';

describe('equivalent input', () => {
  test.each<[string, string, Language]>([
    ['  THANK\tyou!\n', 'thank you', 'en'],
    ['don´t understand', 'dont understand', 'en'],
    ['ｔｏｉｌｅｔ', 'toilet', 'en'],
    ['(toilet*\\', 'toilet', 'en'],
    ['toilet 🚻', 'toilet', 'en'],
    ['ﾀｸｼｰ', 'たくしー', 'en'],
    ['tikatetu', 'chikatetsu', 'en'],
    ['fruehstueck', 'Frühstück', 'de'],
    ['cảm ơn'.normalize('NFD'), 'cảm ơn', 'vi'],
    ['화장실'.normalize('NFD'), '화장실', 'ko'],
  ])('%j returns the same rows as %j', (query, cleanQuery, language) => {
    const expectedIds = searchIds(cleanQuery, language);
    expect(expectedIds).not.toEqual([]);
    expect(searchIds(query, language)).toEqual(expectedIds);
  });
});

describe('typos', () => {
  test.each([
    ['substitution', 'ambulence'],
    ['substitution of the first letter', 'embulance'],
    ['insertion', 'ambullance'],
    ['deletion', 'amblance'],
    ['transposition at the middle', 'ambluance'],
  ])('tolerates a %s', (_, query) => {
    expect(searchTopIds(query)).toContain('call-ambulance');
  });

  test('rejects two typos in one word', () => {
    expect(searchIds('anbulamce')).toEqual([]);
  });

  test('assumes no typo in a word that a phrase has', () => {
    expect(searchIds('beer')).not.toContain('diet-beef');
  });

  test('does not treat a voicing mark in a short word as a typo', () => {
    expect(searchIds('ヒール')).not.toContain('draft-beer');
  });
});

describe('several words', () => {
  test('combines words of the translation and of a synonym', () => {
    expect(searchIds('where is the bathroom')[0]).toBe('where-toilet');
  });

  test('tolerates a common word that the phrase lacks', () => {
    expect(searchTopIds('pharmacy please')).toContain('where-pharmacy');
  });

  test('splits reordered Japanese that has no spaces', () => {
    expect(searchIds('どこトイレ')[0]).toBe('where-toilet');
  });
});

describe('half-composed Japanese', () => {
  test.each([
    ['えｋ', 'where-station'],
    ['しんかんせｎ', 'where-shinkansen'],
    ['きｐｐ', 'lost-ticket'],
    ['きっぶ', 'lost-ticket'],
    ['ありか', 'thank-you'],
  ])('%s finds %s', (query, expectedId) => {
    expect(searchTopIds(query)).toContain(expectedId);
  });
});

describe('queries without a match', () => {
  test.each(['', '   ', '(', '*', '\\', '.*', '$&', '\u0301', '\ud83d', 'xqzvk', '{{xqzvk}}'])(
    '%j returns no group',
    (query) => {
      expect(searchContent(index, query, 'en')).toEqual([]);
    },
  );
});

describe('query length', () => {
  const longestQuery = 'water'.padEnd(MAX_QUERY_LENGTH);

  test('searches a query of the maximum length', () => {
    expect(searchTopIds(longestQuery)).toContain('water-please');
  });

  test('searchContent returns nothing for a longer query', () => {
    expect(searchContent(index, `${longestQuery} `, 'en')).toEqual([]);
  });

  test('searchKanjiIds returns nothing for a longer query', () => {
    expect(searchKanjiIds(index, `${longestQuery} `, 'en')).toEqual([]);
  });

  test('counts a surrogate pair as one character', () => {
    expect(isQueryTooLong('𠮷'.repeat(MAX_QUERY_LENGTH))).toBe(false);
  });
});
