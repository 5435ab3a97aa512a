import { router } from 'expo-router';
import { useEffect } from 'react';

function redirectTraversal(event: NavigateEvent): void {
  if (event.navigationType !== 'traverse' || !event.cancelable) return;
  event.preventDefault();
  router.back();
}

/** Sends the browser's Back through the router, where `usePreventRemove` can block it. */
export function useRouterHandledBack(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    window.navigation?.addEventListener('navigate', redirectTraversal);
    return () => window.navigation?.removeEventListener('navigate', redirectTraversal);
  }, [isEnabled]);
}
