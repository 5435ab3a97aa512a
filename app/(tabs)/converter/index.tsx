import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountPanel } from '@/components/converter/AmountPanel';
import { CurrencyCell } from '@/components/converter/CurrencyCell';
import { RateStatus } from '@/components/converter/RateStatus';
import { Grid } from '@/components/ui/Grid';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSetting } from '@/hooks/useSetting';
import { useContentText } from '@/providers/LanguageProvider';
import { parseAmount } from '@/services/money/amount';
import { convertAmount, type Direction, formatMoney } from '@/services/money/conversion';
import { CURRENCIES, type Currency } from '@/services/money/rates';
import { selectRates } from '@/store/rates';

export default function ConverterScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useContentText();
  const rates = useAppSelector(selectRates);
  const [selectedCurrency, setSelectedCurrency] = useSetting('lastConverterCurrency');
  const [text, setText] = useState('');
  const [direction, setDirection] = useState<Direction>('fromYen');
  const input = parseAmount(text);
  const isFromYen = direction === 'fromYen';

  function formatResult(currency: Currency): string {
    if (input.status !== 'valid') return '–';
    return formatMoney(convertAmount(input.amount, currency, direction, rates), language);
  }

  return (
    <ScrollScreen>
      <View style={styles.converter}>
        <AmountPanel
          text={text}
          status={input.status}
          resultText={formatResult(selectedCurrency)}
          sourceCurrency={isFromYen ? 'JPY' : selectedCurrency}
          targetCurrency={isFromYen ? selectedCurrency : 'JPY'}
          onChangeText={setText}
          onSwap={() => setDirection(isFromYen ? 'toYen' : 'fromYen')}
        />
        <RateStatus />
      </View>
      <Section title={t('converter.allCurrencies')}>
        <Grid minCellWidth={140}>
          {CURRENCIES.map((currency) => (
            <CurrencyCell
              key={currency}
              currency={currency}
              resultText={formatResult(currency)}
              isSelected={currency === selectedCurrency}
              onPress={() => setSelectedCurrency(currency)}
            />
          ))}
        </Grid>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ converter: { gap: SPACING.sm } });
