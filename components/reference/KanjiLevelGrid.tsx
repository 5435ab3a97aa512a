import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MasteryLegend } from '@/components/characters/MasteryBar';
import { SectionBadge } from '@/components/learning/SectionBadge';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { SPACING } from '@/constants/layout';
import { useKanjiColumnCount } from '@/hooks/useKanjiColumnCount';
import { useLevelTitle } from '@/hooks/useLevelTitle';
import { usePalette } from '@/providers/PaletteProvider';
import { KANJI_SECTION_IDS, type SectionId } from '@/services/content/identifiers';
import type { Level } from '@/services/content/schemas';
import { createLevelRows, type KanjiGridRow } from '@/services/reference/kanjiGrid';

import { KanjiCellRow } from './KanjiCellRow';

const SECTION_INDEX_WIDTH = 48;

function LevelHeading({ level }: { level: Level }): ReactNode {
  const backgroundColor = usePalette().background;
  const title = useLevelTitle(level);
  return (
    <View style={[styles.heading, { backgroundColor }]}>
      <AppText variant="label" color={level.section}>
        {level.section.toUpperCase()}
      </AppText>
      <AppText role="heading" variant="label" style={styles.fill}>
        {title}
      </AppText>
    </View>
  );
}

export function KanjiLevelGrid(): ReactNode {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const listRef = useRef<FlashListRef<KanjiGridRow>>(null);
  const columnCount = useKanjiColumnCount(SPACING.lg + SECTION_INDEX_WIDTH);
  const rows = createLevelRows(columnCount);

  function jumpToSection(section: SectionId): void {
    const index = rows.findIndex((row) => row.type === 'heading' && row.level.section === section);
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <View style={styles.container}>
      <View style={styles.fill}>
        <FlashList
          {...scrollProps}
          ref={listRef}
          testID="kanji-grid"
          contentContainerStyle={StyleSheet.flatten([
            scrollProps.contentContainerStyle,
            styles.content,
          ])}
          data={rows}
          getItemType={(row) => row.type}
          stickyHeaderIndices={rows.flatMap((row, index) =>
            row.type === 'heading' ? [index] : [],
          )}
          ListFooterComponent={MasteryLegend}
          ListFooterComponentStyle={styles.legend}
          renderItem={({ item: row }) =>
            row.type === 'heading' ? (
              <LevelHeading level={row.level} />
            ) : (
              <KanjiCellRow kanjiList={row.kanjiList} columnCount={columnCount} />
            )
          }
        />
      </View>
      <View style={styles.sectionIndex}>
        {KANJI_SECTION_IDS.map((section) => (
          <Touchable
            key={section}
            aria-label={t('reference.jumpTo', { section: t(`sections.${section}`) })}
            onPress={() => jumpToSection(section)}
            style={styles.jumpButton}
          >
            <SectionBadge section={section} size={34} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', paddingLeft: SPACING.lg },
  fill: { flex: 1 },
  content: { paddingHorizontal: 0, paddingTop: 0 },
  heading: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  legend: { paddingTop: SPACING.lg },
  sectionIndex: { width: SECTION_INDEX_WIDTH, paddingTop: SPACING.xxl },
  jumpButton: { alignItems: 'center', justifyContent: 'center' },
});
