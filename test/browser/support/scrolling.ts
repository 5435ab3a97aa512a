import type { Locator, Page } from '@playwright/test';

import { waitForStableLayout } from './app';

/** Scrolls the list at the viewport's center by `distance` pixels. Returns false at the list's end. */
export async function scrollList(page: Page, distance: number): Promise<boolean> {
  const hasMoved = await page.evaluate((top) => {
    let list = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (list && getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    if (!list) throw new Error('No scroll container is at the center of the viewport');
    const previousOffset = list.scrollTop;
    list.scrollTop += top;
    return list.scrollTop !== previousOffset;
  }, distance);
  await waitForStableLayout(page);
  return hasMoved;
}

/** Scrolls a virtualized list down until it renders `row`. */
export async function scrollToRow(row: Locator): Promise<void> {
  while (!(await row.isVisible())) {
    if (!(await scrollList(row.page(), 500))) throw new Error(`The list has no ${row}`);
  }
  await row.scrollIntoViewIfNeeded();
  await waitForStableLayout(row.page());
}
