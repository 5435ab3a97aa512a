import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ProgressByLevel } from '@/services/learning/progress';
import { PASSING_SCORE } from '@/services/quiz/scoring';

import { resetProgress } from './reset';
import type { AppState, AppThunk } from './types';

interface QuizResult {
  levelId: string;
  score: number;
  takenAt: string;
}

export const levelProgressSlice = createSlice({
  name: 'levelProgress',
  initialState: {} as ProgressByLevel,
  reducers: {
    addQuizResult: (state, { payload: { levelId, score, takenAt } }: PayloadAction<QuizResult>) => {
      const previous = state[levelId];
      state[levelId] = {
        levelId,
        bestScore: Math.max(score, previous?.bestScore ?? 0),
        completed: score >= PASSING_SCORE || (previous?.completed ?? false),
        updatedAt: takenAt,
      };
    },
  },
  extraReducers: (builder) => builder.addCase(resetProgress, () => ({})),
});

export function selectLevelProgress(state: AppState): ProgressByLevel {
  return state.levelProgress;
}

export function recordQuizScore(levelId: string, score: number): AppThunk {
  return (dispatch, _getState, { getNow }) => {
    const takenAt = getNow().toISOString();
    dispatch(levelProgressSlice.actions.addQuizResult({ levelId, score, takenAt }));
  };
}
