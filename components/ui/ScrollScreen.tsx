import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { useScrollProps } from './useScrollProps';

interface ScrollScreenProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** False while a quiz, exam or practice is running. */
  isRefreshable?: boolean;
}

export function ScrollScreen({
  isRefreshable = true,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollScreenProps): ReactNode {
  const scrollProps = useScrollProps();
  return (
    <ScrollView
      {...scrollProps}
      {...scrollViewProps}
      refreshControl={isRefreshable ? scrollProps.refreshControl : undefined}
      contentContainerStyle={[
        scrollProps.contentContainerStyle,
        styles.content,
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xl } });
