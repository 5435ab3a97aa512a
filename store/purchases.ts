import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Billing, RestoreResult } from '@/services/purchases/billing';

import { grantPro, selectEntitlement, selectHasPro, setPurchasePending } from './entitlement';
import type { AppState, AppThunk } from './types';

/** `ignored`: another request was in flight. `unavailable`: the build has no `Billing`. */
export type BillingOutcome = RestoreResult | 'ignored' | 'unavailable';

export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState: { isRequestInFlight: false },
  reducers: {
    setRequestInFlight: (state, { payload }: PayloadAction<boolean>) => {
      state.isRequestInFlight = payload;
    },
  },
});

const { setRequestInFlight } = purchasesSlice.actions;

export function selectIsBillingBusy(state: AppState): boolean {
  return state.purchases.isRequestInFlight;
}

function applyBillingResult(result: RestoreResult, source: 'purchase' | 'restore'): AppThunk {
  return (dispatch) => {
    if (result === 'success') dispatch(grantPro(source));
    if (result === 'pending') dispatch(setPurchasePending(true));
    if (result === 'notFound') dispatch(setPurchasePending(false));
  };
}

function runBillingRequest(
  source: 'purchase' | 'restore',
  sendRequest: (billing: Billing) => Promise<RestoreResult>,
): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, getState, { billing }) => {
    if (!billing) return 'unavailable';
    if (selectIsBillingBusy(getState())) return 'ignored';
    dispatch(setRequestInFlight(true));
    try {
      const result = await sendRequest(billing);
      dispatch(applyBillingResult(result, source));
      return result;
    } catch {
      return 'failed';
    } finally {
      dispatch(setRequestInFlight(false));
    }
  };
}

export function buyPro(): AppThunk<Promise<BillingOutcome>> {
  return runBillingRequest('purchase', (billing) => billing.buy());
}

export function restorePurchase(): AppThunk<Promise<BillingOutcome>> {
  return runBillingRequest('restore', (billing) => billing.restore());
}

/** Picks up an approved purchase or a family entitlement. Never revokes Pro and never rejects. */
export function syncEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    if (!billing || selectHasPro(getState())) return;

    const checkPendingPurchase = async (): Promise<void> => {
      if (!selectEntitlement(getState()).isPurchasePending) return;
      dispatch(applyBillingResult(await billing.restore(), 'purchase'));
    };
    const checkFamilyEntitlement = async (): Promise<void> => {
      if (await billing.getFamilyEntitlement()) dispatch(grantPro('family'));
    };
    await Promise.allSettled([checkPendingPurchase(), checkFamilyEntitlement()]);
  };
}
