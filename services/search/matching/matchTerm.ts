import { removeSpaces } from '../folding/foldText';
import { isJapaneseNotation } from '../folding/notations';
import { type Corpus, type Entry, findOffsets, getEntrySpan } from '../indexing/corpus';
import { getSearchKey, type Term } from '../query/term';
import {
  addMatch,
  BASE_SCORES,
  COVERAGE_BONUS,
  ENTRY_START_BONUS,
  type MatchMap,
  type MatchType,
  mergeMatches,
} from './scores';
import { findTypoEnds, findTypoStarts } from './typos';

/** A range of `Corpus.text` that matches a term. */
interface Span {
  start: number;
  end: number;
  type: MatchType;
}

export interface TermOptions {
  allowsTypo: boolean;
  requiresWholeWord: boolean;
}

const MIN_SUBSTRING_LENGTH = 3;
/** Japanese has few syllables, so three letters occur inside many unrelated words. */
const MIN_ROMAJI_SUBSTRING_LENGTH = 4;
const MIN_TYPO_PREFIX_LENGTH = 6;
const TYPO_WEIGHT = 0.5;

/** Applies when the query has accents that the entry lacks: "mưa" (rain) against "mua" (buy). */
const DIFFERENT_SPELLING_WEIGHT = 0.75;

/** A macron or circumflex is one of several equivalent spellings of a long vowel. */
const ROMAJI_WORD = /^[a-zāīūēōâîûêô]+$/;

const KANA_VOICING_MARKS = /[\u3099\u309a]/g;

/** In a script without spaces a word may start or end at any offset, so spans rank one higher. */
function getMatchType(corpus: Corpus, term: Term, start: number, end: number): MatchType {
  const isWordStart = corpus.wordBoundaries[start] === 1;
  if (!term.script.hasWordSpaces) return isWordStart ? 'word' : 'prefix';
  if (!isWordStart) return 'substring';
  return corpus.wordBoundaries[end] === 1 ? 'word' : 'prefix';
}

function findLiteralSpans(corpus: Corpus, term: Term, key: string): Span[] {
  const minSubstringLength = isJapaneseNotation(corpus.notation)
    ? MIN_ROMAJI_SUBSTRING_LENGTH
    : MIN_SUBSTRING_LENGTH;
  const allowsSubstring = !term.script.hasWordSpaces || key.length >= minSubstringLength;
  return findOffsets(corpus.text, key)
    .filter((start) => allowsSubstring || corpus.wordBoundaries[start] === 1)
    .map((start) => {
      const end = start + key.length;
      return { start, end, type: getMatchType(corpus, term, start, end) };
    });
}

function findTypoSpans(corpus: Corpus, term: Term, key: string): Span[] {
  const { hasWordSpaces, minTypoLength } = term.script;
  if (key.replace(KANA_VOICING_MARKS, '').length < minTypoLength) return [];

  const allowsPrefix = !hasWordSpaces || key.length >= MIN_TYPO_PREFIX_LENGTH;
  const isValidStart = (start: number): boolean =>
    !hasWordSpaces || corpus.wordBoundaries[start] === 1;
  return findTypoStarts(corpus.text, key, isValidStart)
    .flatMap((start) =>
      findTypoEnds(corpus.text, key, start).map((end): Span => ({
        start,
        end,
        type: getMatchType(corpus, term, start, end),
      })),
    )
    .filter((span) => allowsPrefix || span.type === 'word');
}

function getSpellingWeight({ notation }: Corpus, term: Term, entry: Entry): number {
  if (term.typedSpellings.length === 0) return 1;
  const text = removeSpaces(entry.text.toLowerCase());
  const hasSameSpelling = term.typedSpellings.every((spelling) =>
    isJapaneseNotation(notation) ? ROMAJI_WORD.test(spelling) : text.includes(spelling),
  );
  return hasSameSpelling ? 1 : DIFFERENT_SPELLING_WEIGHT;
}

function scoreSpans(corpus: Corpus, term: Term, spans: readonly Span[]): MatchMap {
  const matches: MatchMap = new Map();
  spans.forEach(({ start, end, type }) => {
    const { entry, start: entryStart, end: entryEnd } = getEntrySpan(corpus, start);
    // The edit of a typo span can fall on the separator between two entries.
    if (end > entryEnd) return;
    const coverage = (end - start) / (entryEnd - entryStart);
    const bonus = coverage * COVERAGE_BONUS + (start === entryStart ? ENTRY_START_BONUS : 0);
    const baseScores = BASE_SCORES[entry.field];
    const spanScore = coverage === 1 ? baseScores.exact : baseScores[type] + bonus;
    const score = spanScore * getSpellingWeight(corpus, term, entry);
    addMatch(matches, { entry, notation: corpus.notation, score });
  });
  return matches;
}

/** A typo is assumed only when no word of `corpus` starts with `term`. */
export function matchTerm(corpus: Corpus, term: Term, options: TermOptions): MatchMap {
  const key = getSearchKey(term.text, corpus.notation);
  if (key === '') return new Map();

  const spans = findLiteralSpans(corpus, term, key).filter(
    (span) => !options.requiresWholeWord || span.type === 'word',
  );
  const matches = scoreSpans(corpus, term, spans);
  if (options.allowsTypo && spans.every((span) => span.type === 'substring')) {
    const misspelledTerm = { ...term, typedSpellings: [] };
    const typoMatches = scoreSpans(corpus, misspelledTerm, findTypoSpans(corpus, term, key));
    mergeMatches(matches, typoMatches, TYPO_WEIGHT);
  }
  return matches;
}
