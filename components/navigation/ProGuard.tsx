import { Redirect, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useProGate } from '@/hooks/useProGate';
import { setLockedPath } from '@/store/paywall';

function PaywallRedirect(): ReactNode {
  const dispatch = useAppDispatch();
  // The pathname is global, so it becomes the Paywall's while this route is still mounted.
  const [lockedPath] = useState(usePathname());
  useEffect(() => {
    dispatch(setLockedPath(lockedPath));
  }, [dispatch, lockedPath]);
  return <Redirect href="/paywall" />;
}

interface ProGuardProps {
  content: { isPro: boolean };
  children: ReactNode;
}

/** Replaces the route with the Paywall when a deep link reaches locked `content`. */
export function ProGuard({ content, children }: ProGuardProps): ReactNode {
  return useProGate(content).isLocked ? <PaywallRedirect /> : children;
}
