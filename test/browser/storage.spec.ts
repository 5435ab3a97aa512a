import { createFavoritesState, encodeStoredValues, PRO_STATE } from '@/test/support/storedValues';

import { getButton, getVisibleByTestId, getVisibleText, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { exhaustStorageQuota, readStorage, seedRawStorage } from './support/storage';

const UNREADABLE_VALUES = {
  truncated: '{"version":1,"data":{"phrase:hel',
  'wrong-shaped': '[1,2,3]',
  'newer-versioned': '{"version":99,"data":{}}',
};

for (const [description, value] of Object.entries(UNREADABLE_VALUES)) {
  test.describe(`a ${description} favorites value`, () => {
    test.beforeEach(({ page }) =>
      seedRawStorage(page, { ...encodeStoredValues(PRO_STATE), favorites: value }),
    );

    test('does not affect the launch or Pro', async ({ page }) => {
      await openApp(page, '/phrases');

      await expect(getVisibleText(page, /^\d+ phrases$/)).toHaveCount(10);
    });

    test('is quarantined before the next write', async ({ page }) => {
      await openApp(page, '/phrase/hello');
      await page.getByTestId('favorite').tap();

      await expect
        .poll(() => readStorage(page))
        .toMatchObject({
          'quarantine.1.favorites': value,
          favorites: expect.stringContaining('phrase:hello'),
        });
    });
  });
}

test('a failed write is reported and keeps the stored value', async ({ page }) => {
  await openApp(page, '/phrase/thank-you', createFavoritesState(['phrase:hello']));
  await expect.poll(() => readStorage(page)).toHaveProperty('rates');
  await exhaustStorageQuota(page);
  await page.getByTestId('favorite').tap();
  await expect(page.getByRole('alert')).toContainText('Couldn’t save your last change');

  await openApp(page, '/phrases/favorites');
  await expect(getVisibleByTestId(page, 'japanese')).toHaveText(['こんにちは。']);
});

test('Reset clears favorites and keeps Pro', async ({ page }) => {
  await openApp(page, '/phrases', { ...PRO_STATE, ...createFavoritesState(['phrase:hello']) });
  await expect(getButton(page, 'Favorites 1')).toBeVisible();
  await openTab(page, 'Settings');
  await getButton(page, 'Reset progress').tap();
  await getButton(page, 'Reset').tap();
  await openTab(page, 'Phrases');

  await expect(getButton(page, 'Favorites')).toBeVisible();
  await expect(getVisibleText(page, /^\d+ phrases$/)).toHaveCount(10);
});
