import { useTranslation } from 'react-i18next';

import { useContentText } from '@/providers/LanguageProvider';
import type { Level } from '@/services/content/schemas';

export function useLevelTitle(level: Level): string {
  const { t } = useTranslation();
  return useContentText().getLevelName(level.id) ?? t('learn.level', { number: level.order });
}
