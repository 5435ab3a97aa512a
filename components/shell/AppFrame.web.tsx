import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAppWidth } from '@/hooks/useAppWidth';
import { useContentText } from '@/providers/LanguageProvider';
import { usePalette } from '@/providers/PaletteProvider';

/**
 * The router hides a covered screen with `display: none`. FlashList would then measure its rows as
 * zero high, mount them all and lose the scroll offset.
 */
const COVERED_SCREEN_CSS = `
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
`;

export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const width = useAppWidth();
  const outlineColor = usePalette().separator;
  const { language } = useContentText();

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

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
