import categoryData from '@/content/categories.json';
import phraseData from '@/content/phrases.json';

import { createCatalog } from './catalog';
import type { CategoryId } from './identifiers';
import type { Category, Phrase } from './schemas';

export const ALL_CATEGORIES = categoryData as readonly Category[];
export const ALL_PHRASES = phraseData as readonly Phrase[];

export const { find: findCategory } = createCatalog('category', ALL_CATEGORIES);
export const { find: findPhrase, get: getPhrase } = createCatalog('phrase', ALL_PHRASES);

export function getCategoryPhrases(categoryId: CategoryId): Phrase[] {
  return ALL_PHRASES.filter((phrase) => phrase.categoryId === categoryId);
}

export function getPhrasesContaining(character: string): Phrase[] {
  return ALL_PHRASES.filter((phrase) => phrase.japanese.includes(character));
}
