import { useState } from 'react';

import { type Answer, scoreAnswers } from '@/services/learning/answers';
import type { Question, QuestionContext } from '@/services/quiz/types';
import type { AppThunk } from '@/store/types';

import { useAppDispatch } from './useAppStore';
import { useQuestionContext } from './useQuestionContext';

interface ScoredAttempt {
  questions: readonly Question[];
  answers: readonly Answer[];
  /** True from the first answer until the last. */
  isInProgress: boolean;
  addAnswer: (answer: Answer) => void;
}

/** One run of a quiz or exam. The score is saved with the last answer, before any summary opens. */
export function useScoredAttempt(
  createQuestions: (context: QuestionContext) => Question[],
  recordScore: (score: number) => AppThunk,
): ScoredAttempt {
  const dispatch = useAppDispatch();
  const getQuestionContext = useQuestionContext();
  const [questions] = useState(() => createQuestions(getQuestionContext()));
  const [answers, setAnswers] = useState<readonly Answer[]>([]);

  function addAnswer(answer: Answer): void {
    const nextAnswers = [...answers, answer];
    setAnswers(nextAnswers);
    if (nextAnswers.length === questions.length) dispatch(recordScore(scoreAnswers(nextAnswers)));
  }

  return {
    questions,
    answers,
    isInProgress: answers.length > 0 && answers.length < questions.length,
    addAnswer,
  };
}
