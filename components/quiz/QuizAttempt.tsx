import { type ReactNode, useState } from 'react';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { StepProgress } from '@/components/ui/StepProgress';
import { useScoredAttempt } from '@/hooks/useScoredAttempt';
import type { Level } from '@/services/content/schemas';
import { createLevelQuiz } from '@/services/quiz/sessions';
import { recordQuizScore } from '@/store/levelProgress';

import { FeedbackQuestion } from './FeedbackQuestion';
import { LeaveGuard } from './LeaveGuard';
import { QuizSummary } from './QuizSummary';

export function QuizAttempt({ level, onRetry }: { level: Level; onRetry: () => void }): ReactNode {
  const [questionIndex, setQuestionIndex] = useState(0);
  const { questions, answers, isInProgress, addAnswer } = useScoredAttempt(
    (context) => createLevelQuiz(level, context),
    (score) => recordQuizScore(level.id, score),
  );
  const question = questions[questionIndex];

  if (!question) {
    return (
      <DoubleTapGuard>
        <QuizSummary level={level} answers={answers} onRetry={onRetry} />
      </DoubleTapGuard>
    );
  }
  return (
    <>
      <LeaveGuard isActive={isInProgress} />
      <StepProgress current={questionIndex + 1} total={questions.length} color={level.section} />
      <FeedbackQuestion
        question={question}
        isLast={questionIndex === questions.length - 1}
        onAnswer={addAnswer}
        onContinue={() => setQuestionIndex(questionIndex + 1)}
      />
    </>
  );
}
