import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useRouterHandledBack } from '@/hooks/useRouterHandledBack';

/** While `isActive`, asks before the header, a swipe or Android's back button closes the screen. */
export function LeaveGuard({ isActive }: { isActive: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  useRouterHandledBack(isActive);

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={t('quiz.leaveTitle')}
      message={t('quiz.leaveMessage')}
      confirmLabel={t('quiz.leave')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
