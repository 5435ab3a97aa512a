import { useContentText } from '@/providers/LanguageProvider';
import type { Language } from '@/services/localization/languages';

import { useColumnCount } from './useColumnCount';

/** In these languages, over 5% of kanji meanings have a word of ten letters or more. */
const LONG_WORD_LANGUAGES: readonly Language[] = ['de', 'es', 'fr', 'id', 'it', 'pt', 'ru'];
const MIN_CELL_WIDTH = { standard: 64, wide: 80 };
const MAX_LEVEL_SIZE = 10;

export function useKanjiColumnCount(reservedWidth: number): number {
  const cellType = LONG_WORD_LANGUAGES.includes(useContentText().language) ? 'wide' : 'standard';
  return Math.min(MAX_LEVEL_SIZE, useColumnCount(MIN_CELL_WIDTH[cellType], reservedWidth));
}
