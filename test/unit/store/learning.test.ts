import meanings from '@/locales/en/kanji.json';
import { ALL_KANA, ALL_KANJI, isKanji } from '@/services/content/learningItems';
import { ALL_LEVELS, getLevel, getLevelItems } from '@/services/content/levels';
import { scoreAnswers } from '@/services/learning/answers';
import { getMastery } from '@/services/learning/mastery';
import { createLevelQuiz } from '@/services/quiz/sessions';
import { createAppStore } from '@/store/createAppStore';
import { grantPro, selectHasPro } from '@/store/entitlement';
import { recordExamScore, selectSealedSections } from '@/store/examResults';
import { selectContinueLevel, selectLevelStatus } from '@/store/learningPath';
import { recordQuizScore } from '@/store/levelProgress';
import { createFakeDependencies } from '@/test/support/fakes';
import { findCorrectOptionIndex } from '@/test/support/quizSolver';
import { createSeededRandom } from '@/test/support/seededRandom';

let store;

function getStatus(levelId) {
  return selectLevelStatus(store.getState(), getLevel(levelId));
}

/** Follows Continue and solves each quiz from its displayed text. Returns the visited levels. */
function completeReachableLevels() {
  const context = {
    meanings,
    stats: {},
    isPro: selectHasPro(store.getState()),
    random: createSeededRandom(1),
  };
  const visitedLevels = [];
  let level = selectContinueLevel(store.getState());
  while (level && !visitedLevels.includes(level)) {
    const answers = createLevelQuiz(level, context).map((question) => {
      const optionTexts = question.options.map(({ text }) =>
        question.type === 'reading' ? text.replace('.', '') : text,
      );
      return { question, selectedIndex: findCorrectOptionIndex(question.prompt, optionTexts) };
    });
    store.dispatch(recordQuizScore(level.id, scoreAnswers(answers)));
    visitedLevels.push(level);
    level = selectContinueLevel(store.getState());
  }
  return visitedLevels;
}

beforeEach(() => {
  store = createAppStore(createFakeDependencies());
});

test('a score of 80 completes a level and opens the next', () => {
  store.dispatch(recordQuizScore('hiragana-1', 80));
  expect(['hiragana-1', 'hiragana-2', 'hiragana-3'].map(getStatus)).toEqual([
    'completed',
    'open',
    'unreached',
  ]);
});

test('a score of 70 does not complete a level', () => {
  store.dispatch(recordQuizScore('hiragana-1', 70));
  expect(['hiragana-1', 'hiragana-2'].map(getStatus)).toEqual(['open', 'unreached']);
});

test('a worse retake keeps the completion and best score', () => {
  store.dispatch(recordQuizScore('hiragana-1', 90));
  store.dispatch(recordQuizScore('hiragana-1', 10));
  expect(store.getState().levelProgress['hiragana-1']).toMatchObject({
    bestScore: 90,
    completed: true,
  });
});

test('a Pro user can start at N3', () => {
  store.dispatch(grantPro('purchase'));
  expect(getStatus('n3-1')).toBe('open');
});

test('Continue follows the section of the latest quiz', () => {
  store.dispatch(recordQuizScore('n5-1', 100));
  expect(selectContinueLevel(store.getState()).id).toBe('n5-2');
});

test('19 of 20 earns no seal', () => {
  store.dispatch(recordExamScore('n5', 95));
  expect(selectSealedSections(store.getState())).toEqual([]);
});

test('a seal survives a worse exam with the same timestamp', () => {
  store.dispatch(recordExamScore('n5', 100));
  store.dispatch(recordExamScore('n5', 50));
  expect(selectSealedSections(store.getState())).toEqual(['n5']);
});

test('a simulated Pro learner completes every level', () => {
  store.dispatch(grantPro('purchase'));
  completeReachableLevels();
  expect(ALL_LEVELS.filter((level) => getStatus(level.id) !== 'completed')).toEqual([]);
});

test('a simulated Pro learner meets every item once', () => {
  store.dispatch(grantPro('purchase'));
  expect(completeReachableLevels().flatMap(getLevelItems)).toHaveLength(
    ALL_KANA.length + ALL_KANJI.length,
  );
});

test('a simulated free learner reaches 92 kana and 54 kanji', () => {
  const items = completeReachableLevels().flatMap(getLevelItems);
  const kanjiCount = items.filter(isKanji).length;
  expect({ kanaCount: items.length - kanjiCount, kanjiCount }).toEqual({
    kanaCount: 92,
    kanjiCount: 54,
  });
});

test.each([
  [undefined, false, 'new'],
  [{ correct: 1, wrong: 1 }, true, 'weak'],
  [{ correct: 2, wrong: 1 }, false, 'learning'],
  [{ correct: 1, wrong: 0 }, true, 'learned'],
  [{ correct: 3, wrong: 0 }, false, 'learned'],
])('stat %j with level completion %s is "%s"', (stat, isLevelCompleted, expectedMastery) => {
  expect(getMastery(stat, isLevelCompleted)).toBe(expectedMastery);
});
