/**
 * Accent notation is hiragana with these marks:
 *   '      follows the accent nucleus, the last mora before the pitch falls
 *   _      precedes a mora whose vowel is devoiced
 *   /      separates accent phrases
 *   、 。  pause
 *   ？     pause, with a rise on the preceding mora
 * Example: と'いれわ/ど'こで_すか？
 */
import { MORA_PATTERN, splitMorae } from './morae';

export interface Mora {
  kana: string;
  isDevoiced: boolean;
}

export interface AccentPhrase {
  morae: Mora[];
  /** One-based position of the accent nucleus, or 0 when unaccented. */
  accent: number;
}

/** The accent phrases between two pauses. */
export interface BreathGroup {
  phrases: AccentPhrase[];
  punctuation: string;
}

function parseAccentPhrase(text: string): AccentPhrase {
  const matches = [...text.matchAll(MORA_PATTERN)];
  const [beforeAccent = '', ...afterAccent] = text.split("'");
  if (matches.length === 0 || afterAccent.length > 1) {
    throw new SyntaxError(`accent phrase "${text}" must have a mora and at most one accent mark`);
  }
  const devoicedFlags = matches.map(({ index }) => text[index - 1] === '_');
  return {
    morae: splitMorae(text).map((kana, index) => ({
      kana,
      isDevoiced: devoicedFlags[index] === true,
    })),
    accent: afterAccent.length === 0 ? 0 : splitMorae(beforeAccent).length,
  };
}

export function parseAccentNotation(notation: string): BreathGroup[] {
  return [...notation.matchAll(/([^、。？]+)([、。？]?)/g)].map(
    ([, text = '', punctuation = '']) => ({
      phrases: text.split('/').map(parseAccentPhrase),
      punctuation,
    }),
  );
}
