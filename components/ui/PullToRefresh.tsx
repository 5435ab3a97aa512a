import type { ReactNode } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useRefresh } from '@/hooks/useRefresh';
import { usePalette } from '@/providers/PaletteProvider';

/** A `refreshControl`. On Android the scroll view passes itself in as `children`. */
export function PullToRefresh(viewProps: ViewProps): ReactNode {
  const palette = usePalette();
  const { isRefreshing, startRefresh } = useRefresh();
  return (
    <RefreshControl
      {...viewProps}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      colors={[palette.accent]}
      progressBackgroundColor={palette.surface}
    />
  );
}
