import { chunk } from 'es-toolkit/array';

import { isKanji } from '../content/learningItems';
import { getLevelItems, getSectionLevels } from '../content/levels';
import { KANJI_SECTION_IDS } from '../content/identifiers';
import type { Kanji, Level } from '../content/schemas';

export type KanjiGridRow =
  { type: 'heading'; level: Level } | { type: 'cells'; kanjiList: Kanji[] };

function createCellRows(kanjiList: readonly Kanji[], columnCount: number): KanjiGridRow[] {
  return chunk(kanjiList, columnCount).map((rowKanji) => ({ type: 'cells', kanjiList: rowKanji }));
}

/** Returns every kanji, each level under its own heading. */
export function createLevelRows(columnCount: number): KanjiGridRow[] {
  return KANJI_SECTION_IDS.flatMap(getSectionLevels).flatMap((level): KanjiGridRow[] => [
    { type: 'heading', level },
    ...createCellRows(getLevelItems(level).filter(isKanji), columnCount),
  ]);
}
