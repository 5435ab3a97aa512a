import { createSelector, createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import { SECTION_IDS, type SectionId } from '@/services/content/identifiers';
import { PERFECT_SCORE } from '@/services/quiz/scoring';

import { resetProgress } from './reset';
import type { AppState, AppThunk } from './types';

export interface ExamResult {
  sectionId: SectionId;
  score: number;
  perfect: boolean;
  takenAt: string;
}

export const examResultsSlice = createSlice({
  name: 'examResults',
  initialState: {} as Record<string, ExamResult>,
  reducers: {
    addExamResult: (
      state,
      { payload }: PayloadAction<{ resultId: string; result: ExamResult }>,
    ) => {
      state[payload.resultId] = payload.result;
    },
  },
  extraReducers: (builder) => builder.addCase(resetProgress, () => ({})),
});

export const selectBestExamScores = createSelector(
  (state: AppState) => state.examResults,
  (results) => {
    const bestScores: Partial<Record<SectionId, number>> = {};
    for (const { sectionId, score } of Object.values(results)) {
      bestScores[sectionId] = Math.max(score, bestScores[sectionId] ?? 0);
    }
    return bestScores;
  },
);

export const selectSealedSections = createSelector(selectBestExamScores, (bestScores) =>
  SECTION_IDS.filter((section) => bestScores[section] === PERFECT_SCORE),
);

export function recordExamScore(sectionId: SectionId, score: number): AppThunk {
  return (dispatch, _getState, { getNow }) => {
    const takenAt = getNow().toISOString();
    // The timestamp prefix selects the storage shard. The suffix keeps ids unique if the clock repeats.
    const resultId = `${takenAt}-${nanoid(8)}`;
    const result = { sectionId, score, perfect: score === PERFECT_SCORE, takenAt };
    dispatch(examResultsSlice.actions.addExamResult({ resultId, result }));
  };
}
