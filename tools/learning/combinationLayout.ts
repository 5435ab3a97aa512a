/** Lays out a full-size kana and a small kana side by side in one KanjiVG grid. */
import assert from 'node:assert/strict';

import { range, sortBy } from 'es-toolkit';
import { svgPathProperties } from 'svg-path-properties';
import svgpath from 'svgpath';

import type { KanjivgStroke } from './dictionaries/kanjivg';

type Point = [x: number, y: number];

const GRID_SIZE = 109;
const FULL_SIZE_KANA_SCALE = 0.64;
/** KanjiVG's small kana are nearly full size, so they are scaled further to tell きゃ from きや. */
const SMALL_KANA_SCALE = 0.52;
/** Vertical offsets that put both scaled kana on one baseline. */
const FULL_SIZE_KANA_OFFSET_Y = 20;
const SMALL_KANA_OFFSET_Y = 31;
const KANA_GAP = 10;

/** Size of a one-digit stroke number at KanjiVG's font size of 8. Labels are not scaled. */
const LABEL_WIDTH = 4.5;
const LABEL_HEIGHT = 6;
/** Minimum distance from a label to another label or to the center line of a stroke. */
const LABEL_MARGIN = 2;
const LABEL_POSITIONS = range(1, GRID_SIZE - LABEL_WIDTH).flatMap((x) =>
  range(LABEL_HEIGHT, GRID_SIZE).map((y): Point => [x, y]),
);

function samplePoints(strokes: KanjivgStroke[]): Point[] {
  return strokes.flatMap(({ path }) => {
    const properties = new svgPathProperties(path);
    return range(Math.ceil(properties.getTotalLength()) + 1).map((distance): Point => {
      const { x, y } = properties.getPointAtLength(distance);
      return [x, y];
    });
  });
}

function measureBounds(strokes: KanjivgStroke[], scale: number): { left: number; right: number } {
  const xCoordinates = samplePoints(strokes).map(([x]) => x * scale);
  return { left: Math.min(...xCoordinates), right: Math.max(...xCoordinates) };
}

function transformStrokes(strokes: KanjivgStroke[], scale: number, offset: Point): KanjivgStroke[] {
  const [offsetX, offsetY] = offset;
  return strokes.map(({ path, label: [labelX, labelY] }) => ({
    path: svgpath(path).scale(scale).translate(offsetX, offsetY).round(2).toString(),
    label: [labelX * scale + offsetX, labelY * scale + offsetY],
  }));
}

function overlapsPoint([labelX, labelY]: Point, [x, y]: Point): boolean {
  return (
    x > labelX - LABEL_MARGIN &&
    x < labelX + LABEL_WIDTH + LABEL_MARGIN &&
    y > labelY - LABEL_HEIGHT - LABEL_MARGIN &&
    y < labelY + LABEL_MARGIN
  );
}

function overlapsLabel([labelX, labelY]: Point, [otherX, otherY]: Point): boolean {
  return (
    Math.abs(labelX - otherX) < LABEL_WIDTH + LABEL_MARGIN &&
    Math.abs(labelY - otherY) < LABEL_HEIGHT + LABEL_MARGIN
  );
}

/** Moves each label to the nearest position that overlaps no stroke and no earlier label. */
function resolveLabelOverlaps(strokes: KanjivgStroke[]): KanjivgStroke[] {
  const strokePoints = samplePoints(strokes);
  const resolvedStrokes: KanjivgStroke[] = [];
  for (const { path, label } of strokes) {
    const candidates = sortBy(LABEL_POSITIONS, [
      ([x, y]) => Math.hypot(x - label[0], y - label[1]),
    ]);
    const position = candidates.find(
      (candidate) =>
        !strokePoints.some((point) => overlapsPoint(candidate, point)) &&
        !resolvedStrokes.some((stroke) => overlapsLabel(candidate, stroke.label)),
    );
    assert(position, `No free label position for the stroke ${path}`);
    resolvedStrokes.push({ path, label: position });
  }
  return resolvedStrokes;
}

export function composeCombination(
  fullSizeStrokes: KanjivgStroke[],
  smallStrokes: KanjivgStroke[],
): KanjivgStroke[] {
  const fullSize = measureBounds(fullSizeStrokes, FULL_SIZE_KANA_SCALE);
  const small = measureBounds(smallStrokes, SMALL_KANA_SCALE);
  const totalWidth = fullSize.right - fullSize.left + KANA_GAP + small.right - small.left;
  const sideMargin = (GRID_SIZE - totalWidth) / 2;
  const fullSizeOffset: Point = [sideMargin - fullSize.left, FULL_SIZE_KANA_OFFSET_Y];
  const smallOffset: Point = [GRID_SIZE - sideMargin - small.right, SMALL_KANA_OFFSET_Y];
  return resolveLabelOverlaps([
    ...transformStrokes(fullSizeStrokes, FULL_SIZE_KANA_SCALE, fullSizeOffset),
    ...transformStrokes(smallStrokes, SMALL_KANA_SCALE, smallOffset),
  ]);
}
