import { useWindowDimensions } from 'react-native';

import { useAppWidth } from './useAppWidth';

/** Returns how many cells fit in the app's width less `reservedWidth`. Cells grow with text size. */
export function useColumnCount(minCellWidth: number, reservedWidth: number): number {
  const { fontScale } = useWindowDimensions();
  const availableWidth = useAppWidth() - reservedWidth;
  return Math.max(1, Math.floor(availableWidth / (minCellWidth * Math.max(1, fontScale))));
}
