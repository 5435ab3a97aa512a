import type { Language } from '../../localization/languages';
import { foldHangul } from './hangul';
import { applyRules, type ReplacementRule } from './replacementRules';
import { foldRomaji } from './romaji';

/** An interface language, Japanese script, or romanized Japanese. */
export type Notation = Language | 'ja' | 'romaji';

export function isJapaneseNotation(notation: Notation): notation is 'ja' | 'romaji' {
  return notation === 'ja' || notation === 'romaji';
}

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

const HINDI_RULES: readonly ReplacementRule[] = [
  // The nukta is optional: ज़ and ज.
  [/\u093c/g, ''],
  // A chandrabindu or a half nasal consonant may be written as an anusvara: कहाँ, हिन्दी.
  [/\u0901|[ङञणन]\u094d(?=[क-ध])|म\u094d(?=[प-भ])/g, '\u0902'],
];

/** Key sequences that render identically. */
const THAI_RULES: readonly ReplacementRule[] = [
  [/\u0e40\u0e40/g, '\u0e41'],
  [/(\u0e4d\u0e32?)([\u0e48-\u0e4b])/g, '$2$1'],
  [/([\u0e48-\u0e4b])([\u0e31\u0e34-\u0e37])/g, '$2$1'],
];

function separateAsciiWords(text: string): string {
  return text.replace(/[a-z]+|\d+/g, ' $& ');
}

function convertKatakanaToHiragana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, (katakana) =>
    String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );
}

const FOLDS_BY_NOTATION: Partial<Record<Notation, (text: string) => string>> = {
  de: (text) => text.replace(/([aou])e+/g, '$1'),
  hi: (text) => applyRules(text, HINDI_RULES),
  ja: (text) => separateAsciiWords(convertKatakanaToHiragana(text)),
  ko: (text) => separateAsciiWords(foldHangul(text)),
  romaji: foldRomaji,
  th: (text) => separateAsciiWords(applyRules(text, THAI_RULES)),
  'zh-Hans': separateAsciiWords,
  'zh-Hant': separateAsciiWords,
};

/** Applies the rules specific to `notation` to the output of `foldText`. */
export function foldNotation(foldedText: string, notation: Notation): string {
  return FOLDS_BY_NOTATION[notation]?.(foldedText) ?? foldedText;
}
