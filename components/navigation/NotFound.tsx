import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function NotFound(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState
        icon="directions"
        title={t('errors.notFoundTitle')}
        message={t('errors.notFoundMessage')}
        action={{ label: t('errors.goHome'), onPress: () => router.dismissTo('/phrases') }}
      />
    </ScrollScreen>
  );
}
