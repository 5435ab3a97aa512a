import { toKatakana } from 'wanakana';

import { ALL_KANA, ALL_KANJI, getItem } from '@/services/content/learningItems';
import {
  findKanaCounterpart,
  getAdjacentItems,
  getKanjiInText,
} from '@/services/content/relatedItems';
import { getKanaCharts } from '@/services/reference/kanaChart';
import {
  EMPTY_KANJI_FILTER,
  filterKanji,
  getComponentOptions,
} from '@/services/reference/kanjiFilter';
import { createLevelRows } from '@/services/reference/kanjiGrid';

function findKanji(criteria) {
  return filterKanji(ALL_KANJI, { ...EMPTY_KANJI_FILTER, ...criteria }, () => true);
}

test.each(['hiragana', 'katakana'])(
  'the %s charts hold every kana of the script once',
  (script) => {
    const cells = getKanaCharts(script).flatMap((chart) => chart.rows.flatMap((row) => row.cells));
    expect(new Set(cells.filter(Boolean))).toEqual(
      new Set(ALL_KANA.filter((kana) => kana.script === script)),
    );
  },
);

test('the Y row of the basic chart has its gaps', () => {
  const yRow = getKanaCharts('hiragana')[0].rows.find((row) => row.consonant === 'y');
  expect(yRow.cells.map((kana) => kana?.char)).toEqual(['や', undefined, 'ゆ', undefined, 'よ']);
});

test('every hiragana has its katakana as counterpart', () => {
  const hiragana = ALL_KANA.filter((kana) => kana.script === 'hiragana');
  expect(hiragana.map((kana) => findKanaCounterpart(kana).char)).toEqual(
    hiragana.map((kana) => toKatakana(kana.char)),
  );
});

test.each([1, 4, 10])('a grid of %d columns holds every kanji in teaching order', (columnCount) => {
  expect(createLevelRows(columnCount).flatMap((row) => row.kanjiList ?? [])).toEqual(ALL_KANJI);
});

test('components and stroke count narrow the kanji together', () => {
  expect(findKanji({ components: ['亻', '木'], strokeCount: 6 })).toEqual([getItem('休')]);
});

test('a kanji matches itself as a component', () => {
  expect(findKanji({ components: ['木'] })).toContain(getItem('木'));
});

test('no offered component empties the matches', () => {
  const options = getComponentOptions(findKanji({ components: ['氵'] }), ['氵']);
  expect(
    options.filter(({ char }) => findKanji({ components: ['氵', char] }).length === 0),
  ).toEqual([]);
});

test('previous and next never lead a free user to a Pro item', () => {
  const freeItems = [...ALL_KANA, ...ALL_KANJI].filter((item) => !item.isPro);
  const neighbours = freeItems.flatMap((item) => Object.values(getAdjacentItems(item, false)));
  expect(neighbours.filter((item) => item?.isPro)).toEqual([]);
});

test('the kanji of a text are listed once, without kana', () => {
  expect(getKanjiInText('日本の日').map((kanji) => kanji.char)).toEqual(['日', '本']);
});
