import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { rowStyles } from '@/components/ui/rowStyles';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useLevelTitle } from '@/hooks/useLevelTitle';
import { usePalette } from '@/providers/PaletteProvider';
import type { Level } from '@/services/content/schemas';

import { SectionBadge } from './SectionBadge';

/** Styled after a station name sign: the name above a band in the line's colour. */
export function ContinueCard({
  level,
  hasProgress,
}: {
  level: Level;
  hasProgress: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const title = useLevelTitle(level);
  return (
    <Touchable
      onPress={() => router.navigate(`/learn/level/${level.id}`)}
      style={[styles.card, { backgroundColor: palette.surface }]}
    >
      <View style={rowStyles.row}>
        <SectionBadge section={level.section} size={48} />
        <View style={rowStyles.body}>
          <AppText variant="caption" color="secondaryText">
            {t('learn.nextStop')}
          </AppText>
          <AppText variant="subtitle">{title}</AppText>
        </View>
      </View>
      <View style={[styles.band, { backgroundColor: palette[level.section] }]}>
        <AppText variant="headline" color="onAccent" style={rowStyles.body}>
          {t(hasProgress ? 'common.continue' : 'learn.start')}
        </AppText>
        <Icon name="chevronRight" color="onAccent" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});
