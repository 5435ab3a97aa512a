import { createSelector } from '@reduxjs/toolkit';

import type { Level } from '@/services/content/schemas';
import {
  findContinueLevel,
  getCurrentSection,
  getLevelStatus,
  type LevelStatus,
} from '@/services/learning/progress';

import { selectHasPro } from './entitlement';
import { selectLevelProgress } from './levelProgress';
import type { AppState } from './types';

export const selectCurrentSection = createSelector(
  selectLevelProgress,
  (state: AppState) => state.examResults,
  (progress, examResults) => getCurrentSection(progress, Object.values(examResults)),
);

export const selectContinueLevel = createSelector(
  selectCurrentSection,
  selectLevelProgress,
  selectHasPro,
  findContinueLevel,
);

export function selectLevelStatus(state: AppState, level: Level): LevelStatus {
  return getLevelStatus(level, selectLevelProgress(state), selectHasPro(state));
}
