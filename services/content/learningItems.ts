import kanaData from '@/content/kana.json';
import kanjiData from '@/content/kanji.json';

import { createCatalog } from './catalog';
import type { Kana, Kanji, LearningItem } from './schemas';

export const ALL_KANA = kanaData as readonly Kana[];
export const ALL_KANJI = kanjiData as readonly Kanji[];

export const { find: findItem, get: getItem } = createCatalog<LearningItem>('learning item', [
  ...ALL_KANA,
  ...ALL_KANJI,
]);

export function isKanji(item: LearningItem): item is Kanji {
  return 'jlpt' in item;
}
