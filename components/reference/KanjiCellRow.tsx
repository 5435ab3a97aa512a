import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CharacterCell } from '@/components/characters/CharacterCell';
import { SPACING } from '@/constants/layout';
import type { Kanji } from '@/services/content/schemas';

/** Cells are keyed by column, so that FlashList can recycle the row without remounting them. */
export function KanjiCellRow({
  kanjiList,
  columnCount,
}: {
  kanjiList: readonly Kanji[];
  columnCount: number;
}): ReactNode {
  return (
    <View style={styles.row}>
      {range(columnCount).map((columnIndex) => {
        const kanji = kanjiList[columnIndex];
        return (
          <View key={columnIndex} style={styles.cell}>
            {kanji && <CharacterCell item={kanji} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, paddingBottom: SPACING.xs },
  cell: { flex: 1 },
});
