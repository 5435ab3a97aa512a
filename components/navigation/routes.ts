import { router } from 'expo-router';

import { isKanji } from '@/services/content/learningItems';
import type { LearningItem } from '@/services/content/schemas';

export const TAB_NAMES = ['phrases', 'learn', 'converter', 'tips', 'settings'] as const;

export function getItemHref(item: LearningItem): string {
  return `/${isKanji(item) ? 'kanji' : 'kana'}/${encodeURIComponent(item.char)}`;
}

export function getPhraseHref(
  screen: 'phrase' | 'show',
  phraseId: string,
  numberValue?: number,
): string {
  return numberValue === undefined
    ? `/${screen}/${phraseId}`
    : `/${screen}/${phraseId}?number=${numberValue}`;
}

export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/phrases');
}
