import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FavoritesSummary } from '@/components/favorites/FavoritesSummary';
import { CategoryTile } from '@/components/phrases/CategoryTile';
import { Grid } from '@/components/ui/Grid';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SearchFieldButton } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { ALL_CATEGORIES } from '@/services/content/phrases';

export default function PhrasesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <SearchFieldButton
        label={t('search.placeholder')}
        onPress={() => router.navigate('/phrases/search')}
      />
      <FavoritesSummary />
      <Section title={t('phrases.categories')}>
        <Grid minCellWidth={140}>
          {ALL_CATEGORIES.map((category) => (
            <CategoryTile key={category.id} category={category} />
          ))}
        </Grid>
      </Section>
    </ScrollScreen>
  );
}
