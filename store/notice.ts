import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppState } from './types';

export type NoticeKind =
  'audioUnavailable' | 'saveFailed' | 'shareFailed' | 'callFailed' | 'copied';

interface NoticeState {
  kind?: NoticeKind;
}

/** The transient message shown above every screen. */
export const noticeSlice = createSlice({
  name: 'notice',
  initialState: {} as NoticeState,
  reducers: {
    showNotice: (_state, { payload }: PayloadAction<NoticeKind>) => ({ kind: payload }),
    dismissNotice: () => ({}),
  },
});

export const { showNotice, dismissNotice } = noticeSlice.actions;

export function selectNotice(state: AppState): NoticeState {
  return state.notice;
}
