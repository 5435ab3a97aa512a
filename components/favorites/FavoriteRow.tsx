import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { CharacterRow } from '@/components/characters/CharacterRow';
import { PhraseRow } from '@/components/phrases/PhraseRow';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useAppDispatch } from '@/hooks/useAppStore';
import { usePalette } from '@/providers/PaletteProvider';
import { getItem } from '@/services/content/learningItems';
import { getPhrase } from '@/services/content/phrases';
import { type Favorite, removeFavorite } from '@/store/favorites';

interface FavoriteRowProps {
  favorite: Favorite;
  /** Shows a remove button, for people who cannot swipe. */
  isEditing: boolean;
}

export function FavoriteRow({ favorite, isEditing }: FavoriteRowProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const [isSwiped, setIsSwiped] = useState(false);
  const handleRemove = (): void => void dispatch(removeFavorite(favorite));

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <Touchable
          onPress={handleRemove}
          style={[styles.swipeAction, { backgroundColor: palette.danger }]}
        >
          <Icon name="trash" color="onAccent" />
          <AppText variant="tag" color="onAccent">
            {t('favorites.removeShort')}
          </AppText>
        </Touchable>
      )}
    >
      <View style={[styles.row, { backgroundColor: palette.surface }]}>
        {isEditing && (
          <IconButton
            icon="trash"
            color="danger"
            label={t('favorites.remove')}
            onPress={handleRemove}
            style={styles.removeButton}
          />
        )}
        <View style={[styles.content, isSwiped && styles.passive]}>
          {favorite.itemType === 'phrase' ? (
            <PhraseRow phrase={getPhrase(favorite.itemId)} />
          ) : (
            <CharacterRow item={getItem(favorite.itemId)} />
          )}
        </View>
      </View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  passive: { pointerEvents: 'none' },
  removeButton: { marginLeft: SPACING.sm, marginRight: -SPACING.sm },
  swipeAction: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xl },
});
