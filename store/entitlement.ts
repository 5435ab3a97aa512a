import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppState, AppThunk } from './types';

type EntitlementSource = 'purchase' | 'family' | 'restore';

export interface Entitlement {
  pro?: boolean;
  source?: EntitlementSource;
  verifiedAt?: string;
  /** True while the store awaits approval of a purchase. */
  isPurchasePending?: boolean;
}

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {} as Entitlement,
  reducers: {
    setEntitlement: (_state, { payload }: PayloadAction<Entitlement>) => payload,
    setPurchasePending: (state, { payload }: PayloadAction<boolean>) => {
      state.isPurchasePending = payload;
    },
  },
});

export const { setPurchasePending } = entitlementSlice.actions;

export function selectEntitlement(state: AppState): Entitlement {
  return state.entitlement;
}

export function selectHasPro(state: AppState): boolean {
  return state.entitlement.pro === true;
}

export function grantPro(source: EntitlementSource): AppThunk {
  return (dispatch, _getState, { getNow }) => {
    const verifiedAt = getNow().toISOString();
    dispatch(entitlementSlice.actions.setEntitlement({ pro: true, source, verifiedAt }));
  };
}
