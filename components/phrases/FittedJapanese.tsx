import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { JapaneseText } from '@/components/ui/JapaneseText';
import { JAPANESE_LINE_HEIGHT_RATIO } from '@/constants/typography';
import { fitFontSize } from '@/services/content/lineBreaking';

/** Fills the available space with `text` at the largest size that fits. */
export function FittedJapanese({ text }: { text: string }): ReactNode {
  const [box, setBox] = useState<LayoutRectangle>();
  return (
    <View style={styles.box} onLayout={(event) => setBox(event.nativeEvent.layout)}>
      {box && (
        <JapaneseText
          font="bold"
          size={fitFontSize(text, box, JAPANESE_LINE_HEIGHT_RATIO)}
          maxFontSizeMultiplier={1}
          testID="show-text"
        >
          {text}
        </JapaneseText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { flex: 1, justifyContent: 'center' } });
