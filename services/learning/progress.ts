import { maxBy } from 'es-toolkit/array';

import { SECTION_IDS, type SectionId } from '../content/identifiers';
import { findLevel, getLevelItems, getSectionLevels } from '../content/levels';
import type { LearningItem, Level } from '../content/schemas';
import { isLocked } from '../purchases/access';

export interface LevelProgress {
  levelId: string;
  bestScore: number;
  completed: boolean;
  updatedAt: string;
}

export type ProgressByLevel = Record<string, LevelProgress>;

export type LevelStatus = 'completed' | 'open' | 'unreached' | 'locked';

export function findNextLevel(level: Level): Level | undefined {
  return getSectionLevels(level.section).find((candidate) => candidate.order === level.order + 1);
}

export function findFirstIncompleteLevel(
  section: SectionId,
  progress: ProgressByLevel,
): Level | undefined {
  return getSectionLevels(section).find((level) => !progress[level.id]?.completed);
}

export function getLevelStatus(
  level: Level,
  progress: ProgressByLevel,
  hasPro: boolean,
): LevelStatus {
  if (isLocked(level, hasPro)) return 'locked';
  if (progress[level.id]?.completed) return 'completed';
  const previousLevel = getSectionLevels(level.section).find(
    (candidate) => candidate.order === level.order - 1,
  );
  return !previousLevel || progress[previousLevel.id]?.completed ? 'open' : 'unreached';
}

export function getCompletedLevels(section: SectionId, progress: ProgressByLevel): Level[] {
  return getSectionLevels(section).filter((level) => progress[level.id]?.completed);
}

export function getPracticeItems(section: SectionId, progress: ProgressByLevel): LearningItem[] {
  return getCompletedLevels(section, progress).flatMap(getLevelItems);
}

/** Returns the section of the most recent quiz or exam, or the first section before any. */
export function getCurrentSection(
  progress: ProgressByLevel,
  exams: readonly { sectionId: SectionId; takenAt: string }[],
): SectionId {
  const quizzes = Object.values(progress).flatMap(({ levelId, updatedAt }) => {
    const level = findLevel(levelId);
    return level ? [{ sectionId: level.section, takenAt: updatedAt }] : [];
  });
  const latest = maxBy([...quizzes, ...exams], ({ takenAt }) => Date.parse(takenAt));
  return latest?.sectionId ?? SECTION_IDS[0];
}

/** Returns the first open level, searching from `currentSection` and wrapping around. */
export function findContinueLevel(
  currentSection: SectionId,
  progress: ProgressByLevel,
  hasPro: boolean,
): Level | undefined {
  const startIndex = SECTION_IDS.indexOf(currentSection);
  return [...SECTION_IDS.slice(startIndex), ...SECTION_IDS.slice(0, startIndex)]
    .flatMap(getSectionLevels)
    .find((level) => getLevelStatus(level, progress, hasPro) === 'open');
}
