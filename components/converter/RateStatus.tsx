import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { useAppSelector } from '@/hooks/useAppStore';
import { useContentText } from '@/providers/LanguageProvider';
import { formatDateTime } from '@/services/localization/formatting';
import { selectCachedRates } from '@/store/rates';

export function RateStatus(): ReactNode {
  const { t } = useTranslation();
  const { language } = useContentText();
  const cachedRates = useAppSelector(selectCachedRates);
  return (
    <AppText variant="caption" color={cachedRates ? 'secondaryText' : 'warning'} centered>
      {cachedRates
        ? t('converter.ratesFrom', {
            date: formatDateTime(new Date(cachedRates.fetchedAt), language),
          })
        : t('converter.approximate')}
    </AppText>
  );
}
