/** Latin and Cyrillic accents, soft hyphens, zero-width characters and variation selectors. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\ufe00-\ufe0f\u00ad\u200b-\u200f\u2060\ufeff]/g;

/**
 * Controls, punctuation, symbols and emoji, including the Devanagari danda and the katakana middle
 * dot. Excludes the line feed, which separates the entries of a corpus, and 々.
 */
const SEPARATORS =
  /[\0-\t\v-\x1f!-/:-@[-`{-\u00bf\u0964\u0965\u2010-\u2bff\u3001-\u3004\u3008-\u3020\u30fb\ud800-\udfff]/g;

/** Joins "don't" into one word. An elision such as "l'eau" precedes a vowel and stays two words. */
const CONTRACTION_APOSTROPHES = /['’](?=[dlmrstv])/g;

/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS = Object.entries({ ß: 'ss', æ: 'ae', œ: 'oe', đ: 'd', ð: 'd', ı: 'i' });

/**
 * Applies the folding that all languages share: compatibility decomposition, lower case, no
 * accents, and a space for each punctuation mark. Kana voicing marks, Thai and Devanagari vowel
 * signs and the breve of й are kept.
 */
export function foldText(text: string): string {
  const unaccentedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('и\u0306', 'й')
    .replace(IGNORED_CHARACTERS, '')
    .replace(CONTRACTION_APOSTROPHES, '')
    .replace(SEPARATORS, ' ');
  return LETTER_REPLACEMENTS.reduce(
    (result, [letter, replacement]) => result.replaceAll(letter, replacement),
    unaccentedText,
  );
}

export function splitWords(foldedText: string): string[] {
  return foldedText.split(/\s+/).filter(Boolean);
}

export function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}
