import { FlashList } from '@shopify/flash-list';
import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FavoriteRow } from '@/components/favorites/FavoriteRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedRow } from '@/components/ui/RowGroup';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { useAppSelector } from '@/hooks/useAppStore';
import { getFavoriteId, selectFavorites } from '@/store/favorites';

export default function FavoritesScreen(): ReactNode {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const favorites = useAppSelector(selectFavorites);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Stack.Screen
        options={{
          title: t('favorites.title'),
          headerRight: () =>
            favorites.length > 0 && (
              <Button
                variant="plain"
                label={t(isEditing ? 'common.done' : 'favorites.edit')}
                onPress={() => setIsEditing(!isEditing)}
              />
            ),
        }}
      />
      <FlashList
        {...scrollProps}
        data={favorites}
        keyExtractor={getFavoriteId}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon="star"
            title={t('favorites.emptyTitle')}
            message={t('favorites.emptyMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <GroupedRow index={index} rowCount={favorites.length}>
            {/* The key stops a recycled cell from inheriting an open swipe. */}
            <FavoriteRow key={getFavoriteId(item)} favorite={item} isEditing={isEditing} />
          </GroupedRow>
        )}
      />
    </>
  );
}
