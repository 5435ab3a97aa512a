import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { isQueryTooLong, MAX_QUERY_LENGTH } from '@/services/search/queryLimit';

/** Shows `message` under "No matches", or the length limit when `query` exceeds it. */
export function NoMatches({ query, message }: { query: string; message: string }): ReactNode {
  const { t } = useTranslation();
  return isQueryTooLong(query) ? (
    <EmptyState
      icon="warning"
      title={t('search.tooLong')}
      message={t('search.tooLongMessage', { limit: MAX_QUERY_LENGTH })}
    />
  ) : (
    <EmptyState icon="search" title={t('search.noMatches')} message={message} />
  );
}
