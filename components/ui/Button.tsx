import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { OPACITY } from '@/constants/motion';
import { usePalette } from '@/providers/PaletteProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './iconDefinitions';
import { Touchable, type TouchableProps } from './Touchable';

export const BUTTON_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentFill', foreground: 'accent' },
  plain: { background: undefined, foreground: 'accent' },
} as const satisfies Record<string, { background?: ColorName; foreground: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof BUTTON_COLORS;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: palette[background] }],
        touchableProps.disabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} color={foreground} size={20} />}
      <AppText variant="headline" color={foreground} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  filled: { minHeight: 52 },
  label: { flexShrink: 1 },
  disabled: { opacity: OPACITY.disabled },
});
