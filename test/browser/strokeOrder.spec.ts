import type { Page } from '@playwright/test';

import { getButton, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { getLastStrokeFrame, getStrokeFrames, recordStrokeFrames } from './support/strokes';

const STROKE_COUNT = 8;

function hasPartialStroke(frame: number[]): boolean {
  return frame.some((fraction) => fraction > 0 && fraction < 1);
}

async function expectDrawnStrokeCount(page: Page, drawnCount: number): Promise<void> {
  const expectedFrame = Array(STROKE_COUNT).fill(0).fill(1, 0, drawnCount);
  await expect.poll(() => getLastStrokeFrame(page), { intervals: [100] }).toEqual(expectedFrame);
}

test.beforeEach(async ({ page }) => {
  await recordStrokeFrames(page);
  await openApp(page, '/kanji/東');
  await expectDrawnStrokeCount(page, STROKE_COUNT);
});

test('strokes are drawn gradually and in order', async ({ page }) => {
  const partialFrames = (await getStrokeFrames(page)).filter(hasPartialStroke);

  expect(new Set(partialFrames.map(String)).size).toBeGreaterThan(1);
  for (const frame of partialFrames) {
    expect(frame).toEqual([...frame].sort((first, second) => second - first));
  }
});

test('Replay draws the strokes again', async ({ page }) => {
  const initialFrameCount = (await getStrokeFrames(page)).length;
  await getButton(page, 'Replay').tap();

  await expect
    .poll(async () => (await getStrokeFrames(page)).slice(initialFrameCount).some(hasPartialStroke))
    .toBe(true);
  await expectDrawnStrokeCount(page, STROKE_COUNT);
});

test('"Next stroke" draws one stroke at a time', async ({ page }) => {
  await getButton(page, 'Next stroke').tap();
  await expectDrawnStrokeCount(page, 1);

  await getButton(page, 'Next stroke').tap();
  await expectDrawnStrokeCount(page, 2);
});

test('"Previous stroke" removes the last stroke', async ({ page }) => {
  await getButton(page, 'Previous stroke').tap();

  await expectDrawnStrokeCount(page, STROKE_COUNT - 1);
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the numbered diagram appears without animation', async ({ page }) => {
    const labels = page.getByRole('img', { name: 'Stroke order' }).locator('text');

    await expect(labels).toHaveText(['1', '2', '3', '4', '5', '6', '7', '8']);
    expect((await getStrokeFrames(page)).filter(hasPartialStroke)).toEqual([]);
  });
});
