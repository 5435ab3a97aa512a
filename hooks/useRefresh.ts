import { useState } from 'react';

import { refreshExternalData } from '@/store/refresh';

import { useAppDispatch } from './useAppStore';

export function useRefresh(): { isRefreshing: boolean; startRefresh: () => Promise<void> } {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function startRefresh(): Promise<void> {
    setIsRefreshing(true);
    await dispatch(refreshExternalData());
    setIsRefreshing(false);
  }

  return { isRefreshing, startRefresh };
}
