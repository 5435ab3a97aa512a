import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { type FavoriteTarget, selectIsFavorite, toggleFavorite } from '@/store/favorites';

export function FavoriteButton(target: FavoriteTarget): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFavorite = useAppSelector((state) => selectIsFavorite(state, target));
  return (
    <IconButton
      testID="favorite"
      icon={isFavorite ? 'starFilled' : 'star'}
      label={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
      onPress={() => dispatch(toggleFavorite(target))}
    />
  );
}
