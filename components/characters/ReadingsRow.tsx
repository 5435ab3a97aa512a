import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeechButton } from '@/components/audio/SpeechButton';
import { AppText } from '@/components/ui/AppText';
import { JapaneseText } from '@/components/ui/JapaneseText';
import { SPACING } from '@/constants/layout';
import { formatReading, romanizeReading } from '@/services/content/readings';

export function ReadingsRow({
  title,
  readings,
}: {
  title: string;
  readings: readonly string[];
}): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="tag" color="secondaryText">
        {title}
      </AppText>
      <View style={styles.readings}>
        {readings.map((reading) => (
          <View key={reading} style={styles.reading}>
            <View style={styles.text}>
              <JapaneseText size={20}>{formatReading(reading)}</JapaneseText>
              <AppText variant="caption" color="secondaryText">
                {romanizeReading(reading)}
              </AppText>
            </View>
            <SpeechButton reading={reading.replace('.', '')} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  readings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, rowGap: SPACING.sm },
  reading: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
