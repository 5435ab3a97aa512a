import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionRoute } from '@/components/learning/SectionRoute';
import { ExamAttempt } from '@/components/quiz/ExamAttempt';
import { ExamIntro } from '@/components/quiz/ExamIntro';
import type { SectionId } from '@/services/content/identifiers';

function ExamScreen({ section }: { section: SectionId }): ReactNode {
  const { t } = useTranslation();
  const [attemptCount, setAttemptCount] = useState(0);
  const startAttempt = (): void => setAttemptCount(attemptCount + 1);
  return (
    <>
      <Stack.Screen options={{ title: t('exam.title') }} />
      {attemptCount === 0 ? (
        <ExamIntro section={section} onStart={startAttempt} />
      ) : (
        <ExamAttempt key={attemptCount} section={section} onRetry={startAttempt} />
      )}
    </>
  );
}

export default function ExamRoute(): ReactNode {
  return <SectionRoute screen={ExamScreen} />;
}
