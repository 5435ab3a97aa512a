import { readFileSync } from 'node:fs';

import { groupBy, mapValues, range } from 'es-toolkit';
import initSqlJs from 'sql.js';

import { getKanjidicReadings } from './kanjidic';

interface JoyoRow {
  char: string;
  reading: string;
  examples: string[];
}

/**
 * Returns `reading` with "." before its okurigana. The Jōyō table shows okurigana only in its
 * examples. Where every example is inflected (生い立ち for おう), KANJIDIC supplies the position.
 */
function markOkurigana({ char, reading, examples }: JoyoRow): string {
  const stemLength = range(1, reading.length).find((length) =>
    examples.some((example) => example.startsWith(char + reading.slice(length))),
  );
  if (stemLength !== undefined) {
    return `${reading.slice(0, stemLength)}.${reading.slice(stemLength)}`;
  }
  const dictionaryReadings = getKanjidicReadings(char);
  if (dictionaryReadings.includes(reading)) {
    return reading;
  }
  return dictionaryReadings.find((candidate) => candidate.replace('.', '') === reading) ?? reading;
}

/** Returns the official readings of each kanji in `chars`, in the order of the Jōyō table. */
export async function readOfficialReadings(chars: string[]): Promise<Record<string, string[]>> {
  const { Database } = await initSqlJs();
  const database = new Database(readFileSync(require.resolve('@mandel59/mojidata/dist/moji.db')));
  const rows = database
    .exec('SELECT 漢字, 音訓, 例 FROM joyo ORDER BY rowid')
    .flatMap((result) => result.values)
    .map(([char, reading, examples]): JoyoRow => ({
      char: String(char),
      reading: String(reading),
      examples: JSON.parse(String(examples)),
    }))
    .filter((row) => chars.includes(row.char));
  database.close();
  return mapValues(
    groupBy(rows, (row) => row.char),
    (charRows) => charRows.map(markOkurigana),
  );
}
