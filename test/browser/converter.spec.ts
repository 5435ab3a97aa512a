import type { Page, Route } from '@playwright/test';

import devRates from '@/dev/public/rates.json';

import { getButton, getRadio, getVisibleText, openApp, RATES_URL } from './support/app';
import { expect, test } from './support/fixtures';
import { swipeElement } from './support/gestures';

const NEW_RATE_SET = { ...devRates, rates: { ...devRates.rates, USD: 0.008 } };

function pullToRefresh(page: Page): Promise<void> {
  return swipeElement(page.getByTestId('converter-result'), { x: 0, y: 200 });
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-03-01T09:00:00+09:00' });
  await openApp(page, '/converter');
  await expect(getVisibleText(page, /^Rates from Mar 1, 2027/)).toBeVisible();
});

test('full-width digits are converted', async ({ page }) => {
  await page.getByTestId('converter-input').fill('１３５０');

  await expect(page.getByTestId('converter-result')).toHaveText('$9.05');
});

test('Swap converts to whole yen', async ({ page }) => {
  await getButton(page, 'Swap direction').tap();
  await page.getByTestId('converter-input').fill('10');

  await expect(page.getByTestId('converter-result')).toHaveText('¥1,493');
});

test('the selected currency persists after a restart', async ({ page }) => {
  await getRadio(page, /EUR/).tap();
  await expect(getRadio(page, /EUR/)).toBeChecked();
  await page.reload();
  await page.getByTestId('converter-input').fill('1000');

  await expect(page.getByTestId('converter-result')).toHaveText('€5.80');
});

for (const { input, message } of [
  { input: '12,50', message: 'Use digits only' },
  { input: '-5', message: 'Use digits only' },
  { input: '1e3', message: 'Use digits only' },
  { input: '100000000', message: 'The largest amount is 99,999,999.' },
]) {
  test(`"${input}" is visibly refused and left as typed`, async ({ page }) => {
    await page.getByTestId('converter-input').fill(input);

    await expect(page.getByRole('alert')).toContainText(message);
    await expect(page.getByTestId('converter-input')).toHaveValue(input);
    await expect(page.getByTestId('converter-result')).toHaveText('–');
  });
}

test.describe('pull-to-refresh', () => {
  test.beforeEach(({ page }) => page.getByTestId('converter-input').fill('1000'));

  test('replaces rates that are older than six hours', async ({ page }) => {
    await page.route(RATES_URL, (route) => route.fulfill({ json: NEW_RATE_SET }));
    await page.clock.setSystemTime('2027-03-02T09:00:00+09:00');
    await pullToRefresh(page);

    await expect(page.getByTestId('converter-result')).toHaveText('$8.00');
    await expect(getVisibleText(page, /^Rates from Mar 2, 2027/)).toBeVisible();
  });

  const FAILING_SOURCES: Record<string, (route: Route) => unknown> = {
    fails: (route) => route.fulfill({ status: 503 }),
    'returns malformed data': (route) => route.fulfill({ json: { ...NEW_RATE_SET, base: 'USD' } }),
    hangs: () => {},
  };

  for (const [behavior, handleRoute] of Object.entries(FAILING_SOURCES)) {
    test(`keeps the cached rates when the source ${behavior}`, async ({ page }) => {
      await page.route(RATES_URL, handleRoute);
      await page.clock.setSystemTime('2027-03-02T09:00:00+09:00');
      const requestPromise = page.waitForRequest(RATES_URL);
      await pullToRefresh(page);
      await requestPromise;

      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
      await expect(page.getByTestId('converter-result')).toHaveText('$6.70');
      await expect(getVisibleText(page, /^Rates from Mar 1, 2027/)).toBeVisible();
    });
  }
});
