import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppDispatch } from '@/hooks/useAppStore';
import { usePalette } from '@/providers/PaletteProvider';
import { showNotice } from '@/store/notice';

const EMERGENCY_NUMBERS = [
  { number: '110', service: 'police' },
  { number: '119', service: 'ambulance' },
] as const;

export function EmergencyCalls(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const backgroundColor = usePalette().danger;
  return (
    <View style={styles.container}>
      <Grid minCellWidth={140} maxColumnCount={2}>
        {EMERGENCY_NUMBERS.map(({ number, service }) => (
          <Touchable
            key={number}
            aria-label={t('phrases.call', { number, service: t(`phrases.${service}`) })}
            onPress={() => openURL(`tel:${number}`).catch(() => dispatch(showNotice('callFailed')))}
            style={[styles.button, { backgroundColor }]}
          >
            <View style={styles.number}>
              <Icon name="phone" color="onAccent" />
              <AppText variant="subtitle" color="onAccent">
                {number}
              </AppText>
            </View>
            <AppText variant="label" color="onAccent">
              {t(`phrases.${service}`)}
            </AppText>
          </Touchable>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.xl },
  button: { flexGrow: 1, padding: SPACING.lg, borderRadius: RADIUS.card },
  number: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
