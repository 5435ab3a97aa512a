import { sum } from 'es-toolkit';

import { ALL_KANJI } from '@/services/content/learningItems';
import { FALLBACK_RATES } from '@/services/money/rates';
import { PRO_STATE } from '@/test/support/storedValues';

import {
  emulateOffline,
  getButton,
  getHeading,
  getRadio,
  getVisibleByTestId,
  getVisibleText,
  openApp,
  openTab,
  RATES_URL,
} from './support/app';
import { expectFinishedClips, recordAudio } from './support/audio';
import { expect, test } from './support/fixtures';
import { tapRepeatedly } from './support/gestures';
import { detectRenderedTheme } from './support/images';
import { completeExam, completeQuiz } from './support/quiz';
import { scrollToRow } from './support/scrolling';
import { clearAppStorage } from './support/storage';
import { createTranslator } from './support/translations';

test('acceptance check 1: a free phrase plays within two taps of the home screen', async ({
  page,
}) => {
  await recordAudio(page);
  await openApp(page, '/phrases');
  await getButton(page, /Restaurants & food/).tap();
  await getButton(page, 'Play: Water, please.').tap();

  await expectFinishedClips(page, ['female/normal/phrase-water-please.mp3']);
});

test('acceptance check 1: a locked phrase opens the Paywall', async ({ page }) => {
  await openApp(page, '/phrases');
  await getButton(page, /Restaurants & food/).tap();
  await expect(getVisibleText(page, 'Water, please.')).toBeVisible();
  const lockedRow = getButton(page, /^Adjustable number I'd like a reservation for/);
  await scrollToRow(lockedRow);
  await lockedRow.tap();

  await expect(page.getByTestId('paywall-buy')).toBeVisible();
});

test('acceptance check 2: the slow female clip plays, also after a restart', async ({ page }) => {
  await recordAudio(page);
  await openApp(page, '/phrase/hello', { settings: { voice: 'male' } });
  await getRadio(page, 'Female').tap();
  await getRadio(page, 'Slow').tap();
  await getButton(page, 'Play').tap();
  await expectFinishedClips(page, ['female/slow/phrase-hello.mp3']);

  await openApp(page, '/phrase/thank-you');
  await expect(getRadio(page, 'Female')).toBeChecked();
  await expect(getRadio(page, 'Slow')).toBeChecked();
  await getButton(page, 'Play').tap();
  await expectFinishedClips(page, ['female/slow/phrase-thank-you.mp3']);
});

test('acceptance check 3: the table stepper stops at 10 and plays ten people', async ({ page }) => {
  await recordAudio(page);
  await openApp(page, '/phrase/table-for');
  await expect(page.getByTestId('number-value')).toHaveText('2');
  await tapRepeatedly(getButton(page, 'Increase by 1'), 9);

  await expect(page.getByTestId('number-value')).toHaveText('10');
  await expect(getButton(page, 'Increase by 1')).toBeDisabled();
  await expect(getVisibleText(page, 'A table for 10 people, please.')).toBeVisible();
  await getButton(page, 'Play').tap();
  await expectFinishedClips(page, [
    'female/normal/phrase-table-for.mp3',
    'female/normal/number-people-10.mp3',
  ]);
});

test('acceptance check 4: a yen phrase set to 3,500 plays that number', async ({ page }) => {
  await recordAudio(page);
  await openApp(page, '/phrase/total-yen');
  await tapRepeatedly(getButton(page, 'Increase by 1,000'), 2);
  await tapRepeatedly(getButton(page, 'Increase by 100'), 5);

  await expect(getVisibleText(page, "That's ¥3,500 in total.")).toBeVisible();
  await getButton(page, 'Play').tap();
  await expectFinishedClips(page, [
    'female/normal/phrase-total-yen.mp3',
    'female/normal/number-yen-3500.mp3',
  ]);
});

test('acceptance check 5: "ticket" is found offline in the Spanish interface', async ({ page }) => {
  await emulateOffline(page);
  await openApp(page, '/phrases', { settings: { uiLang: 'es' } });
  await getButton(page, createTranslator('es')('search.placeholder')).tap();
  await page.getByTestId('search-input').pressSequentially('ticket');

  const firstResult = page.getByTestId('search-result').filter({ hasText: '切符' }).first();
  await expect(firstResult).toBeInViewport();
  await expect(firstResult).toContainText(/billete|boleto/i);
});

test('acceptance check 6: offline, the converter uses the cached rate and shows its date', async ({
  page,
}) => {
  await page.route(RATES_URL, async (route) => {
    const { base, rates } = await (await route.fetch()).json();
    await route.fulfill({ json: { base, rates: { ...rates, USD: 0.0081 } } });
  });
  await page.clock.setSystemTime('2027-03-01T09:30:00+09:00');
  await openApp(page, '/converter');
  await expect(getVisibleText(page, /^Rates from/)).toBeVisible();

  await emulateOffline(page);
  await page.clock.setSystemTime('2027-03-04T09:30:00+09:00');
  await page.reload();
  await getRadio(page, /USD/).tap();
  await page.getByTestId('converter-input').fill('1000');

  await expect(page.getByTestId('converter-result')).toHaveText('$8.10');
  await expect(getVisibleText(page, /^Rates from Mar 1, 2027/)).toBeVisible();
});

test('acceptance check 7: a first launch offline shows approximate rates', async ({ page }) => {
  await emulateOffline(page);
  await openApp(page, '/');
  await openTab(page, 'Converter');
  await page.getByTestId('converter-input').fill('100000');

  await expect(page.getByTestId('converter-result')).toHaveText(
    `$${(100_000 * FALLBACK_RATES.USD).toFixed(2)}`,
  );
  await expect(getVisibleText(page, /approximate/)).toBeVisible();
});

test('acceptance check 8: 8 of 10 completes Hiragana level 1 and opens level 2', async ({
  page,
}) => {
  await openApp(page, '/learn');
  await page.getByTestId('level-hiragana-1').tap();
  await page.getByTestId('quiz-start').tap();
  await completeQuiz(page, 8);
  await expect(getHeading(page, 'Level complete')).toBeVisible();
  await getButton(page, 'Back').tap();

  await expect(page.getByTestId('level-hiragana-1')).toContainText('Complete · Best score 80%');
  await page.getByTestId('level-hiragana-2').tap();
  await expect(page.getByTestId('character')).toHaveText('さ');
});

test('acceptance check 9: 20 of 20 in the N5 exam puts the seal on the section', async ({
  page,
}) => {
  await openApp(page, '/learn', PRO_STATE);
  await page.getByRole('tab', { name: 'N5 kanji' }).tap();
  await getButton(page, 'Exam').tap();
  await completeExam(page, 20);
  await expect(getHeading(page, 'Perfect score')).toBeVisible();
  await getButton(page, 'Done').tap();

  await expect(page.getByTestId('level-n5-1')).toBeVisible();
  await expect(getVisibleByTestId(page, 'seal')).toBeVisible();
});

test('acceptance check 10: a new day adds one stamp, and reopening adds none', async ({ page }) => {
  const stamps = page.getByTestId('stamp-collected');
  await page.clock.setSystemTime('2027-03-01T12:00:00+09:00');
  await openApp(page, '/tips');
  await expect(stamps).toHaveCount(1);

  await page.clock.setSystemTime('2027-03-02T08:00:00+09:00');
  await openApp(page, '/');
  await openTab(page, 'Tips');
  await expect(stamps).toHaveCount(2);

  await openTab(page, 'Phrases');
  await openTab(page, 'Tips');
  await page.reload();
  await expect(stamps).toHaveCount(2);
});

test('acceptance check 11: Restore after a reinstall unlocks phrases and kanji', async ({
  page,
}) => {
  await openApp(page, '/paywall');
  await page.getByTestId('paywall-buy').tap();
  await expect(page.getByTestId('paywall-owned')).toBeVisible();
  await clearAppStorage(page);
  await openApp(page, '/phrases');
  await expect(getVisibleText(page, /^\d+\/\d+ free$/)).toHaveCount(10);

  await openTab(page, 'Settings');
  await getButton(page, 'Restore purchase').tap();
  await expect(getVisibleText(page, 'Purchase restored')).toBeVisible();

  await openTab(page, 'Phrases');
  const countTexts = await getVisibleText(page, /^\d+ phrases$/).allTextContents();
  expect(sum(countTexts.map((text) => parseInt(text, 10)))).toBe(305);
  const lastKanji = ALL_KANJI[1096].char;
  await openApp(page, `/kanji/${lastKanji}`);
  await expect(page.getByTestId('character')).toHaveText(lastKanji);
});

// screens.spec.ts checks the dark theme on every other screen.
test('acceptance check 12: choosing the dark theme renders every tab dark', async ({ page }) => {
  await openApp(page, '/settings');
  await getRadio(page, 'Dark').tap();

  for (const tabName of ['Phrases', 'Learn', 'Converter', 'Tips', 'Settings']) {
    await openTab(page, tabName);
    expect(await detectRenderedTheme(page), tabName).toBe('dark');
  }
});
