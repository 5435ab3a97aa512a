import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFound } from '@/components/navigation/NotFound';
import { TipCard } from '@/components/tips/TipCard';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { findTip } from '@/services/content/tips';

export default function TipScreen(): ReactNode {
  const { t } = useTranslation();
  const tip = findTip(useLocalSearchParams<{ id: string }>().id);
  if (!tip) return <NotFound />;
  return (
    <>
      <Stack.Screen options={{ title: t('tabs.tips') }} />
      <ScrollScreen>
        <TipCard tip={tip} />
      </ScrollScreen>
    </>
  );
}
