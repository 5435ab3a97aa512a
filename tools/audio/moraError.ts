import { distance } from 'fastest-levenshtein';

import { getPhonemes, PHONEMES_BY_MORA, splitMorae } from './morae';

const MORAE = [...PHONEMES_BY_MORA.keys()];

function mergeLongVowels(morae: string[]): string[] {
  return morae.filter((mora, index) => {
    const previous = morae[index - 1];
    if (!previous) return true;
    const nucleus = getPhonemes(previous).at(-1);
    return getPhonemes(mora).join('') !== nucleus && !(nucleus === 'e' && mora === 'い');
  });
}

/** Encodes each mora as one character, so that string distance counts morae. */
function encodeMorae(kana: string): string {
  return String.fromCharCode(
    ...mergeLongVowels(splitMorae(kana)).map((mora) => MORAE.indexOf(mora)),
  );
}

/** Returns the edit distance in morae divided by the expected mora count. */
export function computeMoraErrorRate(expected: string, transcript: string): number {
  const expectedMorae = encodeMorae(expected);
  return distance(expectedMorae, encodeMorae(transcript)) / expectedMorae.length;
}
