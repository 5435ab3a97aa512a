import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField, type SearchFieldProps } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/layout';

export function HeaderSearchField(fieldProps: SearchFieldProps): ReactNode {
  return (
    <View style={styles.container}>
      <SearchField {...fieldProps} autoFocus testID="search-input" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
