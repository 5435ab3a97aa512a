import type { LearningItem } from '@/services/content/schemas';

/** A text that is correct for `item`, and a possible distractor for other items. */
export interface Answer<Item extends LearningItem> {
  item: Item;
  text: string;
  /** Visible form, such as the script. All options of a question have the same format. */
  format: string;
  /** Visible detail within a format. The correct option is never the sole outlier by variant. */
  variant?: string;
}

/** The part of question generation that depends on the question type. */
export interface AnswerRules<Item extends LearningItem> {
  /** Returns the answers that may be asked for `item`, at most one per format. */
  getAnswers: (item: Item) => Answer<Item>[];
  /** Whether a learner could defend the text of `candidate` as correct for `answer.item`. */
  isAmbiguous: (answer: Answer<Item>, candidate: Answer<Item>) => boolean;
  /** Whether two items share a feature that makes one an instructive distractor for the other. */
  areRelated: (first: Item, second: Item) => boolean;
}
