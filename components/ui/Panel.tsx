import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/PaletteProvider';

export function Panel({ style, ...viewProps }: ViewProps): ReactNode {
  const backgroundColor = usePalette().surface;
  return <View {...viewProps} style={[styles.panel, { backgroundColor }, style]} />;
}

/** A panel with centred content, for a screen's illustration and headline. */
export function HeroPanel({ children }: PropsWithChildren): ReactNode {
  return <Panel style={styles.hero}>{children}</Panel>;
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    padding: SPACING.lg,
    gap: SPACING.md,
  },
  hero: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
});
