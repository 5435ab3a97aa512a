import { FlashList } from '@shopify/flash-list';
import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFound } from '@/components/navigation/NotFound';
import { EmergencyCalls } from '@/components/phrases/EmergencyCalls';
import { PhraseRow } from '@/components/phrases/PhraseRow';
import { GroupedRow } from '@/components/ui/RowGroup';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { findCategory, getCategoryPhrases } from '@/services/content/phrases';

export default function CategoryScreen(): ReactNode {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const category = findCategory(useLocalSearchParams<{ id: string }>().id);
  if (!category) return <NotFound />;

  const phrases = getCategoryPhrases(category.id);
  return (
    <>
      <Stack.Screen options={{ title: t(`categories.${category.id}`) }} />
      <FlashList
        {...scrollProps}
        data={phrases}
        keyExtractor={(phrase) => phrase.id}
        ListHeaderComponent={category.id === 'emergencies' ? EmergencyCalls : undefined}
        renderItem={({ item, index }) => (
          <GroupedRow index={index} rowCount={phrases.length}>
            <PhraseRow phrase={item} />
          </GroupedRow>
        )}
      />
    </>
  );
}
