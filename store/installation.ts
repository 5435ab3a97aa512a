import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Installation {
  /** Local date of the first launch, as `yyyy-MM-dd`. */
  date?: string;
}

export const installationSlice = createSlice({
  name: 'installation',
  initialState: {} as Installation,
  reducers: {
    recordLaunchDate: (state, { payload }: PayloadAction<string>) => {
      state.date ??= payload;
    },
  },
});

export const { recordLaunchDate } = installationSlice.actions;
