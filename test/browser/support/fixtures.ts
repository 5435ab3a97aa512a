import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { createSeededRandom } from '@/test/support/seededRandom';
import { startStaticServer } from '@/test/support/staticServer';

const BUILD_DIRECTORY = path.join(__dirname, '../../../dist/dev-web');
const RANDOM_SEED = 1;

/** Serves the dev web build, seeds `Math.random`, and fails any test with an uncaught page error. */
export const test = baseTest.extend<object, { serverOrigin: string }>({
  serverOrigin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provideFixture) => {
      const server = await startStaticServer(BUILD_DIRECTORY);
      await provideFixture(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ serverOrigin }, provideFixture) => provideFixture(serverOrigin),
  page: async ({ page }, provideFixture) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await page.addInitScript(`Math.random = (${createSeededRandom})(${RANDOM_SEED});`);
    await provideFixture(page);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});

/** Also fails on a console error or on a request to another origin. */
export const monitoredTest = test.extend({
  page: async ({ page, serverOrigin }, provideFixture) => {
    const consoleErrors: string[] = [];
    const externalUrls: string[] = [];
    page.on('console', (message) => {
      if (message.type() === 'error') consoleErrors.push(message.text());
    });
    page.on('request', (request) => {
      const { protocol, origin, href } = new URL(request.url());
      if (protocol !== 'data:' && origin !== serverOrigin) externalUrls.push(href);
    });
    await provideFixture(page);
    expect.soft(consoleErrors, 'console errors').toEqual([]);
    expect.soft(externalUrls, 'requests to another origin').toEqual([]);
  },
});

export { expect };
