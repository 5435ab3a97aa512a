import type { LearningItem } from '@/services/content/schemas';

import { removeRandomElement } from './random';
import type { Answer, AnswerRules } from './rules/types';
import type { QuestionContext } from './types';

const DISTRACTOR_COUNT = 3;

export interface DistractorSource<Item extends LearningItem> {
  rules: AnswerRules<Item>;
  /** Items of the prompt's section that the user has access to. */
  sectionItems: readonly Item[];
  /** The subset of `sectionItems` that the session can ask, such as the items of one level. */
  sessionItems: readonly Item[];
}

/** The elements of `items` that satisfy `predicate`, which is evaluated lazily. */
interface CandidateTier<Item extends LearningItem> {
  items: readonly Item[];
  predicate?: (item: Item) => boolean;
}

/**
 * Returns the candidate tiers of each distractor, in order of preference. The learner knows that
 * the correct option is a session item, so two distractors are session items where possible.
 */
function getCandidateTiers<Item extends LearningItem>(
  prompt: Item,
  { rules, sectionItems, sessionItems }: DistractorSource<Item>,
  stats: QuestionContext['stats'],
): CandidateTier<Item>[][] {
  const isRelated = (item: Item): boolean => rules.areRelated(prompt, item);
  const isSeen = (item: Item): boolean => stats[item.id] !== undefined;

  const lookAlikes = { items: sectionItems.filter((item) => prompt.lookAlikes.includes(item.id)) };
  const seen = { items: sectionItems.filter(isSeen) };
  const seenRelated = { items: seen.items, predicate: isRelated };
  const related = { items: sectionItems, predicate: isRelated };
  const section = { items: sectionItems };

  const sessionLookAlikes = {
    items: lookAlikes.items.filter((item) => sessionItems.includes(item)),
  };
  const sessionRelated = { items: sessionItems, predicate: isRelated };
  // A seen prompt must not be the only familiar option.
  const sessionSeen = { items: isSeen(prompt) ? sessionItems : [], predicate: isSeen };
  const session = { items: sessionItems };

  return [
    [sessionLookAlikes, sessionRelated, session, seen, section],
    [sessionSeen, session, seen, section],
    [lookAlikes, seenRelated, related, seen, session, section],
  ];
}

/** Whether `distractors` is a complete set that shares a variant which `correct` lacks. */
function isSoleOutlier<Item extends LearningItem>(
  correct: Answer<Item>,
  distractors: Answer<Item>[],
): boolean {
  return (
    distractors.length === DISTRACTOR_COUNT &&
    distractors.every(
      ({ variant }) => variant !== correct.variant && variant === distractors[0]?.variant,
    )
  );
}

/** Returns a random eligible answer from the first tier that has one. */
function findEligibleAnswer<Item extends LearningItem>(
  tiers: CandidateTier<Item>[],
  getEligibleAnswer: (item: Item) => Answer<Item> | undefined,
  random: () => number,
): Answer<Item> | undefined {
  for (const { items, predicate } of tiers) {
    const remainingItems = items.slice();
    while (remainingItems.length > 0) {
      const item = removeRandomElement(remainingItems, random);
      if (predicate && !predicate(item)) continue;
      const answer = getEligibleAnswer(item);
      if (answer) return answer;
    }
  }
  return undefined;
}

/** Returns three fair distractors for `correct`, or undefined if `source` has too few. */
export function selectDistractors<Item extends LearningItem>(
  correct: Answer<Item>,
  source: DistractorSource<Item>,
  { stats, random }: QuestionContext,
): Answer<Item>[] | undefined {
  const { rules } = source;
  const distractors: Answer<Item>[] = [];
  const isEligible = (candidate: Answer<Item>): boolean =>
    candidate.format === correct.format &&
    !isSoleOutlier(correct, [...distractors, candidate]) &&
    ![correct, ...distractors].some((selected) => rules.isAmbiguous(selected, candidate));
  const getEligibleAnswer = (item: Item): Answer<Item> | undefined =>
    rules.getAnswers(item).find(isEligible);

  for (const tiers of getCandidateTiers(correct.item, source, stats)) {
    const distractor = findEligibleAnswer(tiers, getEligibleAnswer, random);
    if (!distractor) return undefined;
    distractors.push(distractor);
  }
  return distractors;
}
