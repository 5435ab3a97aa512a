import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { useContentText } from '@/providers/LanguageProvider';
import { ALL_KANJI, getItem, isKanji } from '@/services/content/learningItems';
import type { Kanji } from '@/services/content/schemas';
import { filterKanji, type KanjiFilter } from '@/services/reference/kanjiFilter';
import { loadSearchIndex } from '@/services/search/loadSearchIndex';
import { searchKanjiIds } from '@/services/search/search';
import type { SearchIndex } from '@/services/search/searchIndex';
import { selectIsFavorite } from '@/store/favorites';
import { selectMastery } from '@/store/itemStats';

import { useAppSelector } from './useAppStore';
import { useAsyncValue } from './useAsyncValue';

async function loadIndexOnDemand(isNeeded: boolean): Promise<SearchIndex | undefined> {
  return isNeeded ? loadSearchIndex() : undefined;
}

/** Returns the kanji that pass `filter`. Its query applies once the search index has loaded. */
export function useKanjiMatches(filter: KanjiFilter): Kanji[] {
  const { language } = useContentText();
  const query = filter.query.trim();
  const index = useAsyncValue(loadIndexOnDemand, query !== '');
  const candidates = useMemo(
    () =>
      index && query
        ? searchKanjiIds(index, query, language).map(getItem).filter(isKanji)
        : ALL_KANJI,
    [index, query, language],
  );

  return useAppSelector(
    (state) =>
      filterKanji(candidates, filter, (kanji, status) =>
        status === 'favorite'
          ? selectIsFavorite(state, { itemType: 'kanji', itemId: kanji.id })
          : selectMastery(state, kanji) === status,
      ),
    shallowEqual,
  );
}
