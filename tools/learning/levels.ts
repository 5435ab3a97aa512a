import assert from 'node:assert/strict';

import { SECTION_IDS, type SectionId } from '@/services/content/identifiers';
import { levelSchema, type Level } from '@/services/content/schemas';

import type { LessonSource } from './lessons';
import { readSourceTable } from './sourceTable';

/** Number of leading levels in each section that are free. */
const FREE_LEVEL_COUNTS: Record<SectionId, number> = {
  hiragana: 5,
  katakana: 5,
  n5: 6,
  n4: 0,
  n3: 0,
  n2: 0,
  n1: 0,
};

export interface LevelSource {
  id: string;
  section: string;
  /** Absent on N3 to N1 levels, which are shown by number. */
  name?: string;
  itemIds: string[];
}

export function readLevelSources(): LevelSource[] {
  const namedColumns = ['id', 'section', 'name', 'characters'] as const;
  const kanaRows = readSourceTable('levels-kana.tsv', namedColumns);
  const kanjiRows = [
    ...readSourceTable('levels-themed.tsv', namedColumns),
    ...readSourceTable('levels-numbered.tsv', ['id', 'section', 'characters']),
  ];
  return [
    ...kanaRows.map(({ characters, ...row }) => ({ ...row, itemIds: characters.split(' ') })),
    ...kanjiRows.map(({ characters, ...row }) => ({ ...row, itemIds: [...characters] })),
  ];
}

export function buildLevels(sources: LevelSource[], lessons: LessonSource[]): Level[] {
  return SECTION_IDS.flatMap((section) =>
    sources
      .filter((source) => source.section === section)
      .map(({ id, itemIds }, index) =>
        levelSchema.parse({
          id,
          section,
          order: index + 1,
          itemIds,
          lessonIds: lessons.filter((lesson) => lesson.levelId === id).map((lesson) => lesson.id),
          isPro: index >= FREE_LEVEL_COUNTS[section],
        }),
      ),
  );
}

/** Returns the level that teaches `itemId`. Throws unless there is exactly one. */
export function getItemLevel(levels: Level[], itemId: string): Level {
  const [level, ...duplicates] = levels.filter(({ itemIds }) => itemIds.includes(itemId));
  assert(level && duplicates.length === 0, `${itemId} must be in exactly one level`);
  return level;
}
