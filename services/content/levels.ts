import levelData from '@/content/levels.json';

import { createCatalog } from './catalog';
import type { SectionId } from './identifiers';
import { getItem } from './learningItems';
import type { LearningItem, Level } from './schemas';

export const ALL_LEVELS = levelData as readonly Level[];

export const { find: findLevel, get: getLevel } = createCatalog('level', ALL_LEVELS);

export function getSectionLevels(section: SectionId): Level[] {
  return ALL_LEVELS.filter((level) => level.section === section);
}

export function getLevelItems(level: Level): LearningItem[] {
  return level.itemIds.map(getItem);
}

export function getSectionItems(section: SectionId): LearningItem[] {
  return getSectionLevels(section).flatMap(getLevelItems);
}
