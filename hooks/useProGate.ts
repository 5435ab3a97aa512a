import { type Href, router } from 'expo-router';

import { isLocked } from '@/services/purchases/access';
import { selectHasPro } from '@/store/entitlement';

import { useAppSelector } from './useAppStore';

/** For exams and practice, which have no content record of their own. */
export const PRO_FEATURE = { isPro: true };

interface ProGate {
  isLocked: boolean;
  /** Opens `href`, or the Paywall when the content is locked. */
  openRoute: (href: Href) => void;
}

export function useProGate(content: { isPro: boolean }): ProGate {
  const isContentLocked = isLocked(content, useAppSelector(selectHasPro));
  return {
    isLocked: isContentLocked,
    openRoute: (href) => router.navigate(isContentLocked ? '/paywall' : href),
  };
}
