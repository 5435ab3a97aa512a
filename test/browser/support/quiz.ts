import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { chooseOptionIndex } from '@/test/support/quizSolver';

import { getButton, getHeading } from './app';
import { createTranslator } from './translations';

const QUIZ_QUESTION_COUNT = 10;
const EXAM_QUESTION_COUNT = 20;
const translateToEnglish = createTranslator('en');

/** Returns a correct or wrong option of the current question, skipping its listening prompt. */
export async function findOption(
  page: Page,
  isCorrect: boolean,
  t: TFunction = translateToEnglish,
): Promise<Locator> {
  const options = page.getByTestId('quiz-option');
  await expect(options).toHaveCount(4);
  const skipButton = getButton(page, t('quiz.skipListening'));
  if (await skipButton.isVisible()) {
    await skipButton.tap();
    await expect(skipButton).toBeHidden();
  }
  const prompt = await page.getByTestId('quiz-prompt').textContent();
  return options.nth(chooseOptionIndex(prompt, await options.allTextContents(), isCorrect));
}

export async function answerQuestion(
  page: Page,
  isCorrect: boolean,
  t: TFunction = translateToEnglish,
): Promise<void> {
  const option = await findOption(page, isCorrect, t);
  await option.tap();
}

export async function dismissFeedback(
  page: Page,
  t: TFunction = translateToEnglish,
): Promise<void> {
  await getButton(page, t('common.continue'))
    .or(getButton(page, t('quiz.seeResults')))
    .tap();
  await expect(page.getByTestId('quiz-feedback')).toBeHidden();
}

export async function completeQuiz(
  page: Page,
  correctCount: number,
  t: TFunction = translateToEnglish,
): Promise<void> {
  for (let index = 0; index < QUIZ_QUESTION_COUNT; index += 1) {
    await answerQuestion(page, index < correctCount, t);
    await dismissFeedback(page, t);
  }
}

/** Starts the exam from its introduction and answers every question. */
export async function completeExam(page: Page, correctCount: number): Promise<void> {
  await page.getByTestId('quiz-start').tap();
  for (let index = 0; index < EXAM_QUESTION_COUNT; index += 1) {
    await expectStepNumber(page, index + 1);
    await answerQuestion(page, index < correctCount);
  }
}

/** `stepNumber` is the one-based position of the current question or study card. */
export async function expectStepNumber(page: Page, stepNumber: number): Promise<void> {
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', String(stepNumber));
}

/** Answers practice questions until one has `instruction` as its heading. */
export async function advanceToQuestion(
  page: Page,
  instruction: string,
  t: TFunction = translateToEnglish,
): Promise<void> {
  await expect(page.getByTestId('quiz-prompt')).toBeVisible();
  while (!(await getHeading(page, instruction).isVisible())) {
    await page.getByTestId('quiz-option').first().tap();
    await dismissFeedback(page, t);
  }
}
