import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/PaletteProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Tone } from './IconBadge';
import type { IconName } from './iconDefinitions';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Tag({ label, icon, tone = 'accent' }: TagProps): ReactNode {
  const backgroundColor = usePalette()[`${tone}Fill`];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} color={tone} size={14} />}
      <AppText variant="tag" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.cell,
  },
  label: { flexShrink: 1 },
});
