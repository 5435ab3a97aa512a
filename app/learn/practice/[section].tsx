import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PrerequisiteNotice } from '@/components/learning/PrerequisiteNotice';
import { SectionRoute } from '@/components/learning/SectionRoute';
import { PracticeSession } from '@/components/quiz/PracticeSession';
import { useAppSelector } from '@/hooks/useAppStore';
import type { SectionId } from '@/services/content/identifiers';
import { getPracticeItems } from '@/services/learning/progress';
import { selectLevelProgress } from '@/store/levelProgress';

function PracticeScreen({ section }: { section: SectionId }): ReactNode {
  const { t } = useTranslation();
  const items = getPracticeItems(section, useAppSelector(selectLevelProgress));
  return (
    <>
      <Stack.Screen options={{ title: t('practice.title') }} />
      {items.length > 0 ? (
        <PracticeSession items={items} />
      ) : (
        <PrerequisiteNotice
          section={section}
          title={t('practice.emptyTitle')}
          message={t('practice.emptyMessage')}
        />
      )}
    </>
  );
}

export default function PracticeRoute(): ReactNode {
  return <SectionRoute screen={PracticeScreen} />;
}
