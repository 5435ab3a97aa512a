import type { Language } from '../../localization/languages';
import type { Notation } from '../folding/notations';
import { applyRules, type ReplacementRule } from '../folding/replacementRules';
import { convertKanaToRomaji } from '../folding/romaji';
import { NUMBER_PLACEHOLDER } from '../indexing/corpus';
import { getJapaneseCompletions, removePendingInput } from './composition';
import { findQueryNumber } from './queryNumber';
import { type ParsedQuery, parseQuery } from './term';

/** One interpretation of a query. */
export interface QueryVariant extends ParsedQuery {
  /** Multiplies the scores of the variant's matches. */
  weight: number;
  /** When set, the variant applies only to corpora of this notation. */
  notation?: Notation;
}

export interface QueryVariants {
  /** The query as typed, with a placeholder for its number, and without Korean particles. */
  literal: readonly QueryVariant[];
  /** The query with its half-composed last character completed or removed. */
  completed: readonly QueryVariant[];
  /** Kana as romaji, and Vietnamese without its Telex keys. These lose distinctions. */
  transliterated: readonly QueryVariant[];
}

const COMPLETION_WEIGHT = 0.95;
const STEM_WEIGHT = 0.8;
const TRUNCATION_WEIGHT = 0.8;
const TRANSLITERATION_WEIGHT = 0.9;

/** A subject, topic or object particle at the end of a Korean word. */
const KOREAN_PARTICLE = /([가-힣])[이가은는을를](?= |$)/g;

/** Removes the keys that type Vietnamese accents in Telex: "nhaf veej sinh". */
const TELEX_RULES: readonly ReplacementRule[] = [
  [/([aeiouyw](?:ch|ng|nh|[cmnpt])?)[sfrxj]/g, '$1'],
  [/([aeod])\1/g, '$1'],
  [/([aou])w/g, '$1'],
];

/** `query` is the output of `normalizeQuery`. */
export function createQueryVariants(query: string, language: Language): QueryVariants {
  function createVariant(
    text: string | undefined,
    weight: number,
    notation?: Notation,
  ): QueryVariant[] {
    const parsedQuery = text === undefined || text === query ? undefined : parseQuery(text);
    return parsedQuery ? [{ ...parsedQuery, weight, notation }] : [];
  }

  const typedQuery = parseQuery(query);
  if (!typedQuery) return { literal: [], completed: [], transliterated: [] };

  const template = findQueryNumber(query, language)?.template;
  return {
    literal: [
      { ...typedQuery, weight: 1 },
      // A placeholder alone would match every number phrase, whatever its range.
      ...(template === NUMBER_PLACEHOLDER ? [] : createVariant(template, 1)),
      ...createVariant(query.replace(KOREAN_PARTICLE, '$1'), STEM_WEIGHT, 'ko'),
    ],
    completed: [
      ...getJapaneseCompletions(query).flatMap((text) =>
        createVariant(text, COMPLETION_WEIGHT, 'ja'),
      ),
      ...createVariant(removePendingInput(query), TRUNCATION_WEIGHT),
    ],
    transliterated: [
      ...createVariant(convertKanaToRomaji(query), TRANSLITERATION_WEIGHT, 'romaji'),
      ...(language === 'vi'
        ? createVariant(applyRules(query, TELEX_RULES), TRANSLITERATION_WEIGHT, 'vi')
        : []),
    ],
  };
}
