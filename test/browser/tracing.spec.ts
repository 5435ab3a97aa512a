import hiraganaStrokes from '@/assets/strokes/hiragana.json';
import n5Strokes from '@/assets/strokes/n5.json';

import { getButton, getVisibleByTestId, getVisibleText, openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { sampleStroke, traceCharacter, traceStroke } from './support/strokes';

const [HORIZONTAL_STROKE, VERTICAL_STROKE] = n5Strokes['十'].map(sampleStroke);

test('a kanji can be traced from its detail screen', async ({ page }) => {
  await openApp(page, '/kanji/休');
  await getButton(page, 'Trace').tap();
  await traceCharacter(page, n5Strokes['休']);

  await expect(page.getByTestId('trace-done')).toBeVisible();
});

test('a kana can be traced from its study card', async ({ page }) => {
  await openApp(page, '/learn/level/hiragana-1');
  await getButton(page, 'Next').tap();
  await getButton(page, 'Trace').tap();
  await traceCharacter(page, hiraganaStrokes['あ']);

  await expect(page.getByTestId('trace-done')).toBeVisible();
});

test('a reversed stroke is rejected', async ({ page }) => {
  await openApp(page, '/trace/十');
  await traceStroke(page, [...HORIZONTAL_STROKE].reverse());

  await expect(getVisibleText(page, 'Start that stroke from its other end.')).toBeVisible();
  await expect(getVisibleText(page, 'Stroke 1 of 2')).toBeVisible();
});

test('the third miss shows the expected stroke', async ({ page }) => {
  const hintStroke = page.getByTestId('trace-pad').getByTestId('stroke');
  await openApp(page, '/trace/十');
  await traceStroke(page, [...HORIZONTAL_STROKE].reverse());
  await traceStroke(page, VERTICAL_STROKE);
  await expect(getVisibleText(page, 'Another stroke comes next.')).toBeVisible();
  await expect(hintStroke).toHaveCount(0);

  await traceStroke(page, VERTICAL_STROKE);
  await expect(hintStroke).toHaveAttribute('d', n5Strokes['十'][0].path);
});

test('drawing does not move the pad', async ({ page }) => {
  await openApp(page, '/trace/十');
  await traceStroke(page, HORIZONTAL_STROKE);
  const expectedBox = await getVisibleByTestId(page, 'trace-pad').boundingBox();
  await traceStroke(page, VERTICAL_STROKE);
  await expect(page.getByTestId('trace-done')).toBeVisible();

  expect(await getVisibleByTestId(page, 'trace-pad').boundingBox()).toEqual(expectedBox);
});
