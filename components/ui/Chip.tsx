import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/PaletteProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './iconDefinitions';
import { JapaneseText } from './JapaneseText';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  isSelected: boolean;
  isJapanese?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  isSelected,
  isJapanese,
  icon,
  role = 'checkbox',
  ...touchableProps
}: ChipProps): ReactNode {
  const palette = usePalette();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      accessibilityLanguage={isJapanese ? 'ja' : undefined}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...touchableProps}
      style={[styles.chip, { backgroundColor: isSelected ? palette.accent : palette.surface }]}
    >
      {isJapanese ? (
        <JapaneseText size={20} color={color}>
          {label}
        </JapaneseText>
      ) : (
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
      )}
      {icon && <Icon name={icon} color={color} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
