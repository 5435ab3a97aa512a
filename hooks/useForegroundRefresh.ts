import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshExternalData } from '@/store/refresh';

import { useAfterFirstPaint } from './useAfterFirstPaint';
import { useAppDispatch } from './useAppStore';

/** Refreshes rates and the entitlement at launch and on each return to the foreground. */
export function useForegroundRefresh(): void {
  const dispatch = useAppDispatch();
  useAfterFirstPaint(() => dispatch(refreshExternalData()));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void dispatch(refreshExternalData());
    });
    return () => subscription.remove();
  }, [dispatch]);
}
