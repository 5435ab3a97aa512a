import { type ReactNode, type TouchEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useRefresh } from '@/hooks/useRefresh';
import { usePalette } from '@/providers/PaletteProvider';

const TRIGGER_DISTANCE = 70;

/** A `refreshControl` for touch browsers, where RefreshControl never fires. */
export function PullToRefresh({ children }: ViewProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isRefreshing, startRefresh } = useRefresh();
  const [isPastThreshold, setIsPastThreshold] = useState(false);
  const startY = useRef<number>(undefined);

  function handleTouchStart(event: TouchEvent): void {
    const isAtTop = event.currentTarget.lastElementChild?.scrollTop === 0;
    startY.current = isAtTop ? event.touches[0]?.clientY : undefined;
  }

  function handleTouchMove({ touches }: TouchEvent): void {
    if (startY.current === undefined || !touches[0]) return;
    setIsPastThreshold(touches[0].clientY - startY.current > TRIGGER_DISTANCE);
  }

  function handleTouchEnd(): void {
    if (isPastThreshold) void startRefresh();
    setIsPastThreshold(false);
  }

  return (
    <div
      style={{ display: 'contents' }}
      onTouchStart={handleTouchStart}
      onTouchMove={handleTouchMove}
      onTouchEnd={handleTouchEnd}
      onTouchCancel={() => setIsPastThreshold(false)}
    >
      {(isPastThreshold || isRefreshing) && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={palette.accent}
          style={styles.indicator}
        />
      )}
      {children}
    </div>
  );
}

const styles = StyleSheet.create({ indicator: { padding: SPACING.lg } });
