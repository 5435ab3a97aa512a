import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupedRow } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/Section';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { SPACING } from '@/constants/layout';
import type { SearchGroup, SearchHit } from '@/services/search/types';

import { SearchHitRow } from './SearchHitRow';

type ResultRow =
  | { type: 'heading'; kind: SearchGroup['kind'] }
  | { type: SearchHit['kind']; hit: SearchHit; hitIndex: number; hitCount: number };

function flattenGroups(groups: readonly SearchGroup[]): ResultRow[] {
  return groups.flatMap(({ kind, hits }): ResultRow[] => [
    { type: 'heading', kind },
    ...hits.map((hit, hitIndex) => ({ type: hit.kind, hit, hitIndex, hitCount: hits.length })),
  ]);
}

interface SearchResultsProps {
  query: string;
  groups: readonly SearchGroup[];
  emptyState: ReactElement;
}

export function SearchResults({ query, groups, emptyState }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const listRef = useRef<FlashListRef<ResultRow>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      {...scrollProps}
      ref={listRef}
      data={flattenGroups(groups)}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={emptyState}
      renderItem={({ item: row, index }) =>
        row.type === 'heading' ? (
          <View style={index > 0 && styles.groupGap}>
            <SectionHeading title={t(`search.groups.${row.kind}`)} />
          </View>
        ) : (
          <GroupedRow index={row.hitIndex} rowCount={row.hitCount}>
            <SearchHitRow {...row.hit} />
          </GroupedRow>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ groupGap: { paddingTop: SPACING.xl } });
