import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/providers/PaletteProvider';

import { Icon } from './Icon';
import type { IconName } from './iconDefinitions';

export type Tone = 'accent' | 'success' | 'warning' | 'danger';

interface IconBadgeProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ name, tone = 'accent', size = 40 }: IconBadgeProps): ReactNode {
  const backgroundColor = usePalette()[`${tone}Fill`];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} color={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
