import { getHeading, openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-03-01T23:50:00+09:00' });
  await openApp(page, '/tips');
  await expect(page.getByTestId('stamp-collected')).toHaveCount(1);
});

test('midnight with Tips open shows the next tip and collects its stamp', async ({ page }) => {
  await page.clock.fastForward('11:00');

  await expect(getHeading(page, 'Carry some cash')).toBeVisible();
  await expect(page.getByTestId('stamp-collected')).toHaveCount(2);
});

test('setting the clock back removes no stamp', async ({ page }) => {
  await page.clock.fastForward('11:00');
  await expect(page.getByTestId('stamp-collected')).toHaveCount(2);
  await openTab(page, 'Phrases');
  await page.clock.setSystemTime('2027-02-20T12:00:00+09:00');
  await openTab(page, 'Tips');

  await expect(getHeading(page, 'Get an IC card')).toBeVisible();
  await expect(page.getByTestId('stamp-collected')).toHaveCount(2);
});

test('a collected stamp reopens its tip', async ({ page }) => {
  await page.getByTestId('stamp-collected').tap();

  await expect(page).toHaveURL('/tip/ic-cards');
  await expect(getHeading(page, 'Get an IC card')).toBeVisible();
});
