import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/providers/PaletteProvider';

/** The browser's Switch holds a focusable input, which must not be nested in another control. */
export function SwitchIndicator({ value }: { value: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.track, { backgroundColor: value ? palette.accent : palette.separator }]}>
      <View style={[styles.thumb, { alignSelf: value ? 'flex-end' : 'flex-start' }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: RADIUS.pill },
  thumb: { width: 27, height: 27, borderRadius: RADIUS.pill, backgroundColor: 'white' },
});
