import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LevelRoute } from '@/components/learning/LevelRoute';
import { QuizAttempt } from '@/components/quiz/QuizAttempt';
import type { Level } from '@/services/content/schemas';

function QuizScreen({ level }: { level: Level }): ReactNode {
  const { t } = useTranslation();
  const [attemptNumber, setAttemptNumber] = useState(1);
  return (
    <>
      <Stack.Screen options={{ title: t('quiz.title') }} />
      <QuizAttempt
        key={attemptNumber}
        level={level}
        onRetry={() => setAttemptNumber(attemptNumber + 1)}
      />
    </>
  );
}

export default function QuizRoute(): ReactNode {
  return (
    <LevelRoute levelId={useLocalSearchParams<{ levelId: string }>().levelId} screen={QuizScreen} />
  );
}
