import type { Notation } from '../folding/notations';
import type { Entry, Field } from '../indexing/corpus';

/** What a term covers: a whole entry, whole words, the start of a word, or any other span. */
export type MatchType = 'exact' | 'word' | 'prefix' | 'substring';

export const BASE_SCORES: Record<Field, Record<MatchType, number>> = {
  phrase: { exact: 100, word: 80, prefix: 60, substring: 30 },
  synonym: { exact: 81.5, word: 70, prefix: 56, substring: 26 },
  kanji: { exact: 94, word: 68, prefix: 52, substring: 22 },
  reading: { exact: 90, word: 48, prefix: 48, substring: 18 },
  example: { exact: 76, word: 52, prefix: 44, substring: 18 },
};

/** Added to an inexact match in proportion to the share of the entry that it covers. */
export const COVERAGE_BONUS = 10;

/** Added to an inexact match at the start of its entry. */
export const ENTRY_START_BONUS = 1;

export interface Match {
  entry: Entry;
  notation: Notation;
  score: number;
}

/** The best match of each item, by `Entry.itemIndex`. */
export type MatchMap = Map<number, Match>;

export function addMatch(matches: MatchMap, match: Match): void {
  const previousScore = matches.get(match.entry.itemIndex)?.score ?? 0;
  if (match.score > previousScore) matches.set(match.entry.itemIndex, match);
}

/** Adds the matches of `source` to `target`, with their scores multiplied by `weight`. */
export function mergeMatches(target: MatchMap, source: MatchMap, weight: number): void {
  source.forEach(({ entry, notation, score }) => {
    addMatch(target, { entry, notation, score: score * weight });
  });
}

export function getBestScore(matches: MatchMap): number {
  let bestScore = 0;
  matches.forEach(({ score }) => {
    if (score > bestScore) bestScore = score;
  });
  return bestScore;
}

/** Sorts by descending score. Ties keep content order, where the most needed items are first. */
export function sortMatches(matches: MatchMap): Match[] {
  return Array.from(matches.values()).sort(
    (first, second) => second.score - first.score || first.entry.itemIndex - second.entry.itemIndex,
  );
}
