import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useBillingRequests } from '@/hooks/useBillingRequests';
import type { Billing } from '@/services/purchases/billing';
import { selectEntitlement } from '@/store/entitlement';
import { syncEntitlement } from '@/store/purchases';

import { BillingStatus } from './BillingStatus';

const APPROVAL_POLL_INTERVAL_MS = 3000;

/** Without a price the button still works, since the store's own sheet shows the price. */
function loadPrice(billing: Billing): Promise<string | undefined> {
  return billing.getPrice().catch(() => undefined);
}

export function PurchaseActions({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const price = useAsyncValue(loadPrice, billing);
  const { isPurchasePending } = useAppSelector(selectEntitlement);
  const { isBusy, lastResponse, sendRequest } = useBillingRequests();
  const hasPurchaseFailed = lastResponse?.request === 'buy' && lastResponse.outcome === 'failed';
  const buyLabel = price ? t('paywall.buyFor', { price }) : t('paywall.buy');

  useEffect(() => {
    if (!isPurchasePending) return;
    const interval = setInterval(() => dispatch(syncEntitlement()), APPROVAL_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isPurchasePending, dispatch]);

  return (
    <>
      <BillingStatus response={lastResponse} />
      <Button
        testID="paywall-buy"
        label={hasPurchaseFailed ? t('common.retry') : buyLabel}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={() => sendRequest('buy')}
      />
      <Button
        variant="plain"
        label={t('paywall.restore')}
        disabled={isBusy}
        onPress={() => sendRequest('restore')}
      />
    </>
  );
}
