import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/providers/PaletteProvider';
import type { Currency } from '@/services/money/rates';

interface CurrencyCellProps {
  currency: Currency;
  resultText: string;
  isSelected: boolean;
  onPress: () => void;
}

export function CurrencyCell({
  currency,
  resultText,
  isSelected,
  onPress,
}: CurrencyCellProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.cell,
        {
          backgroundColor: palette.surface,
          borderColor: isSelected ? palette.accent : palette.surface,
        },
      ]}
    >
      <AppText variant="headline">{resultText}</AppText>
      <AppText variant="caption" color={isSelected ? 'accent' : 'secondaryText'}>
        {`${currency} · ${t(`currencies.${currency}`)}`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});
