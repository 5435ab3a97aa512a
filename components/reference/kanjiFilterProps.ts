import type { Kanji } from '@/services/content/schemas';
import type { KanjiFilter } from '@/services/reference/kanjiFilter';

export interface KanjiFilterProps {
  filter: KanjiFilter;
  /** The kanji that pass `filter`. */
  matches: readonly Kanji[];
  onFilterChange: (filter: KanjiFilter) => void;
}
