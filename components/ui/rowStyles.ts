import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

/** The layout that every row of a grouped list shares. */
export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1 },
});
