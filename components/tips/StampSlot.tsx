import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useContentText } from '@/providers/LanguageProvider';
import { usePalette } from '@/providers/PaletteProvider';
import type { Tip } from '@/services/content/schemas';

import { StampImage } from './StampImage';

const STAMP_SIZE = 80;

export function StampSlot({ tip, isCollected }: { tip: Tip; isCollected: boolean }): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useContentText();
  const palette = usePalette();
  const number = tip.dayIndex + 1;

  if (!isCollected) {
    return (
      <View accessible role="img" aria-label={t('tips.emptySlot', { number })} style={styles.slot}>
        <View style={[styles.outline, { borderColor: palette.separator }]}>
          <AppText variant="label" color="secondaryText">
            {number}
          </AppText>
        </View>
      </View>
    );
  }
  return (
    <Touchable
      testID="stamp-collected"
      onPress={() => router.navigate(`/tip/${tip.id}`)}
      style={[styles.slot, { backgroundColor: palette.surface }]}
    >
      <StampImage stampId={tip.stampId} size={STAMP_SIZE} />
      <AppText variant="caption" centered style={styles.name}>
        {getStationName(tip.stampId)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  name: { alignSelf: 'stretch' },
  outline: {
    width: STAMP_SIZE,
    height: STAMP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: STAMP_SIZE / 2,
  },
});
