import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { OptionPicker, type OptionPickerProps } from './OptionPicker';
import { rowStyles } from './rowStyles';

export function PickerRow<Value extends string>(pickerProps: OptionPickerProps<Value>): ReactNode {
  return (
    <View style={[rowStyles.row, styles.row]}>
      <AppText style={styles.label}>{pickerProps.label}</AppText>
      <View style={styles.picker}>
        <OptionPicker {...pickerProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
  label: { minWidth: 88 },
  picker: { flexGrow: 1, maxWidth: '100%' },
});
