import { toRomaji } from 'wanakana';

import type { Kanji } from './schemas';

/** Splits a reading such as `た.べる` into the part that the kanji covers and its okurigana. */
export function splitReading(reading: string): { stem: string; okurigana: string } {
  const [stem = '', okurigana = ''] = reading.split('.');
  return { stem, okurigana };
}

/** Vowels do not merge across the okurigana boundary: おも.う is "omou", but コウ is "kō". */
export function romanizeReading(reading: string): string {
  // A stem-final っ doubles the first consonant of the okurigana, as in みっ.つ.
  const { stem, okurigana } = splitReading(reading.replace('っ.', '.っ'));
  return toRomaji(stem).replace(/o[ou]/g, 'ō').replace(/uu/g, 'ū') + toRomaji(okurigana);
}

/** Returns the most useful on reading and kun reading, whichever exist. */
export function getMainReadings(kanji: Kanji): string[] {
  return [...kanji.onyomi.slice(0, 1), ...kanji.kunyomi.slice(0, 1)];
}

/** Writes okurigana in parentheses, as dictionaries do: `た.べる` becomes `た(べる)`. */
export function formatReading(reading: string): string {
  const { stem, okurigana } = splitReading(reading);
  return okurigana ? `${stem}(${okurigana})` : stem;
}
