import { getButton, getHeading, getVisibleText, openApp, runStoreCommand } from './support/app';
import { expect, test } from './support/fixtures';
import { tapRepeatedly } from './support/gestures';

declare global {
  interface Window {
    purchaseCount: number;
  }
}

const PRO_PATHS = [
  '/phrase/reserve-for',
  '/show/reserve-for',
  '/kanji/今',
  '/kana/が',
  '/kana/今',
  '/trace/今',
  '/learn/level/n4-1',
  '/learn/quiz/n4-1',
  '/learn/exam/hiragana',
  '/learn/practice/hiragana',
];

for (const path of PRO_PATHS) {
  test(`the deep link ${path} opens the Paywall for a free user`, async ({ page }) => {
    await openApp(page, path);

    await expect(page.getByTestId('paywall-buy')).toBeVisible();
    await expect(page).toHaveURL('/paywall');
  });
}

test('closing the Paywall after a Pro deep link shows Phrases', async ({ page }) => {
  await openApp(page, '/phrase/reserve-for');
  await expect(page.getByTestId('paywall-buy')).toBeVisible();
  await getButton(page, 'Close').tap();

  await expect(getHeading(page, 'Phrases')).toBeVisible();
});

test.describe('Paywall', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await openApp(page, '/paywall?dev-store');
    await expect(page.getByTestId('paywall-buy')).toHaveText('Buy for $9.99');
  });

  test('a cancelled purchase changes nothing', async ({ page }) => {
    await runStoreCommand(page, 'Return cancelled');
    await page.getByTestId('paywall-buy').tap();
    await page.clock.runFor(1000);

    await expect(getButton(page, 'Buy for $9.99')).toBeEnabled();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  test('a failed purchase can be retried', async ({ page }) => {
    await runStoreCommand(page, 'Return failed');
    await page.getByTestId('paywall-buy').tap();
    await expect(page.getByRole('alert')).toContainText('The purchase failed');
    await runStoreCommand(page, 'Return success');
    await getButton(page, 'Try again').tap();

    await expect(page.getByTestId('paywall-owned')).toBeVisible();
  });

  test('a pending purchase unlocks Pro when it is approved', async ({ page }) => {
    await runStoreCommand(page, 'Return pending');
    await page.getByTestId('paywall-buy').tap();
    await expect(getVisibleText(page, 'Waiting for approval')).toBeVisible();
    await runStoreCommand(page, 'Approve the purchase');

    await expect(page.getByTestId('paywall-owned')).toBeVisible();
  });

  test('a purchase approved after the Paywall closed unlocks Pro at the next launch', async ({
    page,
  }) => {
    await runStoreCommand(page, 'Return pending');
    await page.getByTestId('paywall-buy').tap();
    await expect(getVisibleText(page, 'Waiting for approval')).toBeVisible();
    await openApp(page, '/phrases?dev-store');
    await expect(getVisibleText(page, /^\d+\/\d+ free$/)).toHaveCount(10);
    await runStoreCommand(page, 'Approve the purchase');
    await page.reload();

    await expect(getVisibleText(page, /^\d+ phrases$/)).toHaveCount(10);
  });

  test('a family entitlement unlocks Pro at launch', async ({ page }) => {
    await runStoreCommand(page, 'Grant family entitlement');
    await page.reload();

    await expect(page.getByTestId('paywall-owned')).toContainText('family sharing');
  });

  test('a double tap on Buy buys once', async ({ page }) => {
    await page.evaluate(() => {
      window.purchaseCount = 0;
      const originalSetItem = Storage.prototype.setItem;
      Storage.prototype.setItem = function (key, value) {
        if (key === 'kotoeki-dev-store\\purchase') window.purchaseCount += 1;
        originalSetItem.call(this, key, value);
      };
    });
    await tapRepeatedly(page.getByTestId('paywall-buy'), 2);
    await page.clock.runFor(1000);

    await expect(page.getByTestId('paywall-owned')).toBeVisible();
    expect(await page.evaluate(() => window.purchaseCount)).toBe(1);
  });
});
