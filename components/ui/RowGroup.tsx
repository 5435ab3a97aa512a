import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/PaletteProvider';

interface GroupedRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a grouped list. Virtualized lists use it directly, and others through RowGroup. */
export function GroupedRow({ index, rowCount, children }: GroupedRowProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: palette.surface },
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <View style={[styles.separator, { backgroundColor: palette.separator }]} />}
      {children}
    </View>
  );
}

export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} index={index} rowCount={rows.length}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden', borderCurve: 'continuous' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  separator: { height: StyleSheet.hairlineWidth, marginLeft: SPACING.lg },
});
