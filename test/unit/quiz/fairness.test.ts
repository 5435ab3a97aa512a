import { range } from 'es-toolkit';

import { SECTION_IDS } from '@/services/content/identifiers';
import { ALL_KANA, ALL_KANJI } from '@/services/content/learningItems';
import { ALL_LEVELS } from '@/services/content/levels';
import type { LearningItem } from '@/services/content/schemas';
import { createExam, createLevelQuiz } from '@/services/quiz/sessions';
import type { Question, QuestionContext, QuestionType } from '@/services/quiz/types';

import { findViolations } from './fairnessOracle';
import { createContext, getFraction, LANGUAGES, readMeanings, sampleQuestions } from './fixtures';

const LANGUAGE_INDEPENDENT_TYPES = ['kanaToSound', 'soundToKana', 'listening', 'reading'] as const;
const QUESTION_TYPES = [...LANGUAGE_INDEPENDENT_TYPES, 'meaning'] as const;

function getApplicableItems(type: QuestionType, isPro: boolean): LearningItem[] {
  const items = type === 'reading' || type === 'meaning' ? ALL_KANJI : ALL_KANA;
  return items.filter((item) => isPro || !item.isPro);
}

function sampleAllItems(
  type: QuestionType,
  context: QuestionContext,
  roundCount: number,
): Question[] {
  return getApplicableItems(type, context.isPro).flatMap(({ id }) =>
    sampleQuestions(id, type, context, roundCount),
  );
}

describe.each([
  ['a Pro user', true],
  ['a free user', false],
])('every item of %s', (_, isPro) => {
  test.each(QUESTION_TYPES)('has a %s question', (type) => {
    const context = createContext({ isPro });

    const idsWithoutQuestion = getApplicableItems(type, isPro)
      .map(({ id }) => id)
      .filter((id) => sampleQuestions(id, type, context, 1).length === 0);

    expect(idsWithoutQuestion).toEqual([]);
  });

  test.each(LANGUAGE_INDEPENDENT_TYPES)('has only fair %s questions', (type) => {
    const context = createContext({ isPro });

    expect(findViolations(sampleAllItems(type, context, 8), context)).toEqual([]);
  });

  test.each(LANGUAGES)('has only fair meaning questions in %s', (language) => {
    const context = createContext({ isPro, meanings: readMeanings(language) });

    expect(findViolations(sampleAllItems('meaning', context, 3), context)).toEqual([]);
  });
});

test.each(LANGUAGES)('the exams of every section are fair in %s', (language) => {
  const context = createContext({ meanings: readMeanings(language) });

  const questions = SECTION_IDS.flatMap((section) => createExam(section, context));

  expect(findViolations(questions, context)).toEqual([]);
});

describe('position of the correct option', () => {
  let questions: Question[];

  beforeAll(() => {
    const context = createContext();
    questions = range(12).flatMap(() =>
      ALL_LEVELS.flatMap((level) => createLevelQuiz(level, context)),
    );
  });

  test.each(QUESTION_TYPES)('is uniformly distributed in %s questions', (type) => {
    const indexes = questions
      .filter((question) => question.type === type)
      .map(({ correctIndex }) => correctIndex);
    const standardError = Math.sqrt((0.25 * 0.75) / indexes.length);

    const deviations = range(4).map((position) =>
      Math.abs(getFraction(indexes, (index) => index === position) - 0.25),
    );

    expect(Math.max(...deviations)).toBeLessThan(4 * standardError);
  });
});
