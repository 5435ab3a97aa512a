import type { Locator, Page } from '@playwright/test';
import { range } from 'es-toolkit';

import type { Point } from '@/services/tracing/geometry';

const SWIPE_STEP_COUNT = 10;
/** A release with no delay starts a fling, and Chromium consumes the next tap to cancel it. */
const RELEASE_DELAY_MS = 200;

/** Waits until `target` is stable and receives pointer events, then returns its center. */
async function getCenter(target: Locator): Promise<Point> {
  await target.hover({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves one touch pointer through `points`, which are in viewport coordinates. */
export async function dragPointer(page: Page, points: Point[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [index, point] of points.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    const timestamp = (Date.now() - RELEASE_DELAY_MS) / 1000;
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [point], timestamp });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Swipes from the center of `target` by `offset` pixels. */
export async function swipeElement(target: Locator, offset: Point): Promise<void> {
  const start = await getCenter(target);
  const points = range(SWIPE_STEP_COUNT + 1).map((step) => ({
    x: start.x + (offset.x * step) / SWIPE_STEP_COUNT,
    y: start.y + (offset.y * step) / SWIPE_STEP_COUNT,
  }));
  await dragPointer(target.page(), points);
}

/** Taps one position. All taps are queued at once, so machine load cannot lengthen the intervals. */
export async function tapRepeatedly(target: Locator, tapCount: number): Promise<void> {
  const { x, y } = await getCenter(target);
  await Promise.all(range(tapCount).map(() => target.page().touchscreen.tap(x, y)));
}

/** Taps each of `targets` once, queued like `tapRepeatedly`. All must be in the viewport. */
export async function tapInSequence(targets: Locator[]): Promise<void> {
  const centers: Point[] = [];
  for (const target of targets) centers.push(await getCenter(target));
  await Promise.all(centers.map(({ x, y }) => targets[0].page().touchscreen.tap(x, y)));
}
