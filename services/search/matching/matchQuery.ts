import { partition } from 'es-toolkit/array';

import type { Language } from '../../localization/languages';
import { isJapaneseNotation, type Notation } from '../folding/notations';
import type { Corpus } from '../indexing/corpus';
import type { QueryVariant, QueryVariants } from '../query/variants';
import { matchCorpus, type Tolerance } from './matchCorpus';
import { BASE_SCORES, getBestScore, type MatchMap, mergeMatches } from './scores';

const JAPANESE_WEIGHTS: Partial<Record<Notation, number>> = { ja: 0.95, romaji: 0.9 };
const OTHER_LANGUAGE_WEIGHT = 0.65;

/** At this score the query is taken as typed, and no fallback runs. */
export const CONFIDENT_SCORE = BASE_SCORES.synonym.prefix;

/** Below this score the fallback extends to the other languages. */
const PLAUSIBLE_SCORE = 36;

function getNotationWeight(notation: Notation, language: Language): number {
  return notation === language ? 1 : (JAPANESE_WEIGHTS[notation] ?? OTHER_LANGUAGE_WEIGHT);
}

function hasOnlySingleLetters({ wordTerms }: QueryVariant): boolean {
  return wordTerms.every(({ script, text }) => script.hasWordSpaces && text.length === 1);
}

function hasLongWord({ wordTerms }: QueryVariant): boolean {
  return wordTerms.some(
    ({ script, text }) => !script.hasWordSpaces || text.length > script.minTypoLength,
  );
}

/**
 * Matches in stages of increasing tolerance, up to `maxTolerance`. A stage runs only while the
 * earlier ones have no good match. `competingScore` is the best score that the query already has
 * outside `corpora`.
 */
export function matchQuery(
  corpora: readonly Corpus[],
  { literal, completed, transliterated }: QueryVariants,
  language: Language,
  maxTolerance: Tolerance,
  competingScore = 0,
): MatchMap {
  const matches: MatchMap = new Map();

  function runStage(
    stageCorpora: readonly Corpus[],
    variants: readonly QueryVariant[],
    tolerance: Tolerance,
  ): void {
    for (const variant of variants) {
      for (const corpus of stageCorpora) {
        if (variant.notation && variant.notation !== corpus.notation) continue;
        const weight = variant.weight * getNotationWeight(corpus.notation, language);
        mergeMatches(matches, matchCorpus(corpus, variant, tolerance), weight);
      }
    }
  }

  function isBestScoreBelow(threshold: number): boolean {
    return Math.max(competingScore, getBestScore(matches)) < threshold;
  }

  const [primaryCorpora, otherCorpora] = partition(
    corpora,
    ({ notation }) => notation === language || isJapaneseNotation(notation),
  );
  runStage(primaryCorpora, [...literal, ...completed], 'strict');
  // One letter starts thousands of words in the other languages.
  if (literal.some(hasOnlySingleLetters) && matches.size > 0) return matches;

  runStage(otherCorpora, [...literal, ...completed], 'strict');
  if (maxTolerance === 'strict') return matches;

  if (isBestScoreBelow(CONFIDENT_SCORE)) runStage(primaryCorpora, transliterated, 'strict');
  if (isBestScoreBelow(CONFIDENT_SCORE)) runStage(primaryCorpora, literal, maxTolerance);
  // Almost any four letters are one edit from a word in one of the other languages.
  if (isBestScoreBelow(PLAUSIBLE_SCORE)) {
    runStage(otherCorpora, literal.filter(hasLongWord), 'typo');
  }
  return matches;
}
