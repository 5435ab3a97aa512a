import { groupBy, meanBy, range, uniq, windowed } from 'es-toolkit';

import englishMeanings from '@/locales/en/kanji.json';
import { SECTION_IDS } from '@/services/content/identifiers';
import { getItem, isKanji } from '@/services/content/learningItems';
import { ALL_LEVELS, getLevel, getLevelItems, getSectionItems } from '@/services/content/levels';
import type { LearningItem, Level } from '@/services/content/schemas';
import { createExam, createLevelQuiz, createPracticeQuestion } from '@/services/quiz/sessions';
import type { Question, QuestionContext } from '@/services/quiz/types';

import { findViolations } from './fairnessOracle';
import { createContext, getFraction } from './fixtures';

function getItemIds(questions: Question[]): string[] {
  return questions.map(({ itemId }) => itemId);
}

function getTypes(questions: Question[]): string[] {
  return uniq(questions.map(({ type }) => type)).sort();
}

function hasConsecutiveRepeat(questions: Question[]): boolean {
  return windowed(getItemIds(questions), 2).some(([first, second]) => first === second);
}

function countSameLevelOptions({ itemId, options }: Question): number {
  const { levelId } = getItem(itemId);
  return options.filter((option) => getItem(option.itemId).levelId === levelId).length;
}

function runPractice(items: LearningItem[], count: number, context: QuestionContext): Question[] {
  const questions: Question[] = [];
  while (questions.length < count) {
    questions.push(createPracticeQuestion(items, questions.at(-1)?.itemId, context));
  }
  return questions;
}

describe('createLevelQuiz', () => {
  let quizzes: { level: Level; questions: Question[] }[];
  let allQuestions: Question[];

  function findFailingLevelIds(
    isValid: (questions: Question[], level: Level) => boolean,
  ): string[] {
    return quizzes
      .filter(({ questions, level }) => !isValid(questions, level))
      .map(({ level }) => level.id);
  }

  beforeAll(() => {
    const context = createContext();
    quizzes = range(5).flatMap(() =>
      ALL_LEVELS.map((level) => ({ level, questions: createLevelQuiz(level, context) })),
    );
    allQuestions = quizzes.flatMap(({ questions }) => questions);
  });

  test('has ten questions', () => {
    expect(findFailingLevelIds((questions) => questions.length === 10)).toEqual([]);
  });

  test('asks exactly the items of the level', () => {
    for (const { level, questions } of quizzes) {
      expect(new Set(getItemIds(questions))).toEqual(new Set(level.itemIds));
    }
  });

  test('never asks an item twice in succession', () => {
    expect(findFailingLevelIds((questions) => !hasConsecutiveRepeat(questions))).toEqual([]);
  });

  test('repeats a type for an item only after using all of its types', () => {
    const failingLevelIds = findFailingLevelIds((questions) =>
      Object.entries(groupBy(questions, ({ itemId }) => itemId)).every(
        ([itemId, itemQuestions]) => {
          const typeCount = isKanji(getItem(itemId)) ? 2 : 3;
          return getTypes(itemQuestions).length === Math.min(itemQuestions.length, typeCount);
        },
      ),
    );

    expect(failingLevelIds).toEqual([]);
  });

  test('asks readings and meanings equally often', () => {
    const kanjiQuestions = allQuestions.filter(({ itemId }) => isKanji(getItem(itemId)));

    expect(getFraction(kanjiQuestions, ({ type }) => type === 'reading')).toBeCloseTo(0.5, 1);
  });

  test('asks kana in all three ways', () => {
    const kanaQuestions = allQuestions.filter(({ itemId }) => !isKanji(getItem(itemId)));

    expect(getTypes(kanaQuestions)).toEqual(['kanaToSound', 'listening', 'soundToKana']);
  });

  test('has only fair questions', () => {
    expect(findViolations(allQuestions, createContext())).toEqual([]);
  });

  test('has another option from the level in at least 99% of questions', () => {
    const fraction = getFraction(allQuestions, (question) => countSameLevelOptions(question) > 1);

    expect(fraction).toBeGreaterThanOrEqual(0.99);
  });

  test('gives under 35% to a learner who guesses among the options from the level', () => {
    const successRate = meanBy(allQuestions, (question) => 1 / countSameLevelOptions(question));

    expect(successRate).toBeLessThan(0.35);
  });

  test('asks the reading if the first meaning contains the kanji', () => {
    const context = createContext({ meanings: { ...englishMeanings, 山: ['山', '高峰'] } });

    const questions = range(20)
      .flatMap(() => createLevelQuiz(getLevel(getItem('山').levelId), context))
      .filter(({ itemId }) => itemId === '山');

    expect(getTypes(questions)).toEqual(['reading']);
  });

  test('is deterministic for a seed', () => {
    const level = getLevel('n5-1');

    expect(createLevelQuiz(level, createContext())).toEqual(
      createLevelQuiz(level, createContext()),
    );
  });

  test('shows a free user exactly 92 kana and 54 kanji', () => {
    const context = createContext({ isPro: false });

    const items = uniq(
      ALL_LEVELS.filter((level) => !level.isPro)
        .flatMap((level) => createLevelQuiz(level, context))
        .flatMap(({ options }) => options.map(({ itemId }) => getItem(itemId))),
    );

    const kanjiCount = items.filter(isKanji).length;
    expect({ kanaCount: items.length - kanjiCount, kanjiCount }).toEqual({
      kanaCount: 92,
      kanjiCount: 54,
    });
  });

  test('throws for a Pro level and a free user', () => {
    expect(() => createLevelQuiz(getLevel('n4-1'), createContext({ isPro: false }))).toThrow(
      'No accessible item',
    );
  });
});

