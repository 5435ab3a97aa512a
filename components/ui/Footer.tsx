import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';

/** Holds a screen's main actions below its scrolling content, clear of the home indicator. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    marginTop: 'auto',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
