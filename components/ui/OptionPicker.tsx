import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/PaletteProvider';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface OptionPickerProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** A segmented single choice. Segments wrap when their labels do not fit on one line. */
export function OptionPicker<Value extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: OptionPickerProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.fill }]}
    >
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && { backgroundColor: palette.raisedSurface }]}
        >
          <AppText variant="label" color={option === value ? 'text' : 'secondaryText'} centered>
            {getOptionLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const TRACK_PADDING = 2;

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    padding: TRACK_PADDING,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
});
