import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BillingStatus } from '@/components/purchases/BillingStatus';
import { LinkRow } from '@/components/ui/LinkRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useAppStore';
import { useBillingRequests } from '@/hooks/useBillingRequests';
import { selectHasPro } from '@/store/entitlement';

export function ProSettings(): ReactNode {
  const { t } = useTranslation();
  const hasPro = useAppSelector(selectHasPro);
  const { isBusy, lastResponse, sendRequest } = useBillingRequests();
  return (
    <View style={styles.container}>
      <RowGroup>
        <LinkRow
          icon="pro"
          title={t('paywall.title')}
          subtitle={t(hasPro ? 'paywall.owned' : 'paywall.subtitle')}
          onPress={() => router.navigate('/paywall')}
        />
        <LinkRow
          icon="replay"
          title={t('paywall.restore')}
          subtitle={isBusy ? t('common.loading') : undefined}
          hasChevron={false}
          disabled={isBusy}
          onPress={() => sendRequest('restore')}
        />
      </RowGroup>
      <BillingStatus response={lastResponse} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
