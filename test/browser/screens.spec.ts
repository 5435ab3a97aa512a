import type { Page } from '@playwright/test';
import { chunk } from 'es-toolkit';

import type { Language } from '@/services/localization/languages';

import { openApp, setDeviceLanguage, waitForStableLayout } from './support/app';
import {
  findClippedPlaceholders,
  findOverflowingText,
  findSeriousViolations,
  findSmallTargets,
} from './support/audits';
import { expect, monitoredTest as test } from './support/fixtures';
import { emulateFontScale } from './support/fontScale';
import { detectRenderedTheme } from './support/images';
import { SCREEN_STATES, type ScreenState } from './support/screenStates';
import { createTranslator } from './support/translations';

const NARROW_VIEWPORT = { width: 320, height: 568 };
const THEMES = ['light', 'dark'] as const;
const LAYOUT_LANGUAGES = ['en', 'de', 'ru', 'th', 'hi'] as const;

async function waitForScreenState(
  page: Page,
  state: ScreenState,
  language: Language,
): Promise<void> {
  await state.getReadyElement(page, createTranslator(language)).first().waitFor();
  await waitForStableLayout(page);
}

async function openScreenState(page: Page, state: ScreenState, language: Language): Promise<void> {
  await openApp(page, state.path, state.storedState);
  await state.performActions?.(page, createTranslator(language));
}

async function expectUsableLayout(page: Page, language: Language): Promise<void> {
  expect.soft(await findOverflowingText(page), `overflowing text in ${language}`).toEqual([]);
  expect
    .soft(await findClippedPlaceholders(page), `clipped placeholders in ${language}`)
    .toEqual([]);
  expect.soft(await findSmallTargets(page), `targets under 44 points in ${language}`).toEqual([]);
}

/** A launch dominates the run time, so variants share one wherever `state` allows it. */
function groupByLaunch<Variant>(state: ScreenState, variants: readonly Variant[]): Variant[][] {
  return chunk(variants, state.isTransient ? 1 : variants.length);
}

// Animations jump to their end state, so no audit measures an intermediate frame.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const state of SCREEN_STATES) {
  for (const themes of groupByLaunch(state, THEMES)) {
    test(`${state.name} is accessible in the theme: ${themes.join(', ')}`, async ({ page }) => {
      await openScreenState(page, state, 'en');

      for (const theme of themes) {
        await page.emulateMedia({ colorScheme: theme });
        await waitForScreenState(page, state, 'en');
        await expect.poll(() => detectRenderedTheme(page)).toBe(theme);
        expect.soft(await findSeriousViolations(page), `axe violations in ${theme}`).toEqual([]);
      }
    });
  }

  for (const languages of groupByLaunch(state, LAYOUT_LANGUAGES)) {
    test.describe(() => {
      test.use({ viewport: NARROW_VIEWPORT, locale: languages[0] });

      test(`${state.name} fits 320 px in: ${languages.join(', ')}`, async ({ page }) => {
        await openScreenState(page, state, languages[0]);

        for (const language of languages) {
          await setDeviceLanguage(page, language);
          await waitForScreenState(page, state, language);
          await expectUsableLayout(page, language);
        }
      });
    });
  }

  test(`${state.name} fits at twice the text size`, async ({ page }) => {
    await emulateFontScale(page, 2);
    await openScreenState(page, state, 'en');
    await waitForScreenState(page, state, 'en');

    await expectUsableLayout(page, 'en');
  });
}
