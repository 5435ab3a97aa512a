import type { Locator, Page } from '@playwright/test';

import { getVisibleByTestId } from './app';

export function getCharacterCell(page: Page, character: string): Locator {
  const characterText = page.getByText(character, { exact: true });
  return getVisibleByTestId(page, 'character-cell').filter({ has: characterText });
}

/** Returns the character of each cell that intersects the grid's viewport and shows a meaning. */
export function getDisplayedKanji(page: Page): Promise<string[]> {
  return page.getByTestId('kanji-grid').evaluate((grid) => {
    const viewport = grid.getBoundingClientRect();
    return [...grid.querySelectorAll('[data-testid="character-cell"]')]
      .filter((cell) => {
        const { top, bottom } = cell.getBoundingClientRect();
        const hasMeaning = Boolean(cell.querySelector('[lang="en"]')?.textContent);
        return hasMeaning && bottom > viewport.top && top < viewport.bottom;
      })
      .map((cell) => cell.querySelector('[lang="ja"]')?.textContent ?? '');
  });
}

/** Returns the height of the tallest band of the grid's viewport with no cell and no text. */
export function getLargestBlankHeight(page: Page): Promise<number> {
  return page.getByTestId('kanji-grid').evaluate((grid) => {
    const viewport = grid.getBoundingClientRect();
    const boxes = [...grid.querySelectorAll('[data-testid="character-cell"], [lang]')]
      .map((element) => element.getBoundingClientRect())
      .filter((box) => box.top < viewport.bottom)
      .sort((first, second) => first.top - second.top);
    let coveredBottom = viewport.top;
    let largestHeight = 0;
    for (const { top, bottom } of boxes) {
      largestHeight = Math.max(largestHeight, top - coveredBottom);
      coveredBottom = Math.max(coveredBottom, bottom);
    }
    return Math.max(largestHeight, viewport.bottom - coveredBottom);
  });
}
