import { sumBy } from 'es-toolkit/math';

import type { Corpus } from '../indexing/corpus';
import type { Term } from '../query/term';
import { matchTerm } from './matchTerm';
import { getBestScore, type Match, type MatchMap } from './scores';

/** A shorter word must match a whole word, unless it is last and so may be unfinished. */
const MIN_PREFIX_WORD_LENGTH = 3;

/** The share of the query's total word weight that a partial match must have. */
const MIN_PARTIAL_SHARE = 0.4;

/** A partial match is dropped below this ratio to the best score in its corpus. */
const MIN_RELATIVE_SCORE = 0.6;

/** The item count at which a word has almost no weight. About the number of phrases. */
const REFERENCE_ITEM_COUNT = 300;

function matchWord(corpus: Corpus, term: Term, isLast: boolean, allowsTypo: boolean): MatchMap {
  const requiresWholeWord =
    !isLast && term.script.hasWordSpaces && term.text.length < MIN_PREFIX_WORD_LENGTH;
  return matchTerm(corpus, term, { allowsTypo, requiresWholeWord });
}

/** Inverse document frequency: a word that few items have weighs more. */
function getWordWeight(matches: MatchMap): number {
  return Math.log(1 + REFERENCE_ITEM_COUNT / (matches.size + 1));
}

/**
 * Scores each item by the weighted mean of its word scores. The result has the items that match at
 * least `minShare` of the total weight, each with the entry that matched its rarest word.
 */
function combineWordMatches(wordMatches: readonly MatchMap[], minShare: number): MatchMap {
  const rarestFirst = [...wordMatches].sort((first, second) => first.size - second.size);
  const totalWeight = sumBy(rarestFirst, getWordWeight);

  const totals = new Map<number, { match: Match; weight: number; weightedScore: number }>();
  rarestFirst.forEach((matches) => {
    const weight = getWordWeight(matches);
    matches.forEach((match, itemIndex) => {
      const total = totals.get(itemIndex) ?? { match, weight: 0, weightedScore: 0 };
      total.weight += weight;
      total.weightedScore += weight * match.score;
      totals.set(itemIndex, total);
    });
  });

  const combinedMatches: MatchMap = new Map();
  totals.forEach(({ match, weight, weightedScore }, itemIndex) => {
    if (weight < minShare * totalWeight) return;
    combinedMatches.set(itemIndex, { ...match, score: weightedScore / totalWeight });
  });
  return combinedMatches;
}

/** Finds the items that have all of `terms`, in any order and in any of their entries. */
export function matchAllWords(
  corpus: Corpus,
  terms: readonly Term[],
  allowsTypo: boolean,
): MatchMap {
  const lastTerm = terms[terms.length - 1];
  // The longest word is the most likely to be absent, which ends the search of this corpus.
  const longestFirst = [...terms].sort((first, second) => second.text.length - first.text.length);
  const wordMatches: MatchMap[] = [];
  let itemIndexes: number[] | undefined;
  for (const term of longestFirst) {
    const matches = matchWord(corpus, term, term === lastTerm, allowsTypo);
    itemIndexes = (itemIndexes ?? Array.from(matches.keys())).filter((index) => matches.has(index));
    if (itemIndexes.length === 0) return new Map();
    wordMatches.push(matches);
  }
  return combineWordMatches(wordMatches, 1);
}

/** Finds the items that have the more informative of `terms`, each with at most one typo. */
export function matchSomeWords(corpus: Corpus, terms: readonly Term[]): MatchMap {
  const wordMatches = terms.map((term, index) =>
    matchWord(corpus, term, index === terms.length - 1, true),
  );
  const matches = combineWordMatches(wordMatches, MIN_PARTIAL_SHARE);
  const minScore = getBestScore(matches) * MIN_RELATIVE_SCORE;
  return new Map(Array.from(matches).filter(([, match]) => match.score >= minScore));
}
