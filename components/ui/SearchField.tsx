import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { usePalette } from '@/providers/PaletteProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const FIELD_HEIGHT = 48;
/** A placeholder can neither wrap nor scroll. */
const MAX_PLACEHOLDER_SCALE = 1.3;

export interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'testID'> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(inputProps: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.fill }]}>
      <Icon name="search" color="secondaryText" size={20} />
      <TextInput
        {...inputProps}
        aria-label={inputProps.placeholder}
        placeholderTextColor={palette.secondaryText}
        maxFontSizeMultiplier={inputProps.value === '' ? MAX_PLACEHOLDER_SCALE : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: palette.text }]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('search.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

/** A button with the appearance of a SearchField. */
export function SearchFieldButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  const palette = usePalette();
  return (
    <Touchable onPress={onPress} style={[styles.field, { backgroundColor: palette.fill }]}>
      <Icon name="search" color="secondaryText" size={20} />
      <AppText color="secondaryText" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  label: { flex: 1 },
});
