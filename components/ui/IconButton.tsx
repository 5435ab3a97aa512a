import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADIUS } from '@/constants/layout';
import { OPACITY } from '@/constants/motion';
import { usePalette } from '@/providers/PaletteProvider';

import { BUTTON_COLORS, type ButtonProps } from './Button';
import { Icon } from './Icon';
import type { IconName } from './iconDefinitions';
import { Touchable } from './Touchable';

interface IconButtonProps extends ButtonProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  label,
  icon,
  variant = 'plain',
  color,
  size = MIN_TARGET_SIZE,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: palette[background] },
        touchableProps.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={color ?? foreground} size={size / 2} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: OPACITY.disabled },
});
