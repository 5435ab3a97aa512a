import { difference } from 'es-toolkit/array';

import { SECTION_IDS } from '@/services/content/identifiers';
import { ALL_LEVELS } from '@/services/content/levels';
import { ALL_PHRASES } from '@/services/content/phrases';
import { createAppStore } from '@/store/createAppStore';
import { selectHasPro } from '@/store/entitlement';
import { recordExamScore, selectSealedSections } from '@/store/examResults';
import { toggleFavorite } from '@/store/favorites';
import { recordAnswer } from '@/store/itemStats';
import { selectContinueLevel, selectLevelStatus } from '@/store/learningPath';
import { recordQuizScore } from '@/store/levelProgress';
import { buyPro, restorePurchase, syncEntitlement } from '@/store/purchases';
import { changeSettings } from '@/store/settings';
import { collectDailyStamp } from '@/store/stamps';
import { createFakeDependencies } from '@/test/support/fakes';
import { createSeededRandom } from '@/test/support/seededRandom';

const STEP_COUNT = 3000;
const UNSUCCESSFUL_RESULTS = ['cancelled', 'pending', 'failed'];

/** Yields the state after each random action, restart or clock change. */
async function* walkRandomly(seed, billingResults) {
  const random = createSeededRandom(seed);
  const pickRandom = (values) => values[Math.floor(random() * values.length)];
  const dependencies = createFakeDependencies();
  dependencies.billing.buy.mockImplementation(async () => pickRandom(billingResults));
  dependencies.billing.restore.mockImplementation(async () =>
    pickRandom([...billingResults, 'notFound']),
  );
  let store = createAppStore(dependencies);

  const steps = [
    () => store.dispatch(recordQuizScore(pickRandom(ALL_LEVELS).id, pickRandom([0, 70, 80, 100]))),
    () => store.dispatch(recordExamScore(pickRandom(SECTION_IDS), pickRandom([0, 50, 95, 100]))),
    () => store.dispatch(recordAnswer(pickRandom(pickRandom(ALL_LEVELS).itemIds), random() < 0.5)),
    () =>
      store.dispatch(toggleFavorite({ itemType: 'phrase', itemId: pickRandom(ALL_PHRASES).id })),
    () => store.dispatch(changeSettings({ speed: pickRandom(['normal', 'slow']) })),
    () => store.dispatch(collectDailyStamp()),
    () => store.dispatch(pickRandom([buyPro, restorePurchase, syncEntitlement])()),
    () => dependencies.clock.advanceHours(pickRandom([-800, -24, -1, 1, 24, 800])),
    () => (store = createAppStore(dependencies)),
  ];
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await pickRandom(steps)();
    yield store.getState();
  }
}

function listAchievements(state) {
  return [
    ...Object.values(state.levelProgress)
      .filter(({ completed }) => completed)
      .map(({ levelId }) => `level:${levelId}`),
    ...selectSealedSections(state).map((section) => `seal:${section}`),
    ...Object.keys(state.stamps).map((stampId) => `stamp:${stampId}`),
    ...(selectHasPro(state) ? ['pro'] : []),
  ];
}

test.each([1, 2, 3])('seed %d never loses a completion, seal, stamp or Pro', async (seed) => {
  let previousAchievements = [];
  for await (const state of walkRandomly(seed, [...UNSUCCESSFUL_RESULTS, 'success'])) {
    const achievements = listAchievements(state);
    expect(difference(previousAchievements, achievements)).toEqual([]);
    previousAchievements = achievements;
  }
  expect(previousAchievements.length).toBeGreaterThan(50);
});

test('a user who never pays never opens Pro content', async () => {
  const proLevels = ALL_LEVELS.filter((level) => level.isPro);
  for await (const state of walkRandomly(4, UNSUCCESSFUL_RESULTS)) {
    expect(selectHasPro(state)).toBe(false);
    expect(selectContinueLevel(state)?.isPro).not.toBe(true);
    expect(proLevels.filter((level) => selectLevelStatus(state, level) !== 'locked')).toEqual([]);
  }
});
