import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

export function StepProgress({
  current,
  total,
  color,
}: {
  current: number;
  total: number;
  color: ColorName;
}): ReactNode {
  const { t } = useTranslation();
  const label = t('common.position', { current, total });
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar label={label} value={current} max={total} color={color} />
      </View>
      <AppText variant="tag" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  bar: { flex: 1 },
  label: { fontVariant: ['tabular-nums'] },
});
