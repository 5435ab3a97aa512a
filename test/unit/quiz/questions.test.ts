import { range, uniq } from 'es-toolkit';

import englishMeanings from '@/locales/en/kanji.json';
import { getItem } from '@/services/content/learningItems';
import { getLevel, getSectionItems } from '@/services/content/levels';
import type { Kanji } from '@/services/content/schemas';
import { createCandidateQuestions } from '@/services/quiz/questions';
import type { Question, QuestionContext, QuestionType } from '@/services/quiz/types';

import {
  createContext,
  getCorrectOption,
  getDistractorIds,
  getFraction,
  sampleQuestions,
} from './fixtures';

/** Makes `candidateId` the preferred distractor by passing it as the only other session item. */
function createQuestionsWithCandidate(
  itemId: string,
  candidateId: string,
  type: QuestionType,
  context: QuestionContext,
): Question[] {
  const item = getItem(itemId);
  return createCandidateQuestions(item, type, [item, getItem(candidateId)], context);
}

function isSelectedAsDistractor(
  itemId: string,
  candidateId: string,
  type: QuestionType,
  context: QuestionContext = createContext(),
): boolean {
  return createQuestionsWithCandidate(itemId, candidateId, type, context)
    .flatMap(getDistractorIds)
    .includes(candidateId);
}

function createContextWithMeanings(meanings: QuestionContext['meanings']): QuestionContext {
  return createContext({ meanings: { ...englishMeanings, ...meanings } });
}

function createContextWithSeenItems(itemIds: string[]): QuestionContext {
  return createContext({
    stats: Object.fromEntries(itemIds.map((id) => [id, { correct: 1, wrong: 0 }])),
  });
}

function getCorrectTexts(questions: Question[]): string[] {
  return uniq(questions.map((question) => getCorrectOption(question).text)).sort();
}

describe('ambiguous distractors', () => {
  test.each([
    ['じ', 'ば', 'listening'],
    ['人', '山', 'reading'],
    ['人', '山', 'meaning'],
  ] as const)('control: %s is offered with %s in a %s question', (itemId, candidateId, type) => {
    expect(isSelectedAsDistractor(itemId, candidateId, type)).toBe(true);
  });

  test.each([
    ['じ', 'ぢ', 'soundToKana', 'equal romaji'],
    ['ず', 'づ', 'kanaToSound', 'equal romaji'],
    ['お', 'を', 'listening', 'equal sound'],
    ['ブ', 'ヴ', 'listening', 'equal sound'],
    ['へ', 'ヘ', 'soundToKana', 'the other script'],
    ['林', '森', 'meaning', 'synonyms'],
  ] as const)('%s is not offered with %s in a %s question: %s', (itemId, candidateId, type, _) => {
    expect(isSelectedAsDistractor(itemId, candidateId, type)).toBe(false);
  });

  test.each([
    ['一', '五', 'いつ.つ', 'its stem equals the on reading イツ'],
    ['山', '千', 'セン', 'it is a dictionary reading that is not taught'],
    ['千', '前', 'ゼン', 'セン is voiced in compounds'],
  ])('%s is not offered with %s as %s: %s', (itemId, candidateId, reading, _) => {
    const texts = createQuestionsWithCandidate(itemId, candidateId, 'reading', createContext())
      .flatMap(({ options }) => options)
      .map(({ text }) => text);

    expect(texts).not.toContain(reading);
  });

  test.each([
    ['a secondary meaning', ['Berg', 'Gipfel'], ['Fluss', 'Gipfel']],
    ['a meaning in another letter case', ['Essen'], ['essen']],
    ['a meaning with another qualifier', ['hot (weather)'], ['hot (to the touch)']],
    ['a meaning with a full-width qualifier', ['热（天气）'], ['热（温度）']],
    ['a meaning in decomposed form', ['caf\u00e9'], ['cafe\u0301']],
    ['a meaning inside a longer one', ['agua caliente'], ['agua']],
    ['a meaning inside a longer one without spaces', ['น้ำร้อน'], ['น้ำ']],
  ])('a kanji that shares %s is excluded', (_, promptMeanings, candidateMeanings) => {
    const context = createContextWithMeanings({ 山: promptMeanings, 川: candidateMeanings });

    expect(isSelectedAsDistractor('山', '川', 'meaning', context)).toBe(false);
  });

  test('a meaning that is only part of a word is allowed: "ear" and "year"', () => {
    expect(isSelectedAsDistractor('年', '耳', 'meaning')).toBe(true);
  });

  test('a kanji that shares only an English meaning is excluded', () => {
    const context = createContextWithMeanings({ 折: ['falten'], 破: ['zerreißen'] });

    expect(isSelectedAsDistractor('折', '破', 'meaning', context)).toBe(false);
  });

  test('a meaning that contains the prompt is excluded', () => {
    const context = createContextWithMeanings({ 川: ['山谷'] });

    expect(isSelectedAsDistractor('山', '川', 'meaning', context)).toBe(false);
  });
});

describe('correct option', () => {
  test('a reading is the first on or the first kun reading', () => {
    expect(getCorrectTexts(sampleQuestions('食', 'reading'))).toEqual(['た.べる', 'ショク']);
  });

  test('a missing translation falls back to English', () => {
    const questions = sampleQuestions('山', 'meaning', createContext({ meanings: {} }));

    expect(getCorrectTexts(questions)).toEqual(['mountain']);
  });

  test('the counter ending of ひと.つ is shared by every option', () => {
    const endings = sampleQuestions('一', 'reading')
      .filter((question) => getCorrectOption(question).text === 'ひと.つ')
      .flatMap(({ options }) => options.map(({ text }) => text.split('.')[1]));

    expect(uniq(endings)).toEqual(['つ']);
  });
});

describe('preferred distractors', () => {
  test.each([
    ['シ', 'ツ', 'soundToKana'],
    ['ソ', 'ン', 'kanaToSound'],
    ['人', '入', 'meaning'],
  ] as const)('%s is often offered with its look-alike %s', (itemId, lookAlikeId, type) => {
    const questions = sampleQuestions(itemId, type, createContext(), 300);

    expect(
      getFraction(questions, (question) => getDistractorIds(question).includes(lookAlikeId)),
    ).toBeGreaterThan(0.2);
  });

  test('語 is usually offered with a kanji that also contains 言', () => {
    const fraction = getFraction(sampleQuestions('語', 'meaning'), (question) =>
      getDistractorIds(question).some((id) => (getItem(id) as Kanji).components.includes('言')),
    );

    expect(fraction).toBeGreaterThan(0.5);
  });

  test('a distractor from another level is a seen item if the prompt has no look-alike', () => {
    const seenIds = getLevel('hiragana-9').itemIds;
    const levelIds = getLevel('hiragana-10').itemIds;

    const otherLevelIds = sampleQuestions(
      'にゃ',
      'kanaToSound',
      createContextWithSeenItems(seenIds),
    )
      .flatMap(getDistractorIds)
      .filter((id) => !levelIds.includes(id));

    expect(getFraction(otherLevelIds, (id) => seenIds.includes(id))).toBe(1);
  });

  test('a seen prompt is not the only seen option of an exam question', () => {
    const seenIds = getLevel('n5-1').itemIds;
    const context = createContextWithSeenItems(seenIds);

    const questions = range(50).flatMap(() =>
      createCandidateQuestions(getItem('四'), 'meaning', getSectionItems('n5'), context),
    );

    expect(
      getFraction(questions, (question) =>
        getDistractorIds(question).some((id) => seenIds.includes(id)),
      ),
    ).toBe(1);
  });
});
