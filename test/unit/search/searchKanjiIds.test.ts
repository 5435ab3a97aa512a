import { MAX_GROUP_SIZE, searchKanjiIds } from '@/services/search/search';

import { index } from './searchFixture';

test.each(['山', 'mountain', 'moutain', 'montaña', 'やま', 'ヤマ', 'yama'])(
  '%s has 山 first',
  (query) => {
    expect(searchKanjiIds(index, query, 'en')[0]).toBe('山');
  },
);

test('pasted text returns each of its kanji once, in order', () => {
  expect(searchKanjiIds(index, '東京駅はどこ？東？', 'en')).toEqual(['東', '京', '駅']);
});

test('the result is not capped', () => {
  expect(searchKanjiIds(index, 'k', 'en').length).toBeGreaterThan(MAX_GROUP_SIZE);
});

test('an empty query returns nothing', () => {
  expect(searchKanjiIds(index, '', 'en')).toEqual([]);
});
