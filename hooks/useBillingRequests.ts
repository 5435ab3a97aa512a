import { useState } from 'react';

import {
  type BillingOutcome,
  buyPro,
  restorePurchase,
  selectIsBillingBusy,
} from '@/store/purchases';

import { useAppDispatch, useAppSelector } from './useAppStore';

export type BillingRequest = 'buy' | 'restore';

export interface BillingResponse {
  request: BillingRequest;
  outcome: BillingOutcome;
}

interface BillingRequests {
  isBusy: boolean;
  lastResponse?: BillingResponse;
  sendRequest: (request: BillingRequest) => Promise<void>;
}

export function useBillingRequests(): BillingRequests {
  const dispatch = useAppDispatch();
  const isBusy = useAppSelector(selectIsBillingBusy);
  const [lastResponse, setLastResponse] = useState<BillingResponse>();

  async function sendRequest(request: BillingRequest): Promise<void> {
    setLastResponse(undefined);
    const outcome = await dispatch(request === 'buy' ? buyPro() : restorePurchase());
    setLastResponse({ request, outcome });
  }

  return { isBusy, lastResponse, sendRequest };
}
