import { uniq } from 'es-toolkit/array';

import { ALL_KANJI } from '../content/learningItems';
import type { Language } from '../localization/languages';
import { groupHits } from './grouping';
import { createKanjiHit, createPhraseHit } from './hits';
import { matchQuery } from './matching/matchQuery';
import { addMatch, getBestScore, type Match, sortMatches } from './matching/scores';
import { normalizeQuery } from './query/term';
import { createQueryVariants } from './query/variants';
import { isQueryTooLong } from './queryLimit';
import type { SearchIndex } from './searchIndex';
import type { SearchGroup } from './types';

export const MAX_GROUP_SIZE = 40;

/** The score of the first kanji in a query's text. Lower than a partial match of a phrase. */
const CONTAINED_KANJI_SCORE = 20;

const KANJI_INDEXES = new Map(ALL_KANJI.map((kanji, index) => [kanji.char, index]));

/** Returns a match for each kanji in the text of `query`, with scores that keep their order. */
function matchContainedKanji(query: string): Match[] {
  return uniq(Array.from(query)).flatMap((text, position): Match[] => {
    const itemIndex = KANJI_INDEXES.get(text);
    if (itemIndex === undefined) return [];
    const score = CONTAINED_KANJI_SCORE - position / query.length;
    return [{ entry: { itemIndex, field: 'kanji', text }, notation: 'ja', score }];
  });
}

/** Returns the non-empty result groups in display order. `language` is the interface language. */
export function searchContent(
  index: SearchIndex,
  query: string,
  language: Language,
): SearchGroup[] {
  if (isQueryTooLong(query)) return [];
  const normalizedQuery = normalizeQuery(query);
  const variants = createQueryVariants(normalizedQuery, language);

  const phraseMatches = matchQuery(index.phraseCorpora, variants, language, 'partial');
  const phraseScore = getBestScore(phraseMatches);
  const kanjiMatches = matchQuery(index.kanjiCorpora, variants, language, 'typo', phraseScore);
  matchContainedKanji(normalizedQuery).forEach((match) => addMatch(kanjiMatches, match));

  const phraseHits = sortMatches(phraseMatches)
    .slice(0, MAX_GROUP_SIZE)
    .map((match) => ({
      hit: createPhraseHit(match, normalizedQuery, language),
      score: match.score,
    }));
  const kanjiHits = sortMatches(kanjiMatches)
    .slice(0, MAX_GROUP_SIZE)
    .map((match) => ({ hit: createKanjiHit(match, language), score: match.score }));
  return groupHits(phraseHits, kanjiHits);
}

/** Returns the kanji in the text of `query`, then every other matching kanji, best first. */
export function searchKanjiIds(index: SearchIndex, query: string, language: Language): string[] {
  if (isQueryTooLong(query)) return [];
  const normalizedQuery = normalizeQuery(query);
  const variants = createQueryVariants(normalizedQuery, language);

  const containedMatches = matchContainedKanji(normalizedQuery);
  const tolerance = containedMatches.length > 0 ? 'strict' : 'typo';
  const rankedMatches = sortMatches(matchQuery(index.kanjiCorpora, variants, language, tolerance));
  return uniq(
    [...containedMatches, ...rankedMatches].map((match) => createKanjiHit(match, language).id),
  );
}
