import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/ui/LinkRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectFavorites } from '@/store/favorites';

export function FavoritesSummary(): ReactNode {
  const { t } = useTranslation();
  const favoriteCount = useAppSelector(selectFavorites).length;
  return (
    <RowGroup>
      <LinkRow
        icon="starFilled"
        title={t('favorites.title')}
        value={favoriteCount > 0 ? String(favoriteCount) : undefined}
        onPress={() => router.navigate('/phrases/favorites')}
      />
    </RowGroup>
  );
}
