import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import n5Strokes from '@/assets/strokes/n5.json';
import { ALL_TIPS } from '@/services/content/tips';
import {
  createCompletedLevelsState,
  createFavoritesState,
  PRO_STATE,
} from '@/test/support/storedValues';

import { getButton, getCheckbox, getHeading, getRadio, getVisibleText } from './app';
import { LONGEST_PHRASE } from './content';
import { advanceToQuestion, answerQuestion, completeExam, completeQuiz } from './quiz';
import { exhaustStorageQuota, type StoredState } from './storage';
import { traceCharacter } from './strokes';

export interface ScreenState {
  name: string;
  path: string;
  storedState?: StoredState;
  /** True when the state expires, or keeps its text after a language change. */
  isTransient?: boolean;
  /** The user's actions after launch. */
  performActions?: (page: Page, t: TFunction) => Promise<void>;
  /** Locates an element that is visible only once the state has rendered. */
  getReadyElement: (page: Page, t: TFunction) => Locator;
}

const LEARNER_STATE = {
  ...PRO_STATE,
  ...createCompletedLevelsState(['hiragana-1', 'n5-1', 'n5-2']),
};
const FAVORITES_STATE = createFavoritesState(['phrase:table-for', 'kanji:駅', 'kana:あ']);
const ALL_STAMPS_STATE = {
  stamps: Object.fromEntries(
    ALL_TIPS.map(({ id, stampId }) => [stampId, { stampId, tipId: id, collectedAt: '2027-01-01' }]),
  ),
};

function openKanjiTable(page: Page, t: TFunction): Promise<void> {
  return getRadio(page, t('reference.kanji')).tap();
}

