import { getHeading, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { scrollList } from './support/scrolling';

test.beforeEach(({ page }) => openApp(page, '/phrases/search'));

test('a query with no result shows "No matches"', async ({ page }) => {
  await page.getByTestId('search-input').fill('qqxxzz(*\\');

  await expect(getHeading(page, 'No matches')).toBeVisible();
});

test('a new query brings the best match into view after scrolling', async ({ page }) => {
  const results = page.getByTestId('search-result');
  await page.getByTestId('search-input').fill('please');
  await expect(results.first()).toBeVisible();
  expect(await scrollList(page, 1500)).toBe(true);
  await page.getByTestId('search-input').fill('water');

  await expect(results.filter({ hasText: 'お水をください。' })).toBeInViewport();
});

test('a kanji result opens its detail screen', async ({ page }) => {
  await page.getByTestId('search-input').fill('駅');
  await page.getByTestId('japanese').filter({ hasText: /^駅$/ }).tap();

  await expect(page.getByTestId('character')).toHaveText('駅');
});
