import { createCompletedLevelsState, PRO_STATE } from '@/test/support/storedValues';

import { getButton, getHeading, getVisibleText, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { swipeElement, tapRepeatedly } from './support/gestures';
import {
  answerQuestion,
  completeExam,
  completeQuiz,
  dismissFeedback,
  expectStepNumber,
  findOption,
} from './support/quiz';
import { countSavedAnswers } from './support/storage';

test.describe('study cards', () => {
  test.beforeEach(({ page }) =>
    openApp(page, '/learn/level/hiragana-2', createCompletedLevelsState(['hiragana-1'])),
  );

  test('a left swipe shows the next card', async ({ page }) => {
    await swipeElement(page.getByRole('img', { name: 'Stroke order' }), { x: -150, y: 0 });

    await expect(page.getByTestId('character')).toHaveText('し');
  });

  test('a right swipe shows the previous card', async ({ page }) => {
    await getButton(page, 'Next').tap();
    await expect(page.getByTestId('character')).toHaveText('し');
    await swipeElement(page.getByRole('img', { name: 'Stroke order' }), { x: 150, y: 0 });

    await expect(page.getByTestId('character')).toHaveText('さ');
  });
});

test.describe('quiz', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, '/learn');
    await page.getByTestId('level-hiragana-1').tap();
    await page.getByTestId('quiz-start').tap();
  });

  test('7 of 10 does not complete the level', async ({ page }) => {
    await completeQuiz(page, 7);
    await expect(getHeading(page, 'Keep going')).toBeVisible();
    await expect(page.getByTestId('answer-row')).toHaveCount(3);
    await getButton(page, 'Back').tap();

    await expect(getVisibleText(page, 'Best score 70%')).toBeVisible();
    await expect(page.getByTestId('level-hiragana-2')).toContainText('Complete level 1 first');
  });

  test('a double tap answers once', async ({ page }) => {
    await tapRepeatedly(await findOption(page, true), 2);

    await expect(page.getByTestId('quiz-feedback')).toContainText('Correct');
    expect(await countSavedAnswers(page)).toBe(1);
  });

  test('a double tap on Continue advances one question', async ({ page }) => {
    await answerQuestion(page, true);
    await tapRepeatedly(getButton(page, 'Continue'), 2);

    await expectStepNumber(page, 2);
    expect(await countSavedAnswers(page)).toBe(1);
  });

  test('leaving midway asks first, and Cancel resumes the quiz', async ({ page }) => {
    await answerQuestion(page, true);
    await getButton(page, 'Back').tap();
    await expect(getHeading(page, 'Leave before the end?')).toBeVisible();
    await getButton(page, 'Cancel').tap();
    await dismissFeedback(page);

    await expectStepNumber(page, 2);
  });

  test('Leave returns to the path and keeps the answers given', async ({ page }) => {
    await answerQuestion(page, true);
    await getButton(page, 'Back').tap();
    await getButton(page, 'Leave').tap();

    await expect(page.getByTestId('level-hiragana-1')).toBeVisible();
    expect(await countSavedAnswers(page)).toBe(1);
  });

  test('the browser back button also asks first', async ({ page }) => {
    await answerQuestion(page, true);
    // page.goBack() would wait for the navigation that the quiz blocks.
    await page.evaluate(() => history.back());

    await expect(getHeading(page, 'Leave before the end?')).toBeVisible();
  });
});

test.describe('exam', () => {
  test.beforeEach(({ page }) => openApp(page, '/learn/exam/n5', PRO_STATE));

  test('19 of 20 earns no seal', async ({ page }) => {
    await completeExam(page, 19);
    await expect(getVisibleText(page, '19 of 20 correct · 95%')).toBeVisible();
    await expect(page.getByTestId('answer-row')).toHaveCount(20);
    await getButton(page, 'Done').tap();

    await expect(page.getByTestId('level-n5-1')).toBeVisible();
    await expect(page.getByRole('img', { name: 'No seal yet' })).toBeVisible();
  });

  test('a double tap answers once', async ({ page }) => {
    await page.getByTestId('quiz-start').tap();
    await tapRepeatedly(await findOption(page, true), 2);

    await expectStepNumber(page, 2);
    expect(await countSavedAnswers(page)).toBe(1);
  });

  test('leaving midway asks first', async ({ page }) => {
    await page.getByTestId('quiz-start').tap();
    await answerQuestion(page, true);
    await getButton(page, 'Back').tap();

    await expect(getHeading(page, 'Leave before the end?')).toBeVisible();
  });
});

test('a miss in practice resets the streak', async ({ page }) => {
  await openApp(page, '/learn/practice/n5', {
    ...PRO_STATE,
    ...createCompletedLevelsState(['n5-1']),
  });
  await answerQuestion(page, true);
  await expect(getVisibleText(page, 'Streak: 1')).toBeVisible();
  await dismissFeedback(page);
  await answerQuestion(page, false);

  await expect(getVisibleText(page, 'Streak: 0')).toBeVisible();
});
