import { difference, partition, sortBy, union, uniq } from 'es-toolkit';
import { isKatakana } from 'wanakana';

import { kanjiSchema, type Kanji, type Level } from '@/services/content/schemas';

import { listFamiliarComponents, type Component } from './components';
import { readOfficialReadings } from './dictionaries/joyo';
import { getKanjidicReadings } from './dictionaries/kanjidic';
import { readKanjivgStrokes } from './dictionaries/kanjivg';
import { getItemLevel } from './levels';
import { readLookAlikes } from './lookAlikes';
import { parseExamples, readSourceTable, type SourceExample } from './sourceTable';

const SOURCE_COLUMNS = ['char', 'meanings', 'first_readings', 'examples'] as const;

export interface KanjiSource {
  char: string;
  jlpt: Kanji['jlpt'];
  meanings: string[];
  /** Readings to list ahead of the other official readings. */
  firstReadings: string[];
  officialReadings: string[];
  examples: SourceExample[];
}

export async function readKanjiSources(): Promise<KanjiSource[]> {
  const rows = kanjiSchema.shape.jlpt.options.flatMap((jlpt) => {
    const sectionRows = readSourceTable(`kanji-${jlpt.toLowerCase()}.tsv`, SOURCE_COLUMNS);
    return sectionRows.map((row) => ({ ...row, jlpt }));
  });
  const officialReadings = await readOfficialReadings(rows.map((row) => row.char));
  return rows.map((row) => ({
    char: row.char,
    jlpt: row.jlpt,
    meanings: row.meanings.split('; '),
    firstReadings: row.first_readings.split(' ').filter((reading) => reading !== ''),
    officialReadings: officialReadings[row.char] ?? [],
    examples: parseExamples(row.examples),
  }));
}

/** Returns the kanji in teaching order. */
export function buildKanji(
  levels: Level[],
  sources: KanjiSource[],
  pickerComponents: Component[],
): Kanji[] {
  const kanjiIds = sources.map((source) => source.char);
  const lookAlikes = readLookAlikes('look-alikes-kanji.tsv', kanjiIds);
  const familiarChars = new Set([...kanjiIds, ...pickerComponents.map(({ char }) => char)]);

  const kanji = sources.map(({ char, jlpt, firstReadings, officialReadings, examples }) => {
    const level = getItemLevel(levels, char);
    const taughtReadings = union(firstReadings, officialReadings);
    const [onyomi, kunyomi] = partition(taughtReadings, (reading) => isKatakana(reading));
    return kanjiSchema.parse({
      id: char,
      char,
      jlpt,
      levelId: level.id,
      onyomi,
      kunyomi,
      otherReadings: difference(uniq(getKanjidicReadings(char)), taughtReadings),
      strokeCount: readKanjivgStrokes(char).length,
      components: listFamiliarComponents(char, familiarChars),
      lookAlikes: lookAlikes.get(char) ?? [],
      examples: examples.map((example) => example.word),
      isPro: level.isPro,
    });
  });

  const teachingOrder = levels.flatMap((level) => level.itemIds);
  return sortBy(kanji, [(item) => teachingOrder.indexOf(item.id)]);
}
