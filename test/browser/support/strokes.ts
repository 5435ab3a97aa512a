import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { svgPathProperties } from 'svg-path-properties';

import { STROKE_GRID_SIZE } from '@/services/strokes/timeline';
import type { Point } from '@/services/tracing/geometry';

import { waitForStableLayout } from './app';
import { dragPointer } from './gestures';

declare global {
  interface Window {
    strokeFrames: number[][];
  }
}

const POINTER_MOVE_COUNT = 14;

/** Records the drawn fraction of each stroke on every change. Call before `openApp`. */
export async function recordStrokeFrames(page: Page): Promise<void> {
  await page.addInitScript(() => {
    function getDrawnFraction(stroke: Element): number {
      const { strokeDashoffset, strokeDasharray } = getComputedStyle(stroke);
      return Number((1 - parseFloat(strokeDashoffset) / parseFloat(strokeDasharray)).toFixed(3));
    }

    window.strokeFrames = [];
    new MutationObserver(() => {
      const strokes = [...document.querySelectorAll('[data-testid="stroke"]')];
      if (strokes.length > 0) window.strokeFrames.push(strokes.map(getDrawnFraction));
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
}

export function getStrokeFrames(page: Page): Promise<number[][]> {
  return page.evaluate(() => window.strokeFrames);
}

export function getLastStrokeFrame(page: Page): Promise<number[] | undefined> {
  return page.evaluate(() => window.strokeFrames.at(-1));
}

/** Returns evenly spaced points of `stroke`, in stroke grid coordinates. */
export function sampleStroke(stroke: { path: string }): Point[] {
  const path = new svgPathProperties(stroke.path);
  return range(POINTER_MOVE_COUNT + 1).map((index) =>
    path.getPointAtLength((path.getTotalLength() * index) / POINTER_MOVE_COUNT),
  );
}

/** Draws through `gridPoints` on the trace pad. */
export async function traceStroke(page: Page, gridPoints: Point[]): Promise<void> {
  const pad = page.getByTestId('trace-pad');
  await pad.waitFor();
  await waitForStableLayout(page);
  const box = await pad.boundingBox();
  if (!box) throw new Error('The trace pad has no bounding box');
  const scale = box.width / STROKE_GRID_SIZE;
  await dragPointer(
    page,
    gridPoints.map(({ x, y }) => ({ x: box.x + x * scale, y: box.y + y * scale })),
  );
}

export async function traceCharacter(page: Page, strokes: { path: string }[]): Promise<void> {
  for (const stroke of strokes) await traceStroke(page, sampleStroke(stroke));
}
