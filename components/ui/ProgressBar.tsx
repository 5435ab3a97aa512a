import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/providers/PaletteProvider';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  color: ColorName;
}

export function ProgressBar({ label, value, max, color }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: palette.fill }]}
    >
      <View
        style={[styles.bar, { width: `${(value / max) * 100}%`, backgroundColor: palette[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADIUS.pill } });
