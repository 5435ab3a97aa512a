import { Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { CloseButton } from '@/components/navigation/CloseButton';
import { STACK_OPTIONS } from '@/components/navigation/stackOptions';
import { AppFrame } from '@/components/shell/AppFrame';
import { NoticeToast } from '@/components/shell/NoticeToast';
import { useAfterFirstPaint } from '@/hooks/useAfterFirstPaint';
import { useForegroundRefresh } from '@/hooks/useForegroundRefresh';
import { loadJapaneseFonts } from '@/platform/fonts';
import { useNavigationTheme } from '@/providers/PaletteProvider';

export { RecoveryScreen as ErrorBoundary } from '@/components/shell/RecoveryScreen';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const navigationTheme = useNavigationTheme();
  useForegroundRefresh();
  useAfterFirstPaint(loadJapaneseFonts);
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <ThemeProvider value={navigationTheme}>
      <AppFrame>
        <Stack screenOptions={{ ...STACK_OPTIONS, title: '' }}>
          <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          <Stack.Screen name="index" options={{ headerShown: false, animation: 'none' }} />
          <Stack.Screen name="(details)" options={{ headerShown: false, presentation: 'modal' }} />
          <Stack.Screen
            name="paywall"
            options={{ presentation: 'modal', headerLeft: () => <CloseButton /> }}
          />
          <Stack.Screen
            name="show/[id]"
            options={{ presentation: 'fullScreenModal', headerLeft: () => <CloseButton /> }}
          />
          <Stack.Screen
            name="trace/[character]"
            options={{ presentation: 'fullScreenModal', headerLeft: () => <CloseButton /> }}
          />
        </Stack>
        <NoticeToast />
      </AppFrame>
    </ThemeProvider>
  );
}
