import { range } from 'es-toolkit/math';

import { getKanaReading } from '@/services/content/furigana';
import { ALL_PHRASES } from '@/services/content/phrases';
import { createUtterance, type Utterance } from '@/services/content/utterance';
import type { Language } from '@/services/localization/languages';
import type { SearchHit } from '@/services/search/types';

import { searchHits, TOP_ROW_COUNT } from './searchFixture';

function findTopHit(query: string, id: string, language?: Language): SearchHit | undefined {
  return searchHits(query, language)
    .slice(0, TOP_ROW_COUNT)
    .find((hit) => hit.id === id);
}

test.each<[string, Language, string, number]>([
  ['table for 4', 'en', 'table-for', 4],
  ['table for four', 'en', 'table-for', 4],
  ['３ tickets', 'en', 'tickets-count', 3],
  ['budget ¥1,500', 'en', 'budget-yen', 1500],
  ['Budget 2.500', 'de', 'budget-yen', 2500],
  ['budget 10\u202f000', 'fr', 'budget-yen', 10000],
  ['mesa para dos', 'es', 'table-for', 2],
  ['两张票', 'zh-Hans', 'tickets-count', 2],
  ['予算は千五百円', 'en', 'budget-yen', 1500],
  ['futari', 'en', 'table-for', 2],
])('%s in %s finds %s with the value %d', (query, language, id, expectedValue) => {
  expect(findTopHit(query, id, language)?.numberValue).toBe(expectedValue);
});

test.each([
  ['no number', 'table', 'table-for'],
  ['a number out of range', 'table for 25', 'table-for'],
  ['a number between steps', 'budget 150', 'budget-yen'],
])('a query with %s finds the phrase without a value', (_, query, id) => {
  expect(findTopHit(query, id)).toEqual({ kind: 'phrase', id });
});

test.each<[string, (utterance: Utterance) => string]>([
  ['Japanese text', ({ japanese }) => japanese],
  ['kana reading', ({ furigana }) => getKanaReading(furigana)],
  ['romaji', ({ romaji }) => romaji],
])('every value of every number phrase is found by its %s', (_, getQuery) => {
  const failingCases = ALL_PHRASES.flatMap((phrase) => {
    if (!phrase.numberSlot) return [];
    const { min, max, step } = phrase.numberSlot;
    return range(min, max + 1, step)
      .map((value) => ({ value, query: getQuery(createUtterance(phrase, value)) }))
      .filter(({ value, query }) => findTopHit(query, phrase.id)?.numberValue !== value);
  });
  expect(failingCases).toEqual([]);
});
