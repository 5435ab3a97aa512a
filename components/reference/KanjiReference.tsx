import type { ReactNode } from 'react';

import { useKanjiMatches } from '@/hooks/useKanjiMatches';
import { isFilterActive, type KanjiFilter } from '@/services/reference/kanjiFilter';

import { KanjiFilterBar } from './KanjiFilterBar';
import { KanjiLevelGrid } from './KanjiLevelGrid';
import { KanjiMatchGrid } from './KanjiMatchGrid';

interface KanjiReferenceProps {
  filter: KanjiFilter;
  onFilterChange: (filter: KanjiFilter) => void;
}

export function KanjiReference({ filter, onFilterChange }: KanjiReferenceProps): ReactNode {
  const filterProps = { filter, onFilterChange, matches: useKanjiMatches(filter) };
  return (
    <>
      <KanjiFilterBar {...filterProps} />
      {isFilterActive(filter) ? <KanjiMatchGrid {...filterProps} /> : <KanjiLevelGrid />}
    </>
  );
}
