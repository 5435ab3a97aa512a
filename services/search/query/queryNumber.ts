import { maxBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import { parseFurigana } from '../../content/furigana';
import type { NumberSlot } from '../../content/schemas';
import type { Language } from '../../localization/languages';
import { foldText } from '../folding/foldText';
import { convertKanaToRomaji, foldRomaji } from '../folding/romaji';
import { NUMBER_PLACEHOLDER } from '../indexing/corpus';
import { getSlotSegments } from '../indexing/numberSegments';
import { FIRST_NUMBER_WORD_VALUE, NUMBER_WORDS } from './numberWords';
import { getSearchKey } from './term';

export interface QueryNumber {
  value: number;
  /** The query with `NUMBER_PLACEHOLDER` instead of the number. */
  template: string;
}

/** Digits with optional grouping separators: 1500, 1,500, 1.500 or 1 500. */
const DIGITS = /\d+(?:[,. ]\d{3})*/;
const HAN_NUMERAL = /[一二两兩三四五六七八九十百千万萬]+/;
const HAN_DIGITS = '〇一二三四五六七八九';
const HAN_MULTIPLIERS: Record<string, number> = { 十: 10, 百: 100, 千: 1000, 万: 10000, 萬: 10000 };

function parseHanNumeral(numeral: string): number {
  let total = 0;
  let digit = 0;
  for (const character of numeral.replace(/[两兩]/g, '二')) {
    const multiplier = HAN_MULTIPLIERS[character];
    if (multiplier) total += (digit || 1) * multiplier;
    digit = multiplier ? 0 : HAN_DIGITS.indexOf(character);
  }
  return total + digit;
}

const getNumberWordPatterns = memoize((language: Language): RegExp[] => {
  const words = NUMBER_WORDS[language]?.split(' ') ?? [];
  return words.map((word) => new RegExp(language === 'th' ? word : `(?:^| )(?:${word})(?: |$)`));
});

function createTemplate(query: string, numberPattern: RegExp): string {
  return query.replace(numberPattern, ` ${NUMBER_PLACEHOLDER} `).trim();
}

/** Finds digits, a Han numeral or a number word of `language` in the normalized `query`. */
export function findQueryNumber(query: string, language: Language): QueryNumber | undefined {
  const digits = DIGITS.exec(query)?.[0];
  if (digits) {
    return { value: Number(digits.replace(/\D/g, '')), template: createTemplate(query, DIGITS) };
  }

  const numeral = HAN_NUMERAL.exec(query)?.[0];
  if (numeral) {
    return { value: parseHanNumeral(numeral), template: createTemplate(query, HAN_NUMERAL) };
  }

  const patterns = getNumberWordPatterns(language);
  const pattern = patterns.find((candidate) => candidate.test(query));
  if (!pattern) return undefined;
  const value = FIRST_NUMBER_WORD_VALUE + patterns.indexOf(pattern);
  return { value, template: createTemplate(query, pattern) };
}

/** Returns each value of `slot` with the folded romaji of its number and counter. */
const getSlotReadings = memoize(
  (slot: NumberSlot): { value: number; romaji: string }[] =>
    getSlotSegments(slot).map(({ value, furigana }) => {
      const reading = parseFurigana(furigana)[0]?.reading ?? furigana;
      // Folding drops an initial "i" after a word that ends in "e": "zenbu de ichiman en".
      return { value, romaji: foldRomaji(convertKanaToRomaji(reading)).replace(/^i/, '') };
    }),
  { getCacheKey: (slot) => JSON.stringify(slot) },
);

/** Returns the value of `slot` that the normalized `query` names, as a number or a reading. */
export function findSlotValue(
  slot: NumberSlot,
  query: string,
  language: Language,
): number | undefined {
  const readings = getSlotReadings(slot);
  const queryNumber = findQueryNumber(query, language);
  if (queryNumber) return readings.find(({ value }) => value === queryNumber.value)?.value;

  const queryRomaji = getSearchKey(foldText(convertKanaToRomaji(query)), 'romaji');
  const namedReadings = readings.filter(({ romaji }) => queryRomaji.includes(romaji));
  // "sen gohyaku en" (1,500) also contains "gohyaku en" (500) and "hyaku en" (100).
  return maxBy(namedReadings, ({ romaji }) => romaji.length)?.value;
}
