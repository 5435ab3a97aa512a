import { uniq } from 'es-toolkit/array';

import { ALL_KANA } from '../content/learningItems';
import type { Kana } from '../content/schemas';

const VOWELS = ['a', 'i', 'u', 'e', 'o'] as const;

export interface KanaChart {
  group: Kana['group'];
  columns: string[];
  /** `cells` has one entry per column, undefined where the syllabary has a gap. */
  rows: { consonant: string; cells: (Kana | undefined)[] }[];
}

function createChart(group: Kana['group'], members: readonly Kana[]): KanaChart {
  const columns = VOWELS.filter((vowel) => members.some((kana) => kana.chartColumn === vowel));
  const rows = uniq(members.map((kana) => kana.chartRow)).map((consonant) => ({
    consonant,
    cells: columns.map((vowel) =>
      members.find((kana) => kana.chartRow === consonant && kana.chartColumn === vowel),
    ),
  }));
  return { group, columns, rows };
}

export function getKanaCharts(script: Kana['script']): KanaChart[] {
  const scriptKana = ALL_KANA.filter((kana) => kana.script === script);
  return uniq(scriptKana.map((kana) => kana.group)).map((group) =>
    createChart(
      group,
      scriptKana.filter((kana) => kana.group === group),
    ),
  );
}
