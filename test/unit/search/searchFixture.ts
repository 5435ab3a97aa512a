import type { ContentLocale } from '@/services/content/schemas';
import { type Language, LANGUAGES } from '@/services/localization/languages';
import { searchContent } from '@/services/search/search';
import { createSearchIndex } from '@/services/search/searchIndex';
import type { SearchHit } from '@/services/search/types';

export const TOP_ROW_COUNT = 5;

export const locales = Object.fromEntries(
  LANGUAGES.map((language) => [language, jest.requireActual(`@/locales/${language}`).locale]),
) as Record<Language, ContentLocale>;

export const index = createSearchIndex(locales);

export function searchHits(query: string, language: Language = 'en'): SearchHit[] {
  return searchContent(index, query, language).flatMap((group) => group.hits);
}

export function searchIds(query: string, language: Language = 'en'): string[] {
  return searchHits(query, language).map((hit) => hit.id);
}

export function searchTopIds(query: string, language: Language = 'en'): string[] {
  return searchIds(query, language).slice(0, TOP_ROW_COUNT);
}
