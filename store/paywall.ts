import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppState } from './types';

export const paywallSlice = createSlice({
  name: 'paywall',
  initialState: {} as { lockedPath?: string },
  reducers: {
    setLockedPath: (_state, { payload }: PayloadAction<string | undefined>) => ({
      lockedPath: payload,
    }),
  },
});

export const { setLockedPath } = paywallSlice.actions;

/** Returns the route that the open Paywall stands in for, if any. */
export function selectLockedPath(state: AppState): string | undefined {
  return state.paywall.lockedPath;
}
