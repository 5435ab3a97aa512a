import { router } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';
import { useAppWidth } from '@/hooks/useAppWidth';
import { useContentText } from '@/providers/LanguageProvider';
import { usePalette } from '@/providers/PaletteProvider';

/**
 * The router hides a covered screen with `display: none`. FlashList would then measure its rows as
 * zero high, mount them all and lose the scroll offset. A covered tab is only stacked lower, which
 * would leave its controls in the keyboard's focus order.
 */
const COVERED_SCREEN_CSS = `
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
  [aria-hidden='true'][style*='z-index: -1'], [style*='z-index: -1'] > [aria-hidden='true'] { visibility: hidden; }
`;

export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const width = useAppWidth();
  const outlineColor = usePalette().separator;
  const { language } = useContentText();

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  // The router's first history entry has no route keys, so Back to it would remount its screen.
  // Any state update replaces that entry with a complete one.
  useAfterFirstPaint(() => router.setParams({}));

  return (
    <GestureHandlerRootView style={[styles.column, { width, outlineColor }]}>
      <style>{COVERED_SCREEN_CSS}</style>
      {children}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
});
