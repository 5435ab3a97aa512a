import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useProGate } from '@/hooks/useProGate';

interface ProGuardProps {
  content: { isPro: boolean };
  children: ReactNode;
}

/** Replaces the route with the Paywall when a deep link reaches locked `content`. */
export function ProGuard({ content, children }: ProGuardProps): ReactNode {
  return useProGate(content).isLocked ? <Redirect href="/paywall" /> : children;
}
