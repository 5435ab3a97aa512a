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

function isSingleLetter({ wholeTerm }: QueryVariant): boolean {
  return wholeTerm.script.hasWordSpaces && wholeTerm.text.length === 1;
}

/**
 * Matches in stages of increasing tolerance, up to `maxTolerance`. A stage runs only while the
 * earlier ones have no good match.
 */
export function matchQuery(
  corpora: readonly Corpus[],
  { literal, completed, transliterated }: QueryVariants,
  language: Language,
  maxTolerance: Tolerance,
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

  const [primaryCorpora, otherCorpora] = partition(
    corpora,
    ({ notation }) => notation === language || isJapaneseNotation(notation),
  );
  runStage(primaryCorpora, [...literal, ...completed], 'strict');
  // One letter starts thousands of words in the other languages.
  if (literal.some(isSingleLetter) && matches.size > 0) return matches;

  runStage(otherCorpora, [...literal, ...completed], 'strict');
  if (maxTolerance === 'strict') return matches;

  if (getBestScore(matches) < CONFIDENT_SCORE) runStage(primaryCorpora, transliterated, 'strict');
  if (getBestScore(matches) < CONFIDENT_SCORE) runStage(primaryCorpora, literal, maxTolerance);
  if (getBestScore(matches) < PLAUSIBLE_SCORE) runStage(otherCorpora, literal, 'typo');
  return matches;
}
