import { Platform, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';

import { PullToRefresh } from './PullToRefresh';

type SharedScrollProps = Pick<
  ScrollViewProps,
  | 'contentInsetAdjustmentBehavior'
  | 'keyboardShouldPersistTaps'
  | 'keyboardDismissMode'
  | 'refreshControl'
  | 'contentContainerStyle'
>;

/** The insets, keyboard handling and pull-to-refresh of every ScrollView and FlashList. */
export function useScrollProps(): SharedScrollProps {
  const { bottom } = useSafeAreaInsets();
  // iOS adds the safe area itself, through contentInsetAdjustmentBehavior.
  const bottomInset = Platform.OS === 'ios' ? 0 : bottom;
  return {
    contentInsetAdjustmentBehavior: 'automatic',
    keyboardShouldPersistTaps: 'handled',
    // In a browser, "on-drag" also blurs the field when new results move the scroll offset.
    keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
    refreshControl: <PullToRefresh />,
    contentContainerStyle: {
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.sm,
      paddingBottom: SPACING.xl + bottomInset,
    },
  };
}
