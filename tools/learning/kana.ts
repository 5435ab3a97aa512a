import assert from 'node:assert/strict';

import { toHiragana } from 'wanakana';

import { kanaSchema, type Kana, type Level } from '@/services/content/schemas';

import { getItemLevel } from './levels';
import { readLookAlikes } from './lookAlikes';
import { readSourceTable, type SourceExample } from './sourceTable';

const CHART_COLUMNS = kanaSchema.shape.chartColumn.options;

type ChartCell = Pick<
  Kana,
  'script' | 'char' | 'romaji' | 'soundId' | 'group' | 'chartRow' | 'chartColumn'
>;

/** A cell of the table is `katakana=romaji`, with `=soundId` appended where the two differ. */
function readKatakanaChart(): ChartCell[] {
  return readSourceTable('kana-chart.tsv', ['group', 'row', ...CHART_COLUMNS]).flatMap((row) =>
    CHART_COLUMNS.filter((column) => row[column] !== '').map((column) => {
      const [char, romaji, soundId] = row[column].split('=');
      assert(char && romaji, `Expected katakana=romaji, received "${row[column]}"`);
      return {
        script: 'katakana',
        char,
        romaji,
        soundId: soundId ?? romaji,
        group: kanaSchema.shape.group.parse(row.group),
        chartRow: row.row,
        chartColumn: column,
      };
    }),
  );
}

/** Returns the example word of each kana that has one, keyed by kana id. */
export function readKanaExamples(): Map<string, SourceExample> {
  const rows = readSourceTable('kana-examples.tsv', ['char', 'word', 'romaji', 'meaning']);
  return new Map(
    rows.map(({ char, word, romaji, meaning }) => [char, { word, reading: romaji, meaning }]),
  );
}

/** Returns hiragana, then katakana, each in chart order. */
export function buildKana(levels: Level[], examples: Map<string, SourceExample>): Kana[] {
  const katakanaCells = readKatakanaChart();
  const hiraganaCells = katakanaCells
    .filter((cell) => cell.group !== 'extended')
    .map((cell) => ({ ...cell, script: 'hiragana', char: toHiragana(cell.char) }));
  const cells = [...hiraganaCells, ...katakanaCells];
  const kanaIds = cells.map((cell) => cell.char);
  const lookAlikes = readLookAlikes('look-alikes-kana.tsv', kanaIds);

  return cells.map((cell) => {
    const level = getItemLevel(levels, cell.char);
    const example = examples.get(cell.char);
    return kanaSchema.parse({
      ...cell,
      id: cell.char,
      levelId: level.id,
      isPro: level.isPro,
      lookAlikes: lookAlikes.get(cell.char) ?? [],
      example: example ? { word: example.word, romaji: example.reading } : null,
    });
  });
}
