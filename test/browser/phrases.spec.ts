import { getButton, getVisibleText, openApp, openTab, waitForStableLayout } from './support/app';
import { expect, test } from './support/fixtures';
import { scrollToRow } from './support/scrolling';

const OFFSCREEN_PHRASE = '何名様ですか？';

test.describe('a scrolled category list', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, '/phrases/category/restaurants');
    await expect(getVisibleText(page, 'Water, please.')).toBeVisible();
    await scrollToRow(getVisibleText(page, OFFSCREEN_PHRASE));
  });

  test('keeps its position after a phrase is closed', async ({ page }) => {
    await getVisibleText(page, OFFSCREEN_PHRASE).tap();
    await getButton(page, 'Close').tap();
    await expect(page.getByTestId('favorite')).toBeHidden();
    await waitForStableLayout(page);

    await expect(getVisibleText(page, OFFSCREEN_PHRASE)).toBeInViewport();
  });

  test('keeps its position after a visit to another tab', async ({ page }) => {
    await openTab(page, 'Converter');
    await page.getByRole('tab', { name: 'Phrases' }).tap();
    await waitForStableLayout(page);

    await expect(getVisibleText(page, OFFSCREEN_PHRASE)).toBeInViewport();
  });
});

test('Show displays the phrase at its current number', async ({ page }) => {
  await openApp(page, '/phrase/tickets-count');
  await getButton(page, 'Increase by 1').tap();
  await getButton(page, 'Show').tap();

  await expect(page.getByTestId('show-text')).toContainText('3枚');
});
