import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { JapaneseText } from '@/components/ui/JapaneseText';
import { JAPANESE_LINE_HEIGHT_RATIO } from '@/constants/typography';
import { fitLines, splitIntoWordGroups } from '@/services/content/lineBreaking';
import type { Utterance } from '@/services/content/utterance';

/** Fills the available space with the Japanese of `utterance`, at the largest size that fits. */
export function FittedJapanese({ utterance }: { utterance: Utterance }): ReactNode {
  const [box, setBox] = useState<LayoutRectangle>();
  const groups = splitIntoWordGroups(utterance.furigana, utterance.pronunciation);
  const fit = box?.width ? fitLines(groups, box, JAPANESE_LINE_HEIGHT_RATIO) : undefined;
  return (
    <View
      testID="show-text"
      style={styles.box}
      onLayout={(event) => setBox(event.nativeEvent.layout)}
    >
      {fit && (
        <JapaneseText font="bold" size={fit.fontSize} allowFontScaling={false}>
          {fit.lines.join('\n')}
        </JapaneseText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
