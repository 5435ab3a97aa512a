import { ALL_KANA } from '../../content/learningItems';
import { applyRules, type ReplacementRule } from './replacementRules';

const ROMAJI_RULES: readonly ReplacementRule[] = [
  // Hepburn consonants become Kunrei, so an unfinished "sh" or "ts" is still a prefix.
  [/cch/g, 'tch'],
  [/sh(?=[aueo])/g, 'sy'],
  [/ch(?=[aueo])|cy/g, 'ty'],
  [/j(?=[aueo])|dy/g, 'zy'],
  [/sh/g, 's'],
  [/ch|ts/g, 't'],
  [/j|dz|d(?=[iu])/g, 'z'],
  [/fu/g, 'hu'],
  // The particle を.
  [/wo/g, 'o'],
  // Syllabic n.
  [/m(?=[bmp])/g, 'n'],
  [/nn+/g, 'n'],
  // Long vowels.
  [/oh(?![aiueoy])/g, 'o'],
  [/o[ou]+/g, 'o'],
  [/e[ei]+/g, 'e'],
  [/([aiu])\1+/g, '$1'],
];

const ROMAJI_BY_KANA = new Map(ALL_KANA.map((kana) => [kana.char, kana.romaji]));

const KANA_SYLLABLE = /[ぁ-ゖァ-ヺ][ゃゅょぁぃぅぇぉャュョァィゥェォ]?/g;

/** Maps the Hepburn, Kunrei and keyboard spellings of lower-case `text` to one spelling. */
export function foldRomaji(text: string): string {
  return applyRules(text, ROMAJI_RULES);
}

/**
 * Converts the composed kana in `text` to Hepburn and drops ー. A table lookup is used because
 * wanakana's `toRomaji` is too slow for the thousands of readings in the index.
 */
export function convertKanaToRomaji(text: string): string {
  return text
    .replace(KANA_SYLLABLE, (syllable) => ROMAJI_BY_KANA.get(syllable) ?? syllable)
    .replace(/[っッ]([a-z]?)|ー/g, '$1$1');
}
