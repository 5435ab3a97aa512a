import type { ReactNode } from 'react';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { StepProgress } from '@/components/ui/StepProgress';
import { useAnswerRecorder } from '@/hooks/useAnswerRecorder';
import { useScoredAttempt } from '@/hooks/useScoredAttempt';
import type { SectionId } from '@/services/content/identifiers';
import { createExam } from '@/services/quiz/sessions';
import { recordExamScore } from '@/store/examResults';

import { ExamSummary } from './ExamSummary';
import { LeaveGuard } from './LeaveGuard';
import { QuestionView } from './QuestionView';

export function ExamAttempt({
  section,
  onRetry,
}: {
  section: SectionId;
  onRetry: () => void;
}): ReactNode {
  const { questions, answers, isInProgress, addAnswer } = useScoredAttempt(
    (context) => createExam(section, context),
    (score) => recordExamScore(section, score),
  );
  const submitAnswer = useAnswerRecorder(addAnswer);
  const question = questions[answers.length];

  return (
    <>
      <LeaveGuard isActive={isInProgress} />
      {question && (
        <StepProgress current={answers.length + 1} total={questions.length} color={section} />
      )}
      <DoubleTapGuard key={answers.length}>
        {question ? (
          <QuestionView
            question={question}
            onSelect={(selectedIndex) => submitAnswer({ question, selectedIndex })}
          />
        ) : (
          <ExamSummary answers={answers} onRetry={onRetry} />
        )}
      </DoubleTapGuard>
    </>
  );
}
