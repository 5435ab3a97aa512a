import type { Question, QuestionType } from '@/services/quiz/types';

import { findViolations } from './fairnessOracle';
import { createContext } from './fixtures';

/** The first entry of `textsByItemId` is the correct option. */
function createQuestion(type: QuestionType, textsByItemId: Record<string, string>): Question {
  const options = Object.entries(textsByItemId).map(([itemId, text]) => ({ itemId, text }));
  const [itemId = ''] = Object.keys(textsByItemId);
  return { type, itemId, prompt: itemId, options, correctIndex: 0 };
}

test.each<[string, QuestionType, Record<string, string>]>([
  ['no two options sound alike', 'kanaToSound', { お: 'o', を: 'wo', あ: 'a', い: 'i' }],
  ['voicing does not reveal', 'kanaToSound', { が: 'ga', か: 'ka', あ: 'a', い: 'i' }],
  ['options are combinations', 'kanaToSound', { きゃ: 'kya', か: 'ka', あ: 'a', い: 'i' }],
  ['is a dictionary reading', 'reading', { 山: 'サン', 千: 'セン', 一: 'イチ', 六: 'ロク' }],
  ['options have one script', 'reading', { 山: 'サン', 川: 'かわ', 右: 'みぎ', 上: 'うえ' }],
  ['shares a displayed meaning', 'meaning', { 言: 'say', 語: 'language', 一: 'one', 二: 'two' }],
])('reports a violation of the rule "%s"', (rule, type, textsByItemId) => {
  const violations = findViolations([createQuestion(type, textsByItemId)], createContext());

  expect(violations).toContainEqual(expect.stringContaining(rule));
});
