import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/PaletteProvider';

interface OptionButtonProps {
  /** Set on the right option and on a wrong selection, once the question is answered. */
  tone?: 'success' | 'danger';
  isJapanese: boolean;
  disabled: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function OptionButton({
  tone,
  isJapanese,
  disabled,
  onPress,
  children,
}: OptionButtonProps): ReactNode {
  const palette = usePalette();
  const colors = tone
    ? { backgroundColor: palette[`${tone}Fill`], borderColor: palette[tone] }
    : { backgroundColor: palette.surface, borderColor: palette.surface };
  return (
    <Touchable
      accessibilityLanguage={isJapanese ? 'ja' : undefined}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, colors]}
    >
      {children}
      {tone && (
        <View style={styles.mark}>
          <Icon name={tone === 'success' ? 'check' : 'close'} color={tone} size={18} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minHeight: 68,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  mark: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
