import { difference } from 'es-toolkit/array';

import { CONFIDENT_SCORE } from './matching/matchQuery';
import type { SearchGroup, SearchHit } from './types';

export interface ScoredHit {
  hit: SearchHit;
  score: number;
}

/** The number of rows that are in view above a phone's keyboard. */
const TOP_ROW_COUNT = 5;

function createGroup(kind: SearchGroup['kind'], scoredHits: readonly ScoredHit[]): SearchGroup {
  return { kind, hits: scoredHits.map(({ hit }) => hit) };
}

/**
 * Returns the best hits of `rankedHits`. Many kanji share a reading and many phrases share a word,
 * so the last row goes to a confident hit of the other kind when one kind would take every row.
 */
function selectTopHits(rankedHits: readonly ScoredHit[]): ScoredHit[] {
  const topHits = rankedHits.slice(0, TOP_ROW_COUNT);
  const otherKindHit = rankedHits.find(({ hit }) => hit.kind !== topHits[0]?.hit.kind);
  if (!otherKindHit || otherKindHit.score < CONFIDENT_SCORE || topHits.includes(otherKindHit)) {
    return topHits;
  }
  return [...topHits.slice(0, -1), otherKindHit];
}

/** `phraseHits` and `kanjiHits` are sorted by descending score. */
export function groupHits(
  phraseHits: readonly ScoredHit[],
  kanjiHits: readonly ScoredHit[],
): SearchGroup[] {
  // The sort is stable, so phrases win ties.
  const rankedHits = [...phraseHits, ...kanjiHits].sort(
    (first, second) => second.score - first.score,
  );
  const isKanjiFirst = rankedHits[0]?.hit.kind === 'kanji';
  const plainRows = isKanjiFirst ? [...kanjiHits, ...phraseHits] : [...phraseHits, ...kanjiHits];

  const topHits = selectTopHits(rankedHits);
  const isTopHitHidden = topHits.some((hit) => plainRows.indexOf(hit) >= TOP_ROW_COUNT);
  const bestHits = isTopHitHidden ? topHits : [];

  const phraseGroup = createGroup('phrases', difference(phraseHits, bestHits));
  const kanjiGroup = createGroup('kanji', difference(kanjiHits, bestHits));
  const plainGroups = isKanjiFirst ? [kanjiGroup, phraseGroup] : [phraseGroup, kanjiGroup];
  return [createGroup('best', bestHits), ...plainGroups].filter(({ hits }) => hits.length > 0);
}
