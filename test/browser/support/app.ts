import { expect, type Locator, type Page } from '@playwright/test';

import { seedStorage, type StoredState } from './storage';

export const RATES_URL = '**/rates.json';

/** Launches the app at `path`. `storedState` is written once, so `page.reload()` is a restart. */
export async function openApp(page: Page, path: string, storedState?: StoredState): Promise<void> {
  if (storedState) await seedStorage(page, storedState);
  await page.goto(path);
}

/** From the next launch, reports offline and blocks the rate request. Bundled files still load. */
export async function emulateOffline(page: Page): Promise<void> {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.route(RATES_URL, (route) => route.abort('internetdisconnected'));
}

/** Changes the device language of the running app and waits until the interface follows. */
export async function setDeviceLanguage(page: Page, language: string): Promise<void> {
  await page.evaluate((languageTag) => {
    Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, language);
  await expect(page.locator('html')).toHaveAttribute('lang', language);
}

/** Requires a launch with the `dev-store` query parameter. */
export async function runStoreCommand(page: Page, command: string): Promise<void> {
  await page.getByLabel('Dev store').selectOption(command);
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getRadio(page: Page, name: string | RegExp): Locator {
  return page.getByRole('radio', { name, exact: true });
}

export function getCheckbox(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name, exact: true });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Excludes the screens lower in the navigation stack, which stay mounted. */
export function getVisibleByTestId(page: Page, testId: string): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).tap();
  await expect(getHeading(page, name)).toBeVisible();
}

/** Resolves once fonts have loaded and the DOM has not changed for several consecutive frames. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const REQUIRED_FRAME_COUNT = 4;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (stableFrameCount < REQUIRED_FRAME_COUNT) {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  });
}
