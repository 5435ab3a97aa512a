import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAppSelector } from '@/hooks/useAppStore';
import type { BillingResponse } from '@/hooks/useBillingRequests';
import { selectEntitlement } from '@/store/entitlement';

/** The message for the last billing response, or for a purchase that is still pending. */
export function BillingStatus({ response }: { response?: BillingResponse }): ReactNode {
  const { t } = useTranslation();
  const { isPurchasePending } = useAppSelector(selectEntitlement);

  if (response?.outcome === 'failed') {
    return (
      <StatusMessage
        tone="danger"
        message={t(response.request === 'buy' ? 'paywall.purchaseFailed' : 'paywall.restoreFailed')}
      />
    );
  }
  if (response?.outcome === 'notFound')
    return <StatusMessage tone="accent" message={t('paywall.restoreNotFound')} />;
  if (response?.outcome === 'unavailable')
    return <StatusMessage tone="accent" message={t('paywall.unavailable')} />;
  if (response?.outcome === 'success' && response.request === 'restore')
    return <StatusMessage tone="success" message={t('paywall.restored')} />;
  if (isPurchasePending)
    return (
      <StatusMessage
        tone="warning"
        message={t('paywall.pending')}
        detail={t('paywall.pendingDetail')}
      />
    );
  return null;
}
