import { useContentText } from '@/providers/LanguageProvider';
import { isKanji } from '@/services/content/learningItems';
import type { LearningItem } from '@/services/content/schemas';

/** Returns a kanji's meanings or a kana's romaji, most important first. */
export function useItemGlosses(item: LearningItem): string[] {
  const { getKanjiMeanings } = useContentText();
  return isKanji(item) ? getKanjiMeanings(item.id) : [item.romaji];
}
