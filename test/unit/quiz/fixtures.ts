import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { range } from 'es-toolkit';

import englishMeanings from '@/locales/en/kanji.json';
import { getItem } from '@/services/content/learningItems';
import { getLevel, getLevelItems } from '@/services/content/levels';
import { createCandidateQuestions } from '@/services/quiz/questions';
import type { Question, QuestionContext, QuestionType, QuizOption } from '@/services/quiz/types';
import { createSeededRandom } from '@/test/support/seededRandom';

const LOCALES_DIRECTORY = join(__dirname, '../../../locales');

function getMeaningsPath(language: string): string {
  return join(LOCALES_DIRECTORY, language, 'kanji.json');
}

export const LANGUAGES = readdirSync(LOCALES_DIRECTORY).filter((language) =>
  existsSync(getMeaningsPath(language)),
);

export function readMeanings(language: string): QuestionContext['meanings'] {
  return JSON.parse(readFileSync(getMeaningsPath(language), 'utf8'));
}

/** Returns the context of a new Pro user with an English interface, unless overridden. */
export function createContext(overrides: Partial<QuestionContext> = {}): QuestionContext {
  return {
    meanings: englishMeanings,
    stats: {},
    isPro: true,
    random: createSeededRandom(1),
    ...overrides,
  };
}

/** Returns `roundCount` rounds of the questions that the quiz of its level can ask on `itemId`. */
export function sampleQuestions(
  itemId: string,
  type: QuestionType,
  context: QuestionContext = createContext(),
  roundCount = 50,
): Question[] {
  const item = getItem(itemId);
  const levelItems = getLevelItems(getLevel(item.levelId));
  return range(roundCount).flatMap(() => createCandidateQuestions(item, type, levelItems, context));
}

export function getCorrectOption({ options, correctIndex }: Question): QuizOption {
  const option = options[correctIndex];
  if (!option) throw new Error(`correctIndex ${correctIndex} is outside ${options.length} options`);
  return option;
}

export function getDistractors({ options, correctIndex }: Question): QuizOption[] {
  return options.filter((_, index) => index !== correctIndex);
}

export function getDistractorIds(question: Question): string[] {
  return getDistractors(question).map(({ itemId }) => itemId);
}

export function getFraction<T>(values: readonly T[], predicate: (value: T) => boolean): number {
  return values.filter(predicate).length / values.length;
}
