import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useAppSelector } from '@/hooks/useAppStore';
import type { SectionId } from '@/services/content/identifiers';
import { findFirstIncompleteLevel } from '@/services/learning/progress';
import { selectLevelProgress } from '@/store/levelProgress';

interface PrerequisiteNoticeProps {
  section: SectionId;
  title: string;
  /** Defaults to naming the open level. */
  message?: string;
}

/** Explains that a level must be completed first, and links to the section's open level. */
export function PrerequisiteNotice({
  section,
  title,
  message,
}: PrerequisiteNoticeProps): ReactNode {
  const { t } = useTranslation();
  const openLevel = findFirstIncompleteLevel(section, useAppSelector(selectLevelProgress));
  const action = openLevel && {
    label: t('learn.goToLevel', { number: openLevel.order }),
    onPress: (): void => router.replace(`/learn/level/${openLevel.id}`),
  };
  return (
    <ScrollScreen>
      <EmptyState
        icon="transport"
        title={title}
        message={message ?? t('learn.unreached', { number: openLevel?.order })}
        action={action}
      />
    </ScrollScreen>
  );
}
