import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LearningItem } from '@/services/content/schemas';
import { getMastery, type ItemStat, type Mastery } from '@/services/learning/mastery';

import { resetProgress } from './reset';
import type { AppState, AppThunk } from './types';

export const itemStatsSlice = createSlice({
  name: 'itemStats',
  initialState: {} as Record<string, ItemStat>,
  reducers: {
    setItemStat: (state, { payload }: PayloadAction<ItemStat>) => {
      state[payload.itemId] = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(resetProgress, () => ({})),
});

export function selectItemStats(state: AppState): Record<string, ItemStat> {
  return state.itemStats;
}

export function selectMastery(state: AppState, item: LearningItem): Mastery {
  return getMastery(
    state.itemStats[item.id],
    state.levelProgress[item.levelId]?.completed ?? false,
  );
}

export function recordAnswer(itemId: string, isCorrect: boolean): AppThunk {
  return (dispatch, getState, { getNow }) => {
    const { correct, wrong } = getState().itemStats[itemId] ?? { correct: 0, wrong: 0 };
    dispatch(
      itemStatsSlice.actions.setItemStat({
        itemId,
        correct: isCorrect ? correct + 1 : correct,
        wrong: isCorrect ? wrong : wrong + 1,
        lastSeen: getNow().toISOString(),
      }),
    );
  };
}