describe('createExam', () => {
  test.each(SECTION_IDS)('asks twenty distinct items in %s', (section) => {
    const itemIds = getItemIds(createExam(section, createContext()));

    expect(itemIds).toHaveLength(20);
    expect(uniq(itemIds)).toEqual(itemIds);
  });

  test('samples the whole section', () => {
    const context = createContext();

    const itemIds = getItemIds(range(80).flatMap(() => createExam('n5', context)));

    expect(new Set(itemIds)).toEqual(new Set(getSectionItems('n5').map(({ id }) => id)));
  });

  test.each(['hiragana', 'katakana'] as const)('asks only kanaToSound in %s', (section) => {
    expect(getTypes(createExam(section, createContext()))).toEqual(['kanaToSound']);
  });

  test('asks readings and meanings in a kanji section', () => {
    expect(getTypes(createExam('n3', createContext()))).toEqual(['meaning', 'reading']);
  });
});

describe('createPracticeQuestion', () => {
  const levelItems = getLevelItems(getLevel('hiragana-1'));

  test('selects items with weight (wrong + 1) / (correct + 1)', () => {
    const items = ['あ', 'い', 'う'].map(getItem);
    const stats = { あ: { correct: 1, wrong: 6 }, い: { correct: 1, wrong: 0 } };
    const context = createContext({ stats });
    const expectedFractions = { あ: 3.5 / 5, い: 0.5 / 5, う: 1 / 5 };

    const itemIds = range(5000).map(() => createPracticeQuestion(items, undefined, context).itemId);

    for (const [itemId, expectedFraction] of Object.entries(expectedFractions)) {
      const fraction = getFraction(itemIds, (id) => id === itemId);
      expect(Math.abs(fraction - expectedFraction)).toBeLessThan(0.025);
    }
  });

  test('never repeats the previous item, even if it has the highest weight', () => {
    const context = createContext({ stats: { あ: { correct: 0, wrong: 1000 } } });

    expect(hasConsecutiveRepeat(runPractice(levelItems, 200, context))).toBe(false);
  });

  test('repeats the previous item if it is the only one', () => {
    expect(createPracticeQuestion([getItem('あ')], 'あ', createContext()).itemId).toBe('あ');
  });

  test('asks only the given items', () => {
    const itemIds = getItemIds(runPractice(levelItems, 200, createContext()));

    expect(new Set(itemIds)).toEqual(new Set(levelItems.map(({ id }) => id)));
  });

  test.each(SECTION_IDS)('has only fair questions for a learner partway through %s', (section) => {
    const items = getSectionItems(section).slice(0, 60);
    const stats = Object.fromEntries(items.map(({ id }) => [id, { correct: 2, wrong: 1 }]));
    const context = createContext({ stats });

    expect(findViolations(runPractice(items, 300, context), context)).toEqual([]);
  });

  test('omits Pro items for a free user', () => {
    const context = createContext({ isPro: false });

    expect(findViolations(runPractice(getSectionItems('n5'), 200, context), context)).toEqual([]);
  });

  test('throws if items is empty', () => {
    expect(() => createPracticeQuestion([], undefined, createContext())).toThrow(
      'No accessible item',
    );
  });
});
