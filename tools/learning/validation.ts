/** Checks the source tables against the dictionaries. Each `find…` function returns error messages. */
import { difference, groupBy, isSubset, uniq, words as splitWords } from 'es-toolkit';

import type { Kanji } from '@/services/content/schemas';

import { hasEdictEntry } from './dictionaries/edict';
import { getKanjidicEntry, getKanjidicMeanings, readOldJlptLevels } from './dictionaries/kanjidic';
import type { KanjiSource } from './kanji';
import { readSourceTable, type SourceExample } from './sourceTable';

const KANJI_COUNT = 1097;
/** KANJIDIC lists 14 and 15 for 餅. KanjiVG and the fonts use the Jōyō form, which has 15. */
const JOYO_FORM_STROKE_COUNTS: Record<string, number> = { 餅: 15 };

function getExpectedSection(char: string, oldJlptLevel: number | undefined): Kanji['jlpt'] {
  switch (oldJlptLevel) {
    case 4:
      return 'N5';
    case 3:
      return 'N4';
    case 2: {
      const wallerLevel = getKanjidicEntry(char).jlpt;
      return wallerLevel === undefined || wallerLevel >= 3 ? 'N3' : 'N2';
    }
    default:
      return 'N1';
  }
}

/** N5 to N2 must be complete. N1 is a selection that brings the total to `KANJI_COUNT`. */
export function findSectionErrors(sources: KanjiSource[]): string[] {
  const oldJlptLevels = readOldJlptLevels();
  const sectionsByChar = new Map(sources.map(({ char, jlpt }) => [char, jlpt]));
  const errors: string[] = [];
  for (const char of uniq([...sectionsByChar.keys(), ...oldJlptLevels.keys()])) {
    const expectedSection = getExpectedSection(char, oldJlptLevels.get(char));
    const isUnselected = expectedSection === 'N1' && !sectionsByChar.has(char);
    if (!isUnselected && sectionsByChar.get(char) !== expectedSection) {
      errors.push(`${char} must be in section ${expectedSection}`);
    }
  }
  if (sources.length !== KANJI_COUNT || sectionsByChar.size !== KANJI_COUNT) {
    errors.push(
      `Expected ${KANJI_COUNT} kanji, found ${sectionsByChar.size} in ${sources.length} rows`,
    );
  }
  return errors;
}

export function findUnofficialReadings(sources: KanjiSource[]): string[] {
  return sources.flatMap(({ char, firstReadings, officialReadings }) =>
    officialReadings.length === 0
      ? `${char} is not in the Jōyō table`
      : difference(firstReadings, officialReadings).map(
          (reading) => `${reading} is not an official reading of ${char}`,
        ),
  );
}

export function findStrokeCountErrors(kanji: Kanji[]): string[] {
  return kanji.flatMap(({ char, strokeCount }) => {
    // KANJIDIC lists the accepted count first, then common miscounts.
    const expectedCount = JOYO_FORM_STROKE_COUNTS[char] ?? getKanjidicEntry(char).strokeCounts[0];
    return strokeCount === expectedCount
      ? []
      : `${char} has ${strokeCount} strokes in KanjiVG and ${expectedCount} in KANJIDIC`;
  });
}

/** A meaning is supported when one KANJIDIC meaning contains all of its words. */
function hasSupportedMeaning({ char, meanings }: KanjiSource): boolean {
  return getKanjidicMeanings(char).some((dictionaryMeaning) => {
    const dictionaryWords = splitWords(dictionaryMeaning.toLowerCase());
    return meanings.some((meaning) => isSubset(dictionaryWords, splitWords(meaning.toLowerCase())));
  });
}

/** `meaning-exceptions.tsv` lists kanji whose meaning paraphrases the KANJIDIC meaning beside it. */
export function findUnsupportedMeanings(sources: KanjiSource[]): string[] {
  const exceptions = readSourceTable('meaning-exceptions.tsv', ['char', 'kanjidic_meaning']);
  const exceptionChars = new Set(
    exceptions
      .filter((row) => getKanjidicMeanings(row.char).includes(row.kanjidic_meaning))
      .map((row) => row.char),
  );
  return sources
    .filter((source) => !exceptionChars.has(source.char) && !hasSupportedMeaning(source))
    .map(({ char, meanings }) => `KANJIDIC supports no meaning of ${char}: ${meanings.join('; ')}`);
}

export function findUnknownWords(words: Pick<SourceExample, 'word' | 'reading'>[]): string[] {
  return words
    .filter(({ word, reading }) => !hasEdictEntry(word, reading))
    .map(({ word, reading }) => `${word} with the reading ${reading} is not in EDICT`);
}

/** Reports each word whose occurrences in `examples` differ in `field`. */
export function findWordConflicts(
  examples: SourceExample[],
  field: 'reading' | 'meaning',
): string[] {
  return Object.entries(groupBy(examples, (example) => example.word)).flatMap(
    ([word, occurrences]) => {
      const values = uniq(occurrences.map((occurrence) => occurrence[field]));
      return values.length === 1 ? [] : `${word} has more than one ${field}: ${values.join(' | ')}`;
    },
  );
}
