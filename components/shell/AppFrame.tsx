import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export function AppFrame({ children }: PropsWithChildren): ReactNode {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}
