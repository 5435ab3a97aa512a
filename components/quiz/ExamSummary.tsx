import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Seal } from '@/components/learning/Seal';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/Footer';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StampAnimation } from '@/components/ui/StampAnimation';
import { type Answer, isAnswerCorrect } from '@/services/learning/answers';

import { AnswerList } from './AnswerList';
import { ScorePanel } from './ScorePanel';

export function ExamSummary({
  answers,
  onRetry,
}: {
  answers: readonly Answer[];
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScrollScreen>
        {answers.every(isAnswerCorrect) ? (
          <ScorePanel title={t('exam.perfect')} hint={t('learn.sealEarned')} answers={answers}>
            <StampAnimation>
              <Seal size={140} isEarned />
            </StampAnimation>
          </ScorePanel>
        ) : (
          <ScorePanel title={t('exam.finished')} hint={t('exam.sealHint')} answers={answers}>
            <Seal size={96} isEarned={false} />
          </ScorePanel>
        )}
        <AnswerList title={t('exam.answers')} answers={answers} />
      </ScrollScreen>
      <Footer>
        <ButtonRow>
          <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
          <Button label={t('common.done')} onPress={() => router.dismissTo('/learn')} />
        </ButtonRow>
      </Footer>
    </>
  );
}
