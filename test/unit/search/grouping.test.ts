import { groupHits, type ScoredHit } from '@/services/search/grouping';
import { MAX_GROUP_SIZE } from '@/services/search/search';
import type { SearchHit } from '@/services/search/types';

import { searchHits, searchIds } from './searchFixture';

function createHits(kind: SearchHit['kind'], scores: readonly number[]): ScoredHit[] {
  return scores.map((score, index) => ({ hit: { kind, id: `${kind}${index}` }, score }));
}

function describeGroups(phraseScores: number[], kanjiScores: number[]): string[] {
  return groupHits(createHits('phrase', phraseScores), createHits('kanji', kanjiScores)).map(
    ({ kind, hits }) => `${kind}: ${hits.map((hit) => hit.id).join(' ')}`,
  );
}

test('the group with the best hit is first', () => {
  expect(describeGroups([80], [90])).toEqual(['kanji: kanji0', 'phrases: phrase0']);
});

test('phrases win a tie', () => {
  expect(describeGroups([80], [80])).toEqual(['phrases: phrase0', 'kanji: kanji0']);
});

test('an empty group is omitted', () => {
  expect(describeGroups([], [80])).toEqual(['kanji: kanji0']);
});

test('a best group holds the top hits when plain groups would hide one', () => {
  expect(describeGroups([80], [90, 50, 49, 48, 47])).toEqual([
    'best: kanji0 phrase0 kanji1 kanji2 kanji3',
    'kanji: kanji4',
  ]);
});

test('a confident phrase takes the fifth row from a run of kanji', () => {
  expect(describeGroups([70], [90, 90, 90, 90, 90])[0]).toBe(
    'best: kanji0 kanji1 kanji2 kanji3 phrase0',
  );
});

test('a weak hit does not create a best group', () => {
  expect(describeGroups([30], [90, 90, 90, 90, 90])).toEqual([
    'kanji: kanji0 kanji1 kanji2 kanji3 kanji4',
    'phrases: phrase0',
  ]);
});

test('no hit appears twice', () => {
  const ids = searchIds('a');
  expect(new Set(ids).size).toBe(ids.length);
});

test.each(['phrase', 'kanji'])('%s hits are capped', (kind) => {
  expect(searchHits('a').filter((hit) => hit.kind === kind)).toHaveLength(MAX_GROUP_SIZE);
});
