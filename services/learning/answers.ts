import { getScore } from '../quiz/scoring';
import type { Question, QuestionType, QuizOption } from '../quiz/types';

export interface Answer {
  question: Question;
  selectedIndex: number;
}

export function isAnswerCorrect({ question, selectedIndex }: Answer): boolean {
  return selectedIndex === question.correctIndex;
}

export function countCorrectAnswers(answers: readonly Answer[]): number {
  return answers.filter(isAnswerCorrect).length;
}

export function scoreAnswers(answers: readonly Answer[]): number {
  return getScore(countCorrectAnswers(answers), answers.length);
}

export function hasJapaneseOptions(questionType: QuestionType): boolean {
  return questionType !== 'meaning' && questionType !== 'kanaToSound';
}

export function getOption(question: Question, optionIndex: number): QuizOption {
  const option = question.options[optionIndex];
  if (!option) throw new RangeError(`Question "${question.itemId}" has no option ${optionIndex}`);
  return option;
}
