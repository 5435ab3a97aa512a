import { memoize } from 'es-toolkit';

import { isKanji } from '@/services/content/learningItems';
import { getLevel, getSectionItems } from '@/services/content/levels';
import type { Kana, Kanji, LearningItem } from '@/services/content/schemas';

import { type DistractorSource, selectDistractors } from './distractors';
import { shuffleElements } from './random';
import { createKanaRules } from './rules/kanaRules';
import { createMeaningRules } from './rules/meaningRules';
import { READING_RULES } from './rules/readingRules';
import type { Question, QuestionContext, QuestionType } from './types';

const getCachedSectionItems = memoize(getSectionItems);

function isKana(item: LearningItem): item is Kana {
  return !isKanji(item);
}

export function filterAccessibleItems(
  items: readonly LearningItem[],
  isPro: boolean,
): readonly LearningItem[] {
  return isPro ? items : items.filter((item) => !item.isPro);
}

function getPrompt(item: LearningItem, type: QuestionType): string {
  return isKana(item) && type !== 'kanaToSound' ? item.romaji : item.char;
}

function createQuestionsFromSource<Item extends LearningItem>(
  item: Item,
  type: QuestionType,
  source: DistractorSource<Item>,
  context: QuestionContext,
): Question[] {
  return shuffleElements(source.rules.getAnswers(item), context.random).flatMap((correct) => {
    const distractors = selectDistractors(correct, source, context);
    if (!distractors) return [];
    const answers = shuffleElements([correct, ...distractors], context.random);
    return {
      type,
      itemId: item.id,
      prompt: getPrompt(item, type),
      options: answers.map((answer) => ({ text: answer.text, itemId: answer.item.id })),
      correctIndex: answers.indexOf(correct),
    };
  });
}

/**
 * Returns, in random order, one question of `type` for each answer of `item` that can be asked
 * fairly: up to two for a reading (on and kun), otherwise up to one. `sessionItems` are the
 * accessible items that the session can ask, all from the section of `item`.
 */
export function createCandidateQuestions(
  item: LearningItem,
  type: QuestionType,
  sessionItems: readonly LearningItem[],
  context: QuestionContext,
): Question[] {
  const { section } = getLevel(item.levelId);
  const sectionItems = filterAccessibleItems(getCachedSectionItems(section), context.isPro);

  if (isKana(item)) {
    const source: DistractorSource<Kana> = {
      rules: createKanaRules(type === 'kanaToSound' ? 'romaji' : 'char'),
      sectionItems: sectionItems.filter(isKana),
      sessionItems: sessionItems.filter(isKana),
    };
    return createQuestionsFromSource(item, type, source, context);
  }

  const source: DistractorSource<Kanji> = {
    rules: type === 'reading' ? READING_RULES : createMeaningRules(context.meanings),
    sectionItems: sectionItems.filter(isKanji),
    sessionItems: sessionItems.filter(isKanji),
  };
  return createQuestionsFromSource(item, type, source, context);
}
