import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { closeScreen } from '@/components/navigation/routes';
import { ProBenefits } from '@/components/purchases/ProBenefits';
import { PurchaseActions } from '@/components/purchases/PurchaseActions';
import { BrandHeader } from '@/components/ui/BrandHeader';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDependencies } from '@/providers/DependenciesProvider';
import { selectEntitlement } from '@/store/entitlement';
import { selectLockedPath, setLockedPath } from '@/store/paywall';

function PaywallActions(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useDependencies();
  const { pro, source } = useAppSelector(selectEntitlement);
  const lockedPath = useAppSelector(selectLockedPath);

  function continueToContent(): void {
    closeScreen();
    if (lockedPath) router.navigate(lockedPath);
  }

  if (pro) {
    return (
      <>
        <StatusMessage
          testID="paywall-owned"
          tone="success"
          message={t(source === 'family' ? 'paywall.ownedByFamily' : 'paywall.owned')}
        />
        <Button label={t('common.continue')} onPress={continueToContent} />
      </>
    );
  }
  return billing ? (
    <PurchaseActions billing={billing} />
  ) : (
    <StatusMessage tone="accent" message={t('paywall.unavailable')} />
  );
}

export default function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useEffect(() => {
    return () => {
      dispatch(setLockedPath(undefined));
    };
  }, [dispatch]);

  return (
    <>
      <ScrollScreen>
        <BrandHeader title={t('paywall.title')} subtitle={t('paywall.subtitle')} />
        <ProBenefits />
      </ScrollScreen>
      <Footer>
        <PaywallActions />
      </Footer>
    </>
  );
}
