import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Toast } from '@/components/ui/Toast';
import { DURATION_MS } from '@/constants/motion';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { dismissNotice, selectNotice } from '@/store/notice';

export function NoticeToast(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectNotice);

  useEffect(() => {
    if (!notice.kind) return;
    const timer = setTimeout(() => dispatch(dismissNotice()), DURATION_MS.notice);
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  return notice.kind && <Toast message={t(`notices.${notice.kind}`)} />;
}
