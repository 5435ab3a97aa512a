import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { JapaneseText } from '@/components/ui/JapaneseText';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { Level } from '@/services/content/schemas';

/** One text per item, so that a line never breaks inside a combination such as きゃ. */
export function LevelCharacters({ level, color }: { level: Level; color: ColorName }): ReactNode {
  const hasCombinations = level.itemIds.some((itemId) => itemId.length > 1);
  return (
    <View style={[styles.characters, { columnGap: hasCombinations ? SPACING.lg : SPACING.xs }]}>
      {level.itemIds.map((itemId) => (
        <JapaneseText key={itemId} font="textbook" size={17} color={color}>
          {itemId}
        </JapaneseText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  characters: { flexDirection: 'row', flexWrap: 'wrap' },
});
