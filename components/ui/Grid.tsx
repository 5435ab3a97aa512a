import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useColumnCount } from '@/hooks/useColumnCount';

interface GridProps {
  minCellWidth: number;
  maxColumnCount?: number;
  children: ReactNode;
}

/** Equal columns across a screen's content width. Children fill their cell with `flexGrow: 1`. */
export function Grid({ minCellWidth, maxColumnCount = Infinity, children }: GridProps): ReactNode {
  const columnCount = Math.min(maxColumnCount, useColumnCount(minCellWidth, 2 * SPACING.lg));
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
