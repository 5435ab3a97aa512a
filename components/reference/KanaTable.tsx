import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CharacterCell } from '@/components/characters/CharacterCell';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { useIsPlaying, usePlayback } from '@/providers/PlaybackProvider';
import { getKanaClipId } from '@/services/content/clips';
import type { Kana } from '@/services/content/schemas';
import type { KanaChart } from '@/services/reference/kanaChart';

export interface TableOptions {
  isRomajiVisible: boolean;
  isListenMode: boolean;
}

function KanaCell({
  kana,
  isRomajiVisible,
  isListenMode,
}: TableOptions & { kana: Kana }): ReactNode {
  const { playSound } = usePlayback();
  const sound = { clipIds: [getKanaClipId(kana.soundId)] };
  const isPlaying = useIsPlaying(sound);
  return (
    <CharacterCell
      item={kana}
      isGlossHidden={!isRomajiVisible}
      isHighlighted={isPlaying}
      onPress={isListenMode ? () => playSound(sound) : undefined}
    />
  );
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="tag" color="secondaryText" centered maxFontSizeMultiplier={1.3}>
      {text}
    </AppText>
  );
}

export function KanaTable({ chart, ...options }: TableOptions & { chart: KanaChart }): ReactNode {
  return (
    <View style={styles.table}>
      {options.isRomajiVisible && (
        <View aria-hidden style={styles.row}>
          <View style={styles.rowHeading} />
          {chart.columns.map((vowel) => (
            <View key={vowel} style={styles.cell}>
              <AxisLabel text={vowel} />
            </View>
          ))}
        </View>
      )}
      {chart.rows.map(({ consonant, cells }) => (
        <View key={consonant} style={styles.row}>
          {options.isRomajiVisible && (
            <View aria-hidden style={styles.rowHeading}>
              <AxisLabel text={consonant === 'N' ? '' : consonant} />
            </View>
          )}
          {cells.map((kana, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {kana && <KanaCell kana={kana} {...options} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
  rowHeading: { width: 28, justifyContent: 'center' },
  cell: { flex: 1 },
});
