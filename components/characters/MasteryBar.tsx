import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/PaletteProvider';

const MASTERY_LEVELS = ['weak', 'learning', 'learned'] as const;

const BAR_APPEARANCES = {
  weak: { width: '33%', color: 'danger' },
  learning: { width: '66%', color: 'accent' },
  learned: { width: '100%', color: 'success' },
} as const;

/** Shows mastery by both length and colour. */
export function MasteryBar({ mastery }: { mastery: (typeof MASTERY_LEVELS)[number] }): ReactNode {
  const palette = usePalette();
  const { width, color } = BAR_APPEARANCES[mastery];
  return (
    <View style={[styles.bar, { backgroundColor: palette.separator }]}>
      <View style={[styles.bar, { width, backgroundColor: palette[color] }]} />
    </View>
  );
}

export function MasteryLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      {MASTERY_LEVELS.map((mastery) => (
        <View key={mastery} style={styles.legendEntry}>
          <MasteryBar mastery={mastery} />
          <AppText variant="caption" color="secondaryText">
            {t(`reference.mastery.${mastery}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: 24, height: 3, borderRadius: RADIUS.pill },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
