import type { Response } from '@playwright/test';

import { LANGUAGES } from '@/services/localization/languages';

import { getButton, getHeading, getRadio, openApp, waitForStableLayout } from './support/app';
import { expect, test } from './support/fixtures';
import { createTranslator } from './support/translations';

/** The minifier writes non-ASCII characters as `\xNN` or `\uNNNN`. */
function decodeEscapes(source: string): string {
  return source.replace(/\\x[0-9a-f]{2}|\\u[0-9a-f]{4}/gi, (escape) =>
    String.fromCharCode(parseInt(escape.slice(2), 16)),
  );
}

test('"/" lands on Phrases with one tab bar', async ({ page }) => {
  await openApp(page, '/');

  await expect(getHeading(page, 'Phrases')).toBeVisible();
  await expect(page).toHaveURL('/phrases');
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
});

for (const path of ['/unknown-route', '/phrase/unknown', '/kanji/x', '/learn/exam/n9']) {
  test(`${path} shows the not-found screen, which leads to Phrases`, async ({ page }) => {
    await openApp(page, path);
    await getButton(page, 'Go to phrases').tap();

    await expect(getHeading(page, 'Phrases')).toBeVisible();
    await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
  });
}

test('a selected language applies at once and persists after a restart', async ({ page }) => {
  await openApp(page, '/settings/language');
  await getRadio(page, 'Deutsch').tap();
  await expect(getHeading(page, 'Sprache')).toBeVisible();

  await page.reload();
  await expect(getHeading(page, 'Sprache')).toBeVisible();
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('start-up requests only German and the English fallback', async ({ page }) => {
    const scriptResponses: Response[] = [];
    page.on('response', (response) => {
      if (response.url().endsWith('.js')) scriptResponses.push(response);
    });
    await openApp(page, '/');
    await expect(getHeading(page, 'Kategorien')).toBeVisible();
    await waitForStableLayout(page);

    const sources = await Promise.all(scriptResponses.map((response) => response.text()));
    const loadedText = decodeEscapes(sources.join());
    const loadedLanguages = LANGUAGES.filter((language) =>
      loadedText.includes(createTranslator(language)('about.privacyText')),
    );
    expect(loadedLanguages).toEqual(['en', 'de']);
  });
});
