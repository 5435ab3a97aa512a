/** Checks a question from its visible text and the content. Imports no quiz generation code. */
import { memoize } from 'es-toolkit';
import { toRomaji } from 'wanakana';

import englishMeanings from '@/locales/en/kanji.json';
import { getItem } from '@/services/content/learningItems';
import { getLevel } from '@/services/content/levels';
import type { Kana, Kanji } from '@/services/content/schemas';
import type { Question, QuestionContext, QuizOption } from '@/services/quiz/types';

import { getCorrectOption, getDistractors } from './fixtures';

type Meanings = QuestionContext['meanings'];
/** Whether each named rule holds. */
type RuleResults = Record<string, boolean>;
type GetTrait = (option: QuizOption) => unknown;

function countDistinctTraits({ options }: Question, getTrait: GetTrait): number {
  return new Set(options.map(getTrait)).size;
}

function isCorrectOptionOutlier(question: Question, getTrait: GetTrait): boolean {
  const distractorTraits = new Set(getDistractors(question).map(getTrait));
  return distractorTraits.size === 1 && !distractorTraits.has(getTrait(getCorrectOption(question)));
}

function checkKanaRules(question: Question): RuleResults {
  const getKana = ({ itemId }: { itemId: string }): Kana => getItem(itemId) as Kana;
  const promptField = question.type === 'kanaToSound' ? 'char' : 'romaji';
  const optionField = question.type === 'kanaToSound' ? 'romaji' : 'char';
  const getSound: GetTrait = (option) =>
    /[をヲ]/.test(option.itemId) ? 'o' : getKana(option).romaji.replace('v', 'b');
  const isOutlierByRomaji = (pattern: RegExp): boolean =>
    isCorrectOptionOutlier(question, (option) => pattern.test(getKana(option).romaji));

  return {
    'prompt matches the type': question.prompt === getKana(question)[promptField],
    'each text belongs to its item': question.options.every(
      (option) => option.text === getKana(option)[optionField],
    ),
    'no two options sound alike': countDistinctTraits(question, getSound) === 4,
    'voicing does not reveal the answer': !isOutlierByRomaji(/^[gzjdbv]/),
    'the p mark does not reveal the answer': !isOutlierByRomaji(/^p/),
    'all or no options are combinations':
      countDistinctTraits(question, (option) => getKana(option).char.length) === 1,
  };
}

/** A final small tsu becomes "q", because `toRomaji` would drop it and equate カッ with か. */
const romanizeReading = memoize((reading: string): string =>
  toRomaji(reading.replace(/[.-]/g, '').replace(/[っッ]$/, 'q')).replace(/ou/g, 'oo'),
);

function romanizeStem(reading: string): string {
  return romanizeReading(reading.replace(/\..*/, ''));
}

function checkReadingRules(question: Question): RuleResults {
  const kanji = getItem(question.itemId) as Kanji;
  const readings = [...kanji.onyomi, ...kanji.kunyomi, ...kanji.otherReadings];
  const validSounds = [...readings.map(romanizeReading), ...readings.map(romanizeStem)];
  const isUniform = (pattern: RegExp): boolean =>
    countDistinctTraits(question, ({ text }) => pattern.test(text)) === 1;

  return {
    'prompt is the kanji': question.prompt === kanji.char,
    'each text is a first reading of its item': question.options.every(({ text, itemId }) => {
      const { onyomi, kunyomi } = getItem(itemId) as Kanji;
      return text === onyomi[0] || text === kunyomi[0];
    }),
    'no distractor is a dictionary reading': getDistractors(question).every(
      ({ text }) =>
        !validSounds.includes(romanizeReading(text)) && !validSounds.includes(romanizeStem(text)),
    ),
    'no two options sound alike':
      countDistinctTraits(question, ({ text }) => romanizeReading(text)) === 4,
    'options have one script': isUniform(/\p{Script=Katakana}/u),
    'all or no options have okurigana': isUniform(/\./),
    'all or no options are adjectives': isUniform(/\..*い$/),
    'the okurigana ending does not reveal the answer': !isCorrectOptionOutlier(
      question,
      ({ text }) => text.split('.')[1]?.at(-1),
    ),
  };
}

const normalizeMeaning = memoize((meaning: string): string =>
  meaning
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(.*?\)/g, '')
    .replace(/[\p{P}\s]+/gu, ' ')
    .trim(),
);

function hasSharedMeaning(question: Question, meanings: Meanings): boolean {
  const getMeanings = ({ itemId }: { itemId: string }): string[] =>
    (meanings[itemId] ?? []).map(normalizeMeaning).filter((meaning) => meaning !== '');
  const promptMeanings = getMeanings(question);
  return getDistractors(question)
    .flatMap(getMeanings)
    .some((meaning) => promptMeanings.includes(meaning));
}

function checkMeaningRules(question: Question, meanings: Meanings): RuleResults {
  return {
    'prompt is the kanji': question.prompt === getItem(question.itemId).char,
    'each text is the first meaning of its item': question.options.every(
      ({ text, itemId }) => text === meanings[itemId]?.[0],
    ),
    'no option contains the prompt': !question.options.some(({ text }) =>
      text.includes(question.prompt),
    ),
    'no distractor shares a displayed meaning': !hasSharedMeaning(question, meanings),
    'no distractor shares an English meaning': !hasSharedMeaning(question, englishMeanings),
  };
}

function checkCommonRules(question: Question, isPro: boolean): RuleResults {
  const { options } = question;
  return {
    'there are four options': options.length === 4,
    'texts are distinct': countDistinctTraits(question, ({ text }) => text) === 4,
    'items are distinct': countDistinctTraits(question, ({ itemId }) => itemId) === 4,
    'correctIndex selects the prompt item': getCorrectOption(question).itemId === question.itemId,
    'options are from one section':
      countDistinctTraits(question, ({ itemId }) => getLevel(getItem(itemId).levelId).section) ===
      1,
    'a free user sees only free items':
      isPro || options.every(({ itemId }) => !getItem(itemId).isPro),
  };
}

function checkTypeRules(question: Question, meanings: Meanings): RuleResults {
  if (question.type === 'reading') return checkReadingRules(question);
  if (question.type === 'meaning') return checkMeaningRules(question, meanings);
  return checkKanaRules(question);
}

/** Returns a description of each fairness rule that one of `questions` violates. */
export function findViolations(questions: Question[], context: QuestionContext): string[] {
  if (questions.length === 0) throw new Error('`questions` must not be empty');
  return questions.flatMap((question) =>
    Object.entries({
      ...checkCommonRules(question, context.isPro),
      ...checkTypeRules(question, context.meanings),
    })
      .filter(([, isSatisfied]) => !isSatisfied)
      .map(([rule]) => `${rule}: ${JSON.stringify(question)}`),
  );
}
