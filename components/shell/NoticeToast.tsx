import { Fragment, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { usePalette } from '@/providers/PaletteProvider';
import { dismissNotice, selectNotice } from '@/store/notice';

// iOS presents sheets above the root view, so the toast needs a window-level overlay there.
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

export function NoticeToast(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const notice = useAppSelector(selectNotice);
  const message = notice.kind && t(`notices.${notice.kind}`);

  useAnnouncement(message);
  useEffect(() => {
    if (!notice.kind) return;
    const timer = setTimeout(() => dispatch(dismissNotice()), DURATION_MS.notice);
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  if (!message) return null;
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
