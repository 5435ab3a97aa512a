import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAppWidth } from '@/hooks/useAppWidth';
import { useContentText } from '@/providers/LanguageProvider';
import { usePalette } from '@/providers/PaletteProvider';

export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const width = useAppWidth();
  const outlineColor = usePalette().separator;
  const { language } = useContentText();

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return (
    <GestureHandlerRootView style={[styles.column, { width, outlineColor }]}>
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
