import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import type { Tip } from '@/services/content/schemas';
import { collectDailyStamp } from '@/store/stamps';

import { useAppDispatch } from './useAppStore';

const DATE_CHECK_INTERVAL_MS = 5000;

/**
 * Returns today's tip and collects its stamp, but only while the screen is focused and the app is
 * in the foreground. Undefined before the first focus.
 */
export function useDailyTip(): Tip | undefined {
  const dispatch = useAppDispatch();
  const [tip, setTip] = useState<Tip>();

  useFocusEffect(
    useCallback(() => {
      function updateTip(): void {
        if (AppState.currentState !== 'background') setTip(dispatch(collectDailyStamp()));
      }
      updateTip();
      const interval = setInterval(updateTip, DATE_CHECK_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', updateTip);
      return () => {
        clearInterval(interval);
        subscription.remove();
      };
    }, [dispatch]),
  );

  return tip;
}
