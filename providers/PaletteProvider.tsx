import { DarkTheme, DefaultTheme, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
} from 'react';
import { useColorScheme } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/colors';
import { useSetting } from '@/hooks/useSetting';
import { applyNativeTheme } from '@/platform/appearance';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return PALETTES[useContext(ColorSchemeContext)];
}

export function useNavigationTheme(): Theme {
  const baseTheme = useContext(ColorSchemeContext) === 'dark' ? DarkTheme : DefaultTheme;
  const { accent, background, text, separator } = usePalette();
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: accent,
      background,
      card: background,
      text,
      border: separator,
    },
  };
}

export function PaletteProvider({ children }: PropsWithChildren): ReactNode {
  const [theme] = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => applyNativeTheme(theme), [theme]);
  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
