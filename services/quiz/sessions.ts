import { sortBy } from 'es-toolkit';

import type { SectionId } from '@/services/content/identifiers';
import { isKanji } from '@/services/content/learningItems';
import { getLevelItems, getSectionItems } from '@/services/content/levels';
import type { LearningItem, Level } from '@/services/content/schemas';

import { createCandidateQuestions, filterAccessibleItems } from './questions';
import { selectWeightedElement, shuffleElements } from './random';
import type { Question, QuestionContext, QuestionType } from './types';

export const QUIZ_QUESTION_COUNT = 10;
export const EXAM_QUESTION_COUNT = 20;

const KANJI_TYPES: readonly QuestionType[] = ['reading', 'meaning'];
const KANA_TYPES: readonly QuestionType[] = ['kanaToSound', 'soundToKana', 'listening'];
const KANA_EXAM_TYPES: readonly QuestionType[] = ['kanaToSound'];

interface Session {
  /** The items that the session can ask. */
  items: readonly LearningItem[];
  kanaTypes: readonly QuestionType[];
  context: QuestionContext;
}

function createSession(
  requestedItems: readonly LearningItem[],
  kanaTypes: readonly QuestionType[],
  context: QuestionContext,
): Session {
  const items = filterAccessibleItems(requestedItems, context.isPro);
  if (items.length === 0) {
    throw new Error(
      `No accessible item among ${requestedItems.length} requested (isPro: ${context.isPro})`,
    );
  }
  return { items, kanaTypes, context };
}

function getCorrectText({ options, correctIndex }: Question): string | undefined {
  return options[correctIndex]?.text;
}

function hasSessionDistractor(question: Question, session: Session): boolean {
  return question.options.some(
    ({ itemId }) => itemId !== question.itemId && session.items.some(({ id }) => id === itemId),
  );
}

/**
 * Creates a question of a random type. Types and answers that `previousQuestions` used least for
 * `item` come first, and a type without a fair question is skipped.
 */
function createQuestion(
  item: LearningItem,
  session: Session,
  previousQuestions: readonly Question[] = [],
): Question {
  const { items, kanaTypes, context } = session;
  const history = previousQuestions.filter(({ itemId }) => itemId === item.id);
  const countTypeUses = (type: QuestionType): number =>
    history.filter((previous) => previous.type === type).length;
  const countAnswerUses = (question: Question): number =>
    history.filter((previous) => getCorrectText(previous) === getCorrectText(question)).length;

  const types = shuffleElements(isKanji(item) ? KANJI_TYPES : kanaTypes, context.random);
  types.sort((first, second) => countTypeUses(first) - countTypeUses(second));

  for (const type of types) {
    const [question] = sortBy(createCandidateQuestions(item, type, items, context), [
      countAnswerUses,
      (candidate) => (hasSessionDistractor(candidate, session) ? 0 : 1),
    ]);
    if (question) return question;
  }
  throw new Error(`No fair question exists for item "${item.id}" (isPro: ${context.isPro})`);
}

/** Concatenates shuffled rounds of `items`, with no item twice in succession. */
function createQuizSequence(items: readonly LearningItem[], random: () => number): LearningItem[] {
  const sequence: LearningItem[] = [];
  while (sequence.length < QUIZ_QUESTION_COUNT) {
    const round = shuffleElements(items, random);
    if (round[0] === sequence[sequence.length - 1]) round.reverse();
    sequence.push(...round);
  }
  return sequence.slice(0, QUIZ_QUESTION_COUNT);
}

/** Returns ten questions that cover every item of `level`. Throws if no item is accessible. */
export function createLevelQuiz(level: Level, context: QuestionContext): Question[] {
  const session = createSession(getLevelItems(level), KANA_TYPES, context);
  const questions: Question[] = [];
  for (const item of createQuizSequence(session.items, context.random)) {
    questions.push(createQuestion(item, session, questions));
  }
  return questions;
}

/** Returns questions on twenty distinct items of `section`. Throws if no item is accessible. */
export function createExam(section: SectionId, context: QuestionContext): Question[] {
  const session = createSession(getSectionItems(section), KANA_EXAM_TYPES, context);
  return shuffleElements(session.items, context.random)
    .slice(0, EXAM_QUESTION_COUNT)
    .map((item) => createQuestion(item, session));
}

function getPracticeWeight(item: LearningItem, stats: QuestionContext['stats']): number {
  const { correct, wrong } = stats[item.id] ?? { correct: 0, wrong: 0 };
  return (wrong + 1) / (correct + 1);
}

/**
 * Returns a question on one of `items`, which must belong to one section. `previousItemId` is
 * repeated only if it is the sole accessible item. Throws if no item is accessible.
 */
export function createPracticeQuestion(
  items: readonly LearningItem[],
  previousItemId: string | undefined,
  context: QuestionContext,
): Question {
  const session = createSession(items, KANA_TYPES, context);
  const otherItems = session.items.filter(({ id }) => id !== previousItemId);
  const item = selectWeightedElement(
    otherItems.length > 0 ? otherItems : session.items,
    (candidate) => getPracticeWeight(candidate, context.stats),
    context.random,
  );
  return createQuestion(item, session);
}
