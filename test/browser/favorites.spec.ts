import { createFavoritesState } from '@/test/support/storedValues';

import { getButton, getHeading, getVisibleByTestId, getVisibleText, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { dragPointer, swipeElement } from './support/gestures';

const DETAIL_SCREENS = [
  { path: '/phrase/hello', japanese: 'こんにちは。' },
  { path: '/kanji/駅', japanese: '駅' },
  { path: '/kana/あ', japanese: 'あ' },
];

for (const { path, japanese } of DETAIL_SCREENS) {
  test(`the star on ${path} adds it to Favorites`, async ({ page }) => {
    await openApp(page, path);
    await page.getByTestId('favorite').tap();
    await getButton(page, 'Close').tap();
    await getButton(page, 'Favorites 1').tap();

    await expect(getVisibleByTestId(page, 'japanese')).toHaveText([japanese]);
  });
}

test('a swipe reveals Remove, which removes the favorite', async ({ page }) => {
  await openApp(page, '/phrases/favorites', createFavoritesState(['phrase:hello']));
  await swipeElement(getVisibleText(page, 'Hello.'), { x: -150, y: 0 });
  await getButton(page, 'Remove').tap();

  await expect(getHeading(page, 'No favorites yet')).toBeVisible();
});

test('a mouse drag reveals Remove without opening the favorite', async ({ page }) => {
  await openApp(page, '/phrases/favorites', createFavoritesState(['phrase:hello']));
  const { y } = await getVisibleText(page, 'Hello.').boundingBox();
  await dragPointer(
    page,
    [260, 240, 200, 160, 120].map((x) => ({ x, y })),
  );
  await getButton(page, 'Remove').click();

  await expect(getHeading(page, 'No favorites yet')).toBeVisible();
});

test('Edit removes a favorite without a swipe', async ({ page }) => {
  await openApp(page, '/phrases/favorites', createFavoritesState(['phrase:hello']));
  await getButton(page, 'Edit').tap();
  await getButton(page, 'Remove from favorites').tap();

  await expect(getHeading(page, 'No favorites yet')).toBeVisible();
});
