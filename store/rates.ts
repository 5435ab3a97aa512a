import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  FALLBACK_RATES,
  fetchValidRates,
  isRateSetStale,
  type Rates,
  type RateSet,
} from '@/services/money/rates';

import type { AppState, AppThunk } from './types';

export interface RatesState {
  cached?: RateSet;
}

export const ratesSlice = createSlice({
  name: 'rates',
  initialState: {} as RatesState,
  reducers: {
    cacheRates: (_state, { payload }: PayloadAction<RateSet>) => ({ cached: payload }),
  },
});

export function selectCachedRates(state: AppState): RateSet | undefined {
  return state.rates.cached;
}

export function selectRates(state: AppState): Rates {
  return selectCachedRates(state)?.rates ?? FALLBACK_RATES;
}

/** Fetches rates when the device is online and the cache is missing or stale. Never rejects. */
export function refreshRates(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { rateSource, isOnline, getNow }) => {
    const cached = selectCachedRates(getState());
    if (!rateSource || (cached && !isRateSetStale(cached, getNow()))) return;
    try {
      if (await isOnline())
        dispatch(ratesSlice.actions.cacheRates(await fetchValidRates(rateSource)));
    } catch {
      // The cache stays, and the converter shows its date in place of an error.
    }
  };
}
