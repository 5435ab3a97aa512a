import { type Href, router } from 'expo-router';

import { isKanji } from '@/services/content/learningItems';
import type { LearningItem } from '@/services/content/schemas';

export const TAB_NAMES = ['phrases', 'learn', 'converter', 'tips', 'settings'] as const;

export function getItemHref(item: LearningItem): Href {
  return {
    pathname: isKanji(item) ? '/kanji/[character]' : '/kana/[character]',
    params: { character: item.char },
  };
}

export function getPhraseHref(
  screen: 'phrase' | 'show',
  phraseId: string,
  numberValue?: number,
): Href {
  return numberValue === undefined
    ? `/${screen}/${phraseId}`
    : `/${screen}/${phraseId}?number=${numberValue}`;
}

export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/phrases');
}
