import type { Corpus } from '../indexing/corpus';
import type { ParsedQuery } from '../query/term';
import { matchTerm } from './matchTerm';
import { matchAllWords, matchSomeWords } from './matchWords';
import { BASE_SCORES, type MatchMap, mergeMatches } from './scores';
import { segmentTerm } from './segmentation';

/**
 * `strict` requires every word as typed. `typo` also allows one typo per word and splits text
 * without spaces into words. `partial` also allows words that match nothing.
 */
export type Tolerance = 'strict' | 'typo' | 'partial';

/** Ranks separate words below the same words in sequence. */
const SEPARATE_WORDS_WEIGHT = 0.9;

/** A synonym of more phrases than this is a topic ("train") rather than a paraphrase ("thanks"). */
const MAX_PARAPHRASE_ITEM_COUNT = 2;

/** Ranks an exact match of a paraphrase with an exact kanji meaning, so that it wins the tie. */
function promoteParaphrases(matches: MatchMap): void {
  const synonymMatches = Array.from(matches.values()).filter(
    ({ entry, score }) => entry.field === 'synonym' && score === BASE_SCORES.synonym.exact,
  );
  if (synonymMatches.length > MAX_PARAPHRASE_ITEM_COUNT) return;
  for (const match of synonymMatches) match.score = BASE_SCORES.kanji.exact;
}

export function matchCorpus(corpus: Corpus, query: ParsedQuery, tolerance: Tolerance): MatchMap {
  const allowsTypo = tolerance !== 'strict';
  const matches = matchTerm(corpus, query.wholeTerm, { allowsTypo, requiresWholeWord: false });
  promoteParaphrases(matches);

  const terms = allowsTypo
    ? query.wordTerms.flatMap((term) => segmentTerm(corpus, term))
    : query.wordTerms;
  if (terms.length > 1) {
    const wordMatches =
      tolerance === 'partial'
        ? matchSomeWords(corpus, terms)
        : matchAllWords(corpus, terms, allowsTypo);
    mergeMatches(matches, wordMatches, SEPARATE_WORDS_WEIGHT);
  }
  return matches;
}
