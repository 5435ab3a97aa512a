import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshExternalData } from '@/store/refresh';

import { useAppDispatch } from './useAppStore';

/** Refreshes rates and the entitlement on mount and each time the app returns to the foreground. */
export function useForegroundRefresh(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(refreshExternalData());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void dispatch(refreshExternalData());
    });
    return () => subscription.remove();
  }, [dispatch]);
}
