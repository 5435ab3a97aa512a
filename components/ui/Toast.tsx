import { Fragment, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { RADIUS, SPACING } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/providers/PaletteProvider';

import { AppText } from './AppText';

// iOS presents sheets above the root view, so the toast needs a window-level overlay there.
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

export function Toast({ message }: { message: string }): ReactNode {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <Overlay>
      <View style={[styles.container, { top: top + SPACING.sm }]}>
        <Animated.View
          role="alert"
          entering={FadeIn.duration(DURATION_MS.fade)}
          style={[styles.toast, { backgroundColor: palette.text }]}
        >
          <AppText variant="label" color="background" centered>
            {message}
          </AppText>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md, borderRadius: RADIUS.card },
});
