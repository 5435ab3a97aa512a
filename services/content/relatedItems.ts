import { uniq } from 'es-toolkit/array';

import { isLocked } from '../purchases/access';
import { ALL_KANA, ALL_KANJI, findItem, isKanji } from './learningItems';
import type { Kana, Kanji, LearningItem } from './schemas';

/** Returns each kanji of `text` that the app teaches, once, in order of appearance. */
export function getKanjiInText(text: string): Kanji[] {
  return uniq(Array.from(text))
    .map(findItem)
    .filter((item) => item !== undefined)
    .filter(isKanji);
}

/** Returns the same syllable in the other script. Extended katakana have none. */
export function findKanaCounterpart(kana: Kana): Kana | undefined {
  return ALL_KANA.find(
    (candidate) =>
      candidate.script !== kana.script &&
      candidate.group === kana.group &&
      candidate.chartRow === kana.chartRow &&
      candidate.chartColumn === kana.chartColumn,
  );
}

/** Returns the neighbours of `item` in its reference table, skipping locked items. */
export function getAdjacentItems(
  item: LearningItem,
  hasPro: boolean,
): { previous?: LearningItem; next?: LearningItem } {
  const table: readonly LearningItem[] = isKanji(item)
    ? ALL_KANJI
    : ALL_KANA.filter((kana) => kana.script === item.script);
  const unlockedItems = table.filter((candidate) => !isLocked(candidate, hasPro));
  const index = unlockedItems.indexOf(item);
  return { previous: unlockedItems[index - 1], next: unlockedItems[index + 1] };
}
