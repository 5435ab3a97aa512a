import { useRef } from 'react';

import { type Answer, isAnswerCorrect } from '@/services/learning/answers';
import type { Question } from '@/services/quiz/types';
import { recordAnswer } from '@/store/itemStats';

import { useAppDispatch } from './useAppStore';

/** Returns a function that saves an answer and calls `onAnswer`, once for each question. */
export function useAnswerRecorder(onAnswer: (answer: Answer) => void): (answer: Answer) => void {
  const dispatch = useAppDispatch();
  const answeredQuestion = useRef<Question>(undefined);
  return (answer) => {
    if (answeredQuestion.current === answer.question) return;
    answeredQuestion.current = answer.question;
    dispatch(recordAnswer(answer.question.itemId, isAnswerCorrect(answer)));
    onAnswer(answer);
  };
}
