import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Tip } from '@/services/content/schemas';
import { formatLocalDate, getDailyTip } from '@/services/tips/dailyTip';

import { resetProgress } from './reset';
import type { AppState, AppThunk } from './types';

export interface CollectedStamp {
  stampId: string;
  tipId: string;
  /** Local date as `yyyy-MM-dd`. */
  collectedAt: string;
}

export const stampsSlice = createSlice({
  name: 'stamps',
  initialState: {} as Record<string, CollectedStamp>,
  reducers: {
    addStamp: (state, { payload }: PayloadAction<CollectedStamp>) => {
      state[payload.stampId] ??= payload;
    },
  },
  extraReducers: (builder) => builder.addCase(resetProgress, () => ({})),
});

export function selectStamps(state: AppState): Record<string, CollectedStamp> {
  return state.stamps;
}

/** Collects the stamp of today's tip, unless it is already collected, and returns the tip. */
export function collectDailyStamp(): AppThunk<Tip> {
  return (dispatch, getState, { getNow }) => {
    const now = getNow();
    const today = formatLocalDate(now);
    const tip = getDailyTip(getState().installation.date ?? today, now);
    dispatch(
      stampsSlice.actions.addStamp({ stampId: tip.stampId, tipId: tip.id, collectedAt: today }),
    );
    return tip;
  };
}
