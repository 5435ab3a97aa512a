import type { Page } from '@playwright/test';

import { encodeStoredValues } from '@/test/support/storedValues';

/** Entries by storage key. */
export type StoredState = Record<string, object>;

const APP_KEY_PREFIX = 'mmkv.default\\';

/** Writes `values` before the first launch only. */
export async function seedRawStorage(page: Page, values: Record<string, string>): Promise<void> {
  await page.addInitScript(
    ({ prefix, entries }) => {
      if (sessionStorage.getItem('isSeeded')) return;
      sessionStorage.setItem('isSeeded', 'true');
      for (const [key, value] of entries) localStorage.setItem(prefix + key, value);
    },
    { prefix: APP_KEY_PREFIX, entries: Object.entries(values) },
  );
}

export function seedStorage(page: Page, storedState: StoredState): Promise<void> {
  return seedRawStorage(page, encodeStoredValues(storedState));
}

/** Returns the app's stored strings by MMKV key. */
export async function readStorage(page: Page): Promise<Record<string, string>> {
  const entries = await page.evaluate(() => Object.entries<string>(localStorage));
  return Object.fromEntries(
    entries
      .filter(([key]) => key.startsWith(APP_KEY_PREFIX))
      .map(([key, value]) => [key.slice(APP_KEY_PREFIX.length), value]),
  );
}

/** Deletes the app's data as an uninstall does. The dev store's record stays. */
export async function clearAppStorage(page: Page): Promise<void> {
  await page.evaluate((prefix) => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(prefix)) localStorage.removeItem(key);
    }
  }, APP_KEY_PREFIX);
}

/** Uses the whole storage quota, so that any write that adds data throws. */
export async function exhaustStorageQuota(page: Page): Promise<void> {
  await page.evaluate(() => {
    let chunkLength = 2 ** 20;
    while (chunkLength >= 1) {
      try {
        localStorage.setItem(`padding.${localStorage.length}`, 'x'.repeat(chunkLength));
      } catch {
        chunkLength /= 2;
      }
    }
  });
}

export async function countSavedAnswers(page: Page): Promise<number> {
  return Object.entries(await readStorage(page))
    .filter(([key]) => key.startsWith('itemStats.'))
    .flatMap(([, value]) =>
      Object.values<{ correct: number; wrong: number }>(JSON.parse(value).data),
    )
    .reduce((total, { correct, wrong }) => total + correct + wrong, 0);
}
