import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { useAnswerRecorder } from '@/hooks/useAnswerRecorder';
import { triggerResultHaptic } from '@/platform/haptics';
import { type Answer, isAnswerCorrect } from '@/services/learning/answers';
import type { Question } from '@/services/quiz/types';

import { AnswerFeedback } from './AnswerFeedback';
import { QuestionView } from './QuestionView';

interface FeedbackQuestionProps {
  question: Question;
  isLast?: boolean;
  onAnswer: (answer: Answer) => void;
  onContinue: () => void;
}

/** A question with immediate feedback. Skipping one listening question skips the later ones too. */
export function FeedbackQuestion({
  question,
  isLast,
  onAnswer,
  onContinue,
}: FeedbackQuestionProps): ReactNode {
  const { t } = useTranslation();
  const [lastAnswer, setLastAnswer] = useState<Answer>();
  const [isListeningSkipped, setIsListeningSkipped] = useState(false);
  const answer = lastAnswer?.question === question ? lastAnswer : undefined;
  const displayedType =
    isListeningSkipped && question.type === 'listening' ? 'soundToKana' : question.type;

  const submitAnswer = useAnswerRecorder((newAnswer) => {
    setLastAnswer(newAnswer);
    triggerResultHaptic(isAnswerCorrect(newAnswer));
    onAnswer(newAnswer);
  });

  return (
    <>
      <QuestionView
        question={{ ...question, type: displayedType }}
        selectedIndex={answer?.selectedIndex}
        onSelect={(selectedIndex) => submitAnswer({ question, selectedIndex })}
        onSkipListening={() => setIsListeningSkipped(true)}
      />
      <Footer>
        {answer && <AnswerFeedback answer={answer} />}
        <Button
          label={t(isLast ? 'quiz.seeResults' : 'common.continue')}
          disabled={!answer}
          onPress={onContinue}
        />
      </Footer>
    </>
  );
}