export const SCREEN_STATES: ScreenState[] = [
  {
    name: 'Phrases home',
    path: '/phrases',
    getReadyElement: (page, t) => getHeading(page, t('phrases.categories')),
  },
  {
    name: 'Category list',
    path: '/phrases/category/numbers',
    getReadyElement: (page) => page.getByTestId('japanese'),
  },
  {
    name: 'Emergency category',
    path: '/phrases/category/emergencies',
    getReadyElement: (page) => page.getByTestId('japanese'),
  },
  {
    name: 'Longest phrase',
    path: `/phrase/${LONGEST_PHRASE.id}`,
    storedState: PRO_STATE,
    getReadyElement: (page) => page.getByTestId('favorite'),
  },
  {
    name: 'Yen phrase',
    path: '/phrase/total-yen?number=10000',
    getReadyElement: (page) => page.getByTestId('number-value'),
  },
  {
    name: 'Staff phrase with a failed save notice',
    path: '/phrase/how-many-people',
    isTransient: true,
    performActions: async (page) => {
      await page.getByTestId('favorite').waitFor();
      await exhaustStorageQuota(page);
      await page.getByTestId('favorite').tap();
    },
    getReadyElement: (page, t) => getVisibleText(page, t('notices.saveFailed')),
  },
  {
    name: 'Show',
    path: `/show/${LONGEST_PHRASE.id}`,
    storedState: PRO_STATE,
    getReadyElement: (page) => page.getByTestId('show-text').locator('[lang=ja]'),
  },
  {
    name: 'Empty search',
    path: '/phrases/search',
    getReadyElement: (page, t) => getHeading(page, t('search.introTitle')),
  },
  {
    name: 'Search results',
    path: '/phrases/search',
    performActions: (page) => page.getByTestId('search-input').fill('station'),
    getReadyElement: (page) => page.getByTestId('search-result'),
  },
  {
    name: 'Empty favorites',
    path: '/phrases/favorites',
    getReadyElement: (page, t) => getHeading(page, t('favorites.emptyTitle')),
  },
  {
    name: 'Favorites in edit mode',
    path: '/phrases/favorites',
    storedState: FAVORITES_STATE,
    performActions: (page, t) => getButton(page, t('favorites.edit')).tap(),
    getReadyElement: (page, t) => getButton(page, t('favorites.remove')),
  },
  {
    name: 'Learn path',
    path: '/learn',
    storedState: createCompletedLevelsState(['n5-1']),
    getReadyElement: (page) => page.getByTestId('level-n5-1'),
  },
  {
    name: 'Lesson card',
    path: '/learn/level/hiragana-1',
    getReadyElement: (page) => page.getByTestId('quiz-start'),
  },
  {
    name: 'Study card',
    path: '/learn/level/n5-3',
    storedState: LEARNER_STATE,
    getReadyElement: (page) => page.getByTestId('stroke'),
  },
  {
    name: 'Unreached level',
    path: '/learn/level/hiragana-3',
    getReadyElement: (page, t) => getHeading(page, t('learn.unreachedTitle')),
  },
  {
    name: 'Quiz feedback',
    path: '/learn/quiz/hiragana-1',
    performActions: (page, t) => answerQuestion(page, false, t),
    getReadyElement: (page) => page.getByTestId('quiz-feedback'),
  },
  {
    name: 'Quiz leave confirmation',
    path: '/learn/quiz/hiragana-1',
    performActions: async (page, t) => {
      await answerQuestion(page, true, t);
      await getButton(page, t('common.back')).tap();
    },
    getReadyElement: (page) => page.getByRole('dialog'),
  },
  {
    name: 'Quiz summary',
    path: '/learn/quiz/hiragana-1',
    performActions: (page, t) => completeQuiz(page, 8, t),
    getReadyElement: (page, t) => getHeading(page, t('quiz.passed')),
  },
  {
    name: 'Exam introduction',
    path: '/learn/exam/n1',
    storedState: PRO_STATE,
    getReadyElement: (page) => page.getByTestId('quiz-start'),
  },
  {
    name: 'Exam summary',
    path: '/learn/exam/katakana',
    storedState: PRO_STATE,
    performActions: (page) => completeExam(page, 20),
    getReadyElement: (page, t) => getHeading(page, t('exam.perfect')),
  },
  {
    name: 'Empty practice',
    path: '/learn/practice/n5',
    storedState: PRO_STATE,
    getReadyElement: (page, t) => getHeading(page, t('practice.emptyTitle')),
  },
  {
    name: 'Listening question',
    path: '/learn/practice/hiragana',
    storedState: LEARNER_STATE,
    performActions: (page, t) => advanceToQuestion(page, t('quiz.instructions.listening'), t),
    getReadyElement: (page, t) => getButton(page, t('quiz.skipListening')),
  },
  {
    name: 'Meaning question',
    isTransient: true,
    path: '/learn/practice/n5',
    storedState: LEARNER_STATE,
    performActions: (page, t) => advanceToQuestion(page, t('quiz.instructions.meaning'), t),
    getReadyElement: (page) => page.getByTestId('quiz-option'),
  },
  {
    name: 'Kana table',
    path: '/learn/reference',
    performActions: (page, t) => getRadio(page, t('sections.katakana')).tap(),
    getReadyElement: (page, t) => getHeading(page, t('reference.groups.extended')),
  },
  {
    name: 'Kanji grid',
    path: '/learn/reference',
    storedState: LEARNER_STATE,
    performActions: openKanjiTable,
    getReadyElement: (page) => page.getByTestId('kanji-grid').getByTestId('character-cell'),
  },
  {
    name: 'Kanji filtered by component',
    path: '/learn/reference',
    performActions: async (page, t) => {
      await openKanjiTable(page, t);
      await getButton(page, t('reference.components')).tap();
      await getCheckbox(page, '亻').tap();
    },
    getReadyElement: (page, t) => getButton(page, t('reference.clearFilters')),
  },
  {
    name: 'Kanji detail',
    path: '/kanji/出',
    getReadyElement: (page) => page.getByTestId('stroke'),
  },
  { name: 'Kana detail', path: '/kana/シ', getReadyElement: (page) => page.getByTestId('stroke') },
  {
    name: 'Tracing with a hint',
    path: '/trace/駅',
    performActions: (page, t) => getButton(page, t('trace.showStroke')).tap(),
    getReadyElement: (page, t) => getVisibleText(page, t('trace.hint')),
  },
  {
    name: 'Tracing finished',
    path: '/trace/一',
    performActions: (page) => traceCharacter(page, n5Strokes['一']),
    getReadyElement: (page) => page.getByTestId('trace-done'),
  },
  {
    name: 'Converter with the largest amount',
    path: '/converter',
    performActions: (page) => page.getByTestId('converter-input').fill('99999999'),
    getReadyElement: (page) => page.getByTestId('converter-result').filter({ hasText: '999' }),
  },
  {
    name: 'Converter with invalid input',
    path: '/converter',
    performActions: (page) => page.getByTestId('converter-input').fill('12,50'),
    getReadyElement: (page) => page.getByRole('alert'),
  },
  {
    name: 'Tips on the first day',
    path: '/tips',
    getReadyElement: (page) => page.getByTestId('stamp-collected'),
  },
  {
    name: 'Tips with every stamp',
    path: '/tips',
    storedState: ALL_STAMPS_STATE,
    getReadyElement: (page) => page.getByTestId('stamp-collected'),
  },
  {
    name: 'Tip detail',
    path: '/tip/ic-cards',
    storedState: ALL_STAMPS_STATE,
    getReadyElement: (page, t) => getVisibleText(page, t('tips.topics.transport')),
  },
  {
    name: 'Paywall',
    path: '/paywall',
    getReadyElement: (page) => page.getByTestId('paywall-buy').filter({ hasText: '$9.99' }),
  },
  {
    name: 'Paywall with a pending purchase',
    path: '/paywall',
    performActions: async (page) => {
      await page.evaluate(() => localStorage.setItem('kotoeki-dev-store\\result', 'pending'));
      await page.getByTestId('paywall-buy').tap();
    },
    getReadyElement: (page, t) => getVisibleText(page, t('paywall.pending')),
  },
  {
    name: 'Paywall with Pro',
    path: '/paywall',
    storedState: PRO_STATE,
    getReadyElement: (page) => page.getByTestId('paywall-owned'),
  },
  { name: 'Settings', path: '/settings', getReadyElement: (page) => page.getByRole('switch') },
  {
    name: 'Reset confirmation',
    path: '/settings',
    performActions: (page, t) => getButton(page, t('settings.reset')).tap(),
    getReadyElement: (page) => page.getByRole('dialog'),
  },
  {
    name: 'Language list',
    path: '/settings/language',
    getReadyElement: (page) => getRadio(page, 'Deutsch'),
  },
  {
    name: 'About',
    path: '/settings/about',
    getReadyElement: (page, t) => getHeading(page, t('about.privacy')),
  },
  {
    name: 'Not found',
    path: '/unknown-route',
    getReadyElement: (page, t) => getHeading(page, t('errors.notFoundTitle')),
  },
];
