import { getButton, getHeading, getVisibleByTestId, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { answerQuestion } from './support/quiz';

test("the browser's Back keeps the state of a deep-linked screen", async ({ page }) => {
  await openApp(page, '/phrases/search');
  await page.getByTestId('search-input').fill('hello');
  await getVisibleByTestId(page, 'search-result').first().tap();
  await expect(page).toHaveURL('/phrase/hello');
  await page.goBack();

  await expect(page.getByTestId('favorite')).toBeHidden();
  await expect(page.getByTestId('search-input')).toHaveValue('hello');
});

test("the browser's Back returns to the previous tab", async ({ page }) => {
  await openApp(page, '/phrases');
  await openTab(page, 'Converter');
  await openTab(page, 'Tips');
  await expect(page).toHaveURL('/tips');
  await page.goBack();

  await expect(getHeading(page, 'Converter')).toBeVisible();
});

test("cancelling the browser's Back keeps the URL of the quiz", async ({ page }) => {
  await openApp(page, '/learn');
  await page.getByTestId('level-hiragana-1').tap();
  await page.getByTestId('quiz-start').tap();
  await answerQuestion(page, true);
  // page.goBack() would wait for the navigation that the quiz blocks.
  await page.evaluate(() => history.back());
  await getButton(page, 'Cancel').tap();

  await expect(page).toHaveURL('/learn/quiz/hiragana-1');
});

test('the controls of a covered tab are hidden', async ({ page }) => {
  await openApp(page, '/converter');
  await openTab(page, 'Settings');

  await expect(page.getByTestId('converter-input')).toBeHidden();
});
