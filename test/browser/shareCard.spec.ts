import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { PRO_STATE } from '@/test/support/storedValues';

import { getButton, openApp } from './support/app';
import { LONGEST_PHRASE } from './support/content';
import { expect, test } from './support/fixtures';
import { decodeQrCode } from './support/images';

async function downloadShareCard(page: Page): Promise<Buffer> {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Share').tap();
  const download = await downloadPromise;
  return readFile(await download.path());
}

for (const theme of ['light', 'dark']) {
  test.describe(`in the ${theme} theme, the QR code holds the Japanese and romaji`, () => {
    const storedState = { ...PRO_STATE, settings: { theme } };

    test('of a number phrase at its current number', async ({ page }) => {
      await openApp(page, '/phrase/tickets-count', storedState);
      await getButton(page, 'Increase by 1').tap();

      expect(decodeQrCode(await downloadShareCard(page))).toBe(
        '切符を、3枚お願いします。\nKippu o, sanmai onegai shimasu.',
      );
    });

    test('of the longest phrase', async ({ page }) => {
      const { id, japanese, romaji } = LONGEST_PHRASE;
      await openApp(page, `/phrase/${id}`, storedState);

      expect(decodeQrCode(await downloadShareCard(page))).toBe(`${japanese}\n${romaji}`);
    });

    test('of a kanji', async ({ page }) => {
      await openApp(page, '/kanji/駅', storedState);

      expect(decodeQrCode(await downloadShareCard(page))).toBe('駅\neki');
    });
  });
}
