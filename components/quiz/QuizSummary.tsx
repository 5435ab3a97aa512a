import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/Footer';
import { IconBadge } from '@/components/ui/IconBadge';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import type { Level } from '@/services/content/schemas';
import { type Answer, isAnswerCorrect, scoreAnswers } from '@/services/learning/answers';
import { findNextLevel } from '@/services/learning/progress';
import { formatScore } from '@/services/localization/formatting';
import { PASSING_SCORE } from '@/services/quiz/scoring';
import { useContentText } from '@/providers/LanguageProvider';

import { AnswerList } from './AnswerList';
import { ScorePanel } from './ScorePanel';

interface QuizSummaryProps {
  level: Level;
  answers: readonly Answer[];
  onRetry: () => void;
}

export function QuizSummary({ level, answers, onRetry }: QuizSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useContentText();
  const hasPassed = scoreAnswers(answers) >= PASSING_SCORE;
  const nextLevel = findNextLevel(level);
  return (
    <>
      <ScrollScreen>
        <ScorePanel
          title={t(hasPassed ? 'quiz.passed' : 'quiz.failed')}
          hint={
            hasPassed
              ? undefined
              : t('quiz.passMark', { score: formatScore(PASSING_SCORE, language) })
          }
          answers={answers}
        >
          <IconBadge
            name={hasPassed ? 'check' : 'transport'}
            tone={hasPassed ? 'success' : 'accent'}
            size={72}
          />
        </ScorePanel>
        <AnswerList
          title={t('quiz.missed')}
          answers={answers.filter((answer) => !isAnswerCorrect(answer))}
        />
      </ScrollScreen>
      <Footer>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('quiz.review')}
            onPress={() => router.replace(`/learn/level/${level.id}`)}
          />
          <Button
            variant={hasPassed ? 'secondary' : 'primary'}
            label={t('common.retry')}
            onPress={onRetry}
          />
        </ButtonRow>
        {hasPassed && nextLevel && (
          <Button
            label={t('quiz.nextLevel')}
            onPress={() => router.replace(`/learn/level/${nextLevel.id}`)}
          />
        )}
        {hasPassed && !nextLevel && (
          <Button label={t('common.done')} onPress={() => router.dismissTo('/learn')} />
        )}
      </Footer>
    </>
  );
}
