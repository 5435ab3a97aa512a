import { router } from 'expo-router';

import { isLocked } from '@/services/purchases/access';
import { selectHasPro } from '@/store/entitlement';
import { setLockedPath } from '@/store/paywall';

import { useAppDispatch, useAppSelector } from './useAppStore';

/** For exams and practice, which have no content record of their own. */
export const PRO_FEATURE = { isPro: true };

interface ProGate {
  isLocked: boolean;
  /** Opens `path`, or the Paywall when the content is locked. */
  openRoute: (path: string) => void;
}

export function useProGate(content: { isPro: boolean }): ProGate {
  const isContentLocked = isLocked(content, useAppSelector(selectHasPro));
  const dispatch = useAppDispatch();

  function openRoute(path: string): void {
    if (!isContentLocked) return router.navigate(path);
    dispatch(setLockedPath(path));
    router.navigate('/paywall');
  }

  return { isLocked: isContentLocked, openRoute };
}
