import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { chunk } from 'es-toolkit/array';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoMatches } from '@/components/search/NoMatches';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { SPACING } from '@/constants/layout';
import { useKanjiColumnCount } from '@/hooks/useKanjiColumnCount';
import type { Kanji } from '@/services/content/schemas';
import { EMPTY_KANJI_FILTER } from '@/services/reference/kanjiFilter';

import { KanjiCellRow } from './KanjiCellRow';
import type { KanjiFilterProps } from './kanjiFilterProps';

export function KanjiMatchGrid({ filter, matches, onFilterChange }: KanjiFilterProps): ReactNode {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const columnCount = useKanjiColumnCount(2 * SPACING.lg);
  const listRef = useRef<FlashListRef<Kanji[]>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <>
      <View style={styles.summary}>
        <AppText variant="label" color="secondaryText" aria-live="polite">
          {t('reference.matchCount', { total: matches.length })}
        </AppText>
        <Button
          variant="plain"
          label={t('reference.clearFilters')}
          onPress={() => onFilterChange(EMPTY_KANJI_FILTER)}
        />
      </View>
      <FlashList
        {...scrollProps}
        ref={listRef}
        data={chunk(matches, columnCount)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <NoMatches query={filter.query} message={t('reference.noMatchesMessage')} />
        }
        renderItem={({ item }) => <KanjiCellRow kanjiList={item} columnCount={columnCount} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
  },
});
