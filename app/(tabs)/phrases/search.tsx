import { Stack } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { HeaderSearchField } from '@/components/search/HeaderSearchField';
import { NoMatches } from '@/components/search/NoMatches';
import { SearchResults } from '@/components/search/SearchResults';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useContentText } from '@/providers/LanguageProvider';
import { loadSearchIndex } from '@/services/search/loadSearchIndex';
import { searchContent } from '@/services/search/search';

export default function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useContentText();
  const [query, setQuery] = useState('');
  const index = useAsyncValue(loadSearchIndex, undefined);

  function renderEmptyState(): ReactElement {
    if (query.trim() === '')
      return (
        <EmptyState
          icon="phrases"
          title={t('search.introTitle')}
          message={t('search.introMessage')}
        />
      );
    if (!index) return <ActivityIndicator aria-label={t('common.loading')} />;
    return <NoMatches query={query} message={t('search.noMatchesMessage')} />;
  }

  return (
    <>
      {/* Under iOS's default translucent header, offset 0 would hide the first results. */}
      <Stack.Screen options={{ title: t('search.title'), headerTransparent: false }} />
      <HeaderSearchField
        placeholder={t('search.placeholder')}
        value={query}
        onChangeText={setQuery}
      />
      <SearchResults
        query={query}
        groups={index ? searchContent(index, query, language) : []}
        emptyState={renderEmptyState()}
      />
    </>
  );
}
