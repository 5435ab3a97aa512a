import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { RADIUS, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useContentText } from '@/providers/LanguageProvider';
import { usePalette } from '@/providers/PaletteProvider';
import { formatNumber } from '@/services/localization/formatting';
import { MAX_AMOUNT, type ParsedAmount } from '@/services/money/amount';
import type { Money } from '@/services/money/conversion';

const MAX_LARGE_RESULT_LENGTH = 10;

interface AmountPanelProps {
  text: string;
  status: ParsedAmount['status'];
  resultText: string;
  sourceCurrency: Money['currency'];
  targetCurrency: Money['currency'];
  onChangeText: (text: string) => void;
  onSwap: () => void;
}

export function AmountPanel({
  text,
  status,
  resultText,
  sourceCurrency,
  targetCurrency,
  onChangeText,
  onSwap,
}: AmountPanelProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useContentText();
  const palette = usePalette();
  const label = t('converter.amount', { currency: sourceCurrency });
  return (
    <Panel style={styles.panel}>
      <AppText variant="detail" color="secondaryText">
        {t(`currencies.${sourceCurrency}`)}
      </AppText>
      <TextInput
        testID="converter-input"
        aria-label={label}
        inputMode="numeric"
        enterKeyHint="done"
        inputAccessoryViewButtonLabel={t('common.done')}
        clearButtonMode="while-editing"
        maxFontSizeMultiplier={1.2}
        placeholder="0"
        placeholderTextColor={palette.secondaryText}
        value={text}
        onChangeText={onChangeText}
        style={[styles.input, { color: palette.text, backgroundColor: palette.fill }]}
      />
      {status !== 'valid' && (
        <StatusMessage
          tone="danger"
          message={t(`converter.${status}`, { limit: formatNumber(MAX_AMOUNT, language) })}
        />
      )}
      <View style={styles.resultRow}>
        <View style={styles.result}>
          <AppText variant="detail" color="secondaryText">
            {t(`currencies.${targetCurrency}`)}
          </AppText>
          <AppText
            testID="converter-result"
            aria-live="polite"
            variant={resultText.length > MAX_LARGE_RESULT_LENGTH ? 'subtitle' : 'title'}
            maxFontSizeMultiplier={1.2}
            color="accent"
          >
            {resultText}
          </AppText>
        </View>
        <IconButton icon="swap" variant="secondary" label={t('converter.swap')} onPress={onSwap} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  input: {
    minHeight: 60,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    fontSize: TEXT_VARIANTS.title.fontSize,
    fontWeight: TEXT_VARIANTS.title.fontWeight,
  },
  resultRow: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.xs },
  result: { flex: 1 },
});
