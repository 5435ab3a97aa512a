import { ALL_KANJI } from '@/services/content/learningItems';
import { getSectionItems } from '@/services/content/levels';
import { PRO_STATE } from '@/test/support/storedValues';

import {
  getButton,
  getCheckbox,
  getRadio,
  getVisibleByTestId,
  getVisibleText,
  openApp,
  waitForStableLayout,
} from './support/app';
import { expect, test } from './support/fixtures';
import { getCharacterCell, getDisplayedKanji, getLargestBlankHeight } from './support/kanjiGrid';
import { scrollList, scrollToRow } from './support/scrolling';

/** Less than the height of one row of cells. */
const MAX_BLANK_HEIGHT = 56;

test.describe('kanji table', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, '/learn/reference', PRO_STATE);
    await getRadio(page, 'Kanji').tap();
    await expect(getCharacterCell(page, '一')).toBeVisible();
  });

  test('a component and a stroke count find 休', async ({ page }) => {
    await getButton(page, 'Components').tap();
    await getCheckbox(page, '亻').tap();
    await getButton(page, 'Strokes').tap();
    await getCheckbox(page, '6 strokes').tap();

    await expect(getCharacterCell(page, '休')).toBeInViewport();
    await expect(getCharacterCell(page, '体'), '7 strokes').toBeHidden();
    await expect(getCharacterCell(page, '百'), 'no 亻').toBeHidden();
  });

  test('a meaning finds its kanji', async ({ page }) => {
    await page.getByTestId('kanji-filter').fill('rain');

    await expect(getCharacterCell(page, '雨')).toBeInViewport();
  });

  test('closing a detail keeps the tab, filter and scroll position', async ({ page }) => {
    const offscreenKanji = ALL_KANJI.filter((kanji) => kanji.strokeCount === 8)[70];
    const cell = getCharacterCell(page, offscreenKanji.char);
    await getButton(page, 'Strokes').tap();
    await getCheckbox(page, '8 strokes').tap();
    await scrollToRow(cell);
    const expectedBox = await cell.boundingBox();

    await cell.tap();
    await expect(page.getByTestId('character')).toHaveText(offscreenKanji.char);
    await waitForStableLayout(page);
    await getButton(page, 'Close').tap();

    await expect(getRadio(page, 'Kanji')).toBeChecked();
    await expect(getButton(page, '8 strokes')).toBeVisible();
    await waitForStableLayout(page);
    expect(await cell.boundingBox()).toEqual(expectedBox);
  });

  test('the grid stays virtualized beneath a detail screen', async ({ page }) => {
    await getCharacterCell(page, '一').tap();
    await expect(page.getByTestId('character')).toHaveText('一');
    await waitForStableLayout(page);

    expect(await page.getByTestId('character-cell').count()).toBeLessThan(ALL_KANJI.length / 4);
  });

  test('each section button jumps to the first kanji of its section', async ({ page }) => {
    for (const section of ['n1', 'n3', 'n2', 'n4', 'n5'] as const) {
      await getButton(page, new RegExp(`^Jump to ${section}`, 'i')).tap();
      await waitForStableLayout(page);

      const [firstKanji] = getSectionItems(section);
      await expect(getCharacterCell(page, firstKanji.char)).toBeInViewport({ ratio: 0.9 });
    }
  });

  test('scrolling shows all 1,097 kanji with no blank cell', async ({ page }) => {
    const displayedKanji = new Set<string>();
    do {
      await expect.poll(() => getLargestBlankHeight(page)).toBeLessThan(MAX_BLANK_HEIGHT);
      for (const character of await getDisplayedKanji(page)) displayedKanji.add(character);
    } while (await scrollList(page, 480));

    expect(displayedKanji).toEqual(new Set(ALL_KANJI.map((kanji) => kanji.char)));
  });
});

test('the romaji switch hides the romaji of kana cells', async ({ page }) => {
  await openApp(page, '/learn/reference');
  await expect(getCharacterCell(page, 'か')).toHaveText('かka');
  await page.getByRole('switch', { name: 'Show romaji' }).tap();

  await expect(getCharacterCell(page, 'か')).toHaveText('か');
});

test('a locked cell opens the Paywall', async ({ page }) => {
  await openApp(page, '/learn/reference');
  await getCharacterCell(page, 'が').tap();

  await expect(page.getByTestId('paywall-buy')).toBeVisible();
});

test('a kanji opens a phrase that uses it, and Back returns to the kanji', async ({ page }) => {
  await openApp(page, '/kanji/水');
  await getVisibleText(page, 'Water, please.').tap();
  await expect(page).toHaveURL('/phrase/water-please');
  await getButton(page, 'Back').tap();

  await expect(getVisibleByTestId(page, 'character')).toHaveText('水');
});

test('a phrase links to its kanji', async ({ page }) => {
  await openApp(page, '/phrase/water-please');
  await getCharacterCell(page, '水').tap();

  await expect(getVisibleByTestId(page, 'character')).toHaveText('水');
});

test('Next and Previous show the adjacent kanji', async ({ page }) => {
  await openApp(page, '/kanji/一');
  await getButton(page, 'Next').tap();
  await expect(page.getByTestId('character')).toHaveText('二');

  await getButton(page, 'Previous').tap();
  await expect(page.getByTestId('character')).toHaveText('一');
});
