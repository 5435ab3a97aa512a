import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { usePalette } from '@/providers/PaletteProvider';

/** Displays a switch state. Its parent handles presses and accessibility. */
export function SwitchIndicator({ value }: { value: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.passive}>
      <Switch
        value={value}
        thumbColor="white"
        trackColor={{ true: palette.accent, false: palette.separator }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ passive: { pointerEvents: 'none' } });
