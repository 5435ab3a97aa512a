import { foldText, removeSpaces, splitWords } from '../folding/foldText';
import { foldNotation, type Notation } from '../folding/notations';
import { getScriptRules, type ScriptRules } from '../folding/scripts';

/** Text that must match contiguously: one word of a query, or the whole query. */
export interface Term {
  /** The output of `foldText`, with single spaces between words. */
  text: string;
  script: ScriptRules;
  /** The words, as typed, whose accents or Hangul syllable boundaries folding removed. */
  typedSpellings: readonly string[];
}

export interface ParsedQuery {
  wholeTerm: Term;
  wordTerms: readonly Term[];
}

const APOSTROPHES = /['`´‘’ʼ＇]/g;
const LATIN_OR_HANGUL_WORD = /[a-zß-\u024f\u1e00-\u1eff가-힣]+/g;
const ACCENT_OR_HANGUL = /[^a-zß]/;

export function createTerm(text: string, typedSpellings: readonly string[] = []): Term {
  return { text, script: getScriptRules(text), typedSpellings };
}

/** Returns `query` composed, in lower case, at normal width and without apostrophes. */
export function normalizeQuery(query: string): string {
  return query.replace(APOSTROPHES, '').normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Returns undefined when the normalized `query` has only whitespace and punctuation. */
export function parseQuery(query: string): ParsedQuery | undefined {
  const words = splitWords(foldText(query));
  if (words.length === 0) return undefined;

  const typedWords = query.match(LATIN_OR_HANGUL_WORD) ?? [];
  const spellings = typedWords.filter((word) => ACCENT_OR_HANGUL.test(word));
  const spellingsByWord = new Map(spellings.map((spelling) => [foldText(spelling), [spelling]]));
  return {
    wholeTerm: createTerm(words.join(' '), spellings),
    wordTerms: Array.from(new Set(words), (word) => createTerm(word, spellingsByWord.get(word))),
  };
}

/** Returns `foldedText` in the form that `Corpus.text` has for `notation`. */
export function getSearchKey(foldedText: string, notation: Notation): string {
  const key = removeSpaces(foldNotation(foldedText, notation));
  // Joining romaji words can form a new long vowel, which must be folded too.
  return notation === 'romaji' ? foldNotation(key, notation) : key;
}
