import { memoize } from 'es-toolkit';

import englishMeanings from '@/locales/en/kanji.json';
import type { Kanji } from '@/services/content/schemas';

import type { QuestionContext } from '../types';
import { hasSharedComponent } from './components';
import { areSynonyms } from './synonyms';
import type { Answer, AnswerRules } from './types';

type Meanings = QuestionContext['meanings'];

const ENGLISH_MEANINGS: Meanings = englishMeanings;
const PARENTHESIZED_TEXT = /\([^)]*\)/g;
const TERM_SEPARATOR = /[,;/、]/;
const WORD_SEPARATOR = /[\s\-'’.!?¡¿~]+/g;
const HAN_OR_THAI_CHARACTER = /[\u0e00-\u0e7f\u3400-\u9fff]/;

/**
 * Splits `meaning` into normalized terms without qualifiers. Terms in scripts that separate words
 * are padded with spaces, so that a substring comparison matches only whole words.
 */
const getTerms = memoize((meaning: string): string[] =>
  meaning
    .normalize('NFKC')
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(PARENTHESIZED_TEXT, '')
    .split(TERM_SEPARATOR)
    .map((term) => term.replace(WORD_SEPARATOR, ' ').trim())
    .filter((term) => term !== '')
    .map((term) => (HAN_OR_THAI_CHARACTER.test(term) ? term : ` ${term} `)),
);

/** Whether a term of one list equals or contains a term of the other: "hot water" and "water". */
function hasOverlappingTerm(firstMeanings: string[], secondMeanings: string[]): boolean {
  const secondTerms = secondMeanings.flatMap(getTerms);
  return firstMeanings
    .flatMap(getTerms)
    .some((first) =>
      secondTerms.some((second) => first.includes(second) || second.includes(first)),
    );
}

function getEnglishMeanings(kanji: Kanji): string[] {
  return ENGLISH_MEANINGS[kanji.id] ?? [];
}

/** Returns the rules for meaning questions. A kanji absent from `meanings` falls back to English. */
export function createMeaningRules(meanings: Meanings): AnswerRules<Kanji> {
  function getMeanings(kanji: Kanji): string[] {
    return meanings[kanji.id] ?? getEnglishMeanings(kanji);
  }

  function getAnswers(kanji: Kanji): Answer<Kanji>[] {
    // A Chinese meaning can contain the kanji itself, which would reveal the answer.
    const [text] = getMeanings(kanji);
    if (text === undefined || text.includes(kanji.char)) return [];
    return [{ item: kanji, text, format: 'meaning' }];
  }

  function isAmbiguous({ item }: Answer<Kanji>, candidate: Answer<Kanji>): boolean {
    return (
      getMeanings(item).includes(candidate.text) ||
      candidate.text.includes(item.char) ||
      areSynonyms(item.char, candidate.item.char) ||
      hasOverlappingTerm(getMeanings(item), getMeanings(candidate.item)) ||
      hasOverlappingTerm(getEnglishMeanings(item), getEnglishMeanings(candidate.item))
    );
  }

  return { getAnswers, isAmbiguous, areRelated: hasSharedComponent };
}
