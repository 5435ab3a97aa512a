import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useContentText } from '@/providers/LanguageProvider';
import type { NumberSlot } from '@/services/content/schemas';
import { formatNumber } from '@/services/localization/formatting';
import { resolveNumberValue } from '@/services/numbers/numberValue';

const LARGE_YEN_STEP = 1000;

interface NumberStepperProps {
  slot: NumberSlot;
  value: number;
  onChange: (value: number) => void;
}

export function NumberStepper({ slot, value, onChange }: NumberStepperProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useContentText();
  const largeStepText = formatNumber(LARGE_YEN_STEP, language);

  useAnnouncement(formatNumber(value, language));

  function getStepProps(delta: number): ButtonProps {
    const nextValue = resolveNumberValue(slot, value + delta);
    const label = t(delta > 0 ? 'phrases.increase' : 'phrases.decrease', {
      step: formatNumber(Math.abs(delta), language),
    });
    return {
      label,
      'aria-label': label,
      disabled: nextValue === value,
      onPress: () => onChange(nextValue),
    };
  }

  return (
    <Panel>
      <View style={styles.stepper}>
        <IconButton {...getStepProps(-slot.step)} icon="minus" variant="secondary" size={52} />
        <View accessible style={styles.value}>
          <AppText variant="title" centered maxFontSizeMultiplier={1.2} testID="number-value">
            {formatNumber(value, language)}
          </AppText>
          <AppText variant="caption" color="secondaryText" centered>
            {t(`phrases.units.${slot.unit}`)}
          </AppText>
        </View>
        <IconButton {...getStepProps(slot.step)} icon="plus" variant="secondary" size={52} />
      </View>
      {slot.unit === 'yen' && (
        <ButtonRow>
          <Button
            {...getStepProps(-LARGE_YEN_STEP)}
            variant="secondary"
            label={`−${largeStepText}`}
          />
          <Button
            {...getStepProps(LARGE_YEN_STEP)}
            variant="secondary"
            label={`+${largeStepText}`}
          />
        </ButtonRow>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
