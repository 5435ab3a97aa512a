import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Speed, Voice } from '@/services/content/identifiers';
import type { Language } from '@/services/localization/languages';
import type { Currency } from '@/services/money/rates';

import type { AppState } from './types';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

export interface Settings {
  /** Null follows the device's languages. */
  uiLang: Language | null;
  voice: Voice;
  speed: Speed;
  theme: ThemeSetting;
  showFurigana: boolean;
  lastConverterCurrency: Currency;
}

const DEFAULT_SETTINGS: Settings = {
  uiLang: null,
  voice: 'female',
  speed: 'normal',
  theme: 'system',
  showFurigana: true,
  lastConverterCurrency: 'USD',
};

/** Holds only the settings that the user has changed. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {} as Partial<Settings>,
  reducers: {
    changeSettings: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { changeSettings } = settingsSlice.actions;

export const selectSettings = createSelector(
  (state: AppState) => state.settings,
  (changedSettings): Settings => ({ ...DEFAULT_SETTINGS, ...changedSettings }),
);
