import { uniq } from 'es-toolkit/array';

import componentData from '@/content/components.json';

import type { Kanji } from '../content/schemas';

export const STATUS_FILTERS = ['learned', 'weak', 'favorite'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export interface KanjiFilter {
  query: string;
  strokeCount?: number;
  components: readonly string[];
  status?: StatusFilter;
}

export const EMPTY_KANJI_FILTER: KanjiFilter = { query: '', components: [] };

export function isFilterActive({ query, strokeCount, components, status }: KanjiFilter): boolean {
  return (
    query.trim() !== '' ||
    strokeCount !== undefined ||
    components.length > 0 ||
    status !== undefined
  );
}

/** Applies every criterion except `query`, which the search service has applied to `candidates`. */
export function filterKanji(
  candidates: readonly Kanji[],
  { strokeCount, components, status }: KanjiFilter,
  hasStatus: (kanji: Kanji, status: StatusFilter) => boolean,
): Kanji[] {
  return candidates.filter(
    (kanji) =>
      (strokeCount === undefined || kanji.strokeCount === strokeCount) &&
      components.every(
        (component) => kanji.char === component || kanji.components.includes(component),
      ) &&
      (status === undefined || hasStatus(kanji, status)),
  );
}

export function getStrokeCounts(kanjiList: readonly Kanji[]): number[] {
  return uniq(kanjiList.map((kanji) => kanji.strokeCount)).sort((first, second) => first - second);
}

export interface ComponentOption {
  char: string;
  strokeCount: number;
}

/** Returns the selected components and those that can narrow `matches` without emptying it. */
export function getComponentOptions(
  matches: readonly Kanji[],
  selectedComponents: readonly string[],
): ComponentOption[] {
  const available = new Set([
    ...selectedComponents,
    ...matches.flatMap((kanji) => kanji.components),
  ]);
  return componentData.filter((component) => available.has(component.char));
}
