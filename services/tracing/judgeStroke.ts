import type { Stroke } from '@/services/content/schemas';

import type { Point } from './geometry';
import { getMatchCost } from './matchCost';
import { createDrawnShape } from './strokeShape';

export type { Point };
export type StrokeVerdict = 'correct' | 'wrongDirection' | 'wrongOrder' | 'wrongShape';

/** Another stroke must match better than the expected one by this cost to take precedence. */
const EXPECTED_STROKE_MARGIN = 2;

/** Judges the touch input `points`, on the 109 × 109 grid, as the stroke at `expectedIndex`. */
export function judgeStroke(
  points: readonly Point[],
  strokes: readonly Stroke[],
  expectedIndex: number,
): StrokeVerdict {
  const expectedStroke = strokes[expectedIndex];
  if (!expectedStroke) {
    throw new RangeError(`expectedIndex ${expectedIndex} is outside ${strokes.length} strokes`);
  }

  const drawn = createDrawnShape(points);
  const reversed = createDrawnShape(points.slice().reverse());
  if (!drawn || !reversed) return 'wrongShape';

  const otherStrokes = strokes.filter((_, index) => index !== expectedIndex);
  const otherCost = Math.min(...otherStrokes.map((stroke) => getMatchCost(drawn, stroke)));
  const costLimit = otherCost + EXPECTED_STROKE_MARGIN;

  if (getMatchCost(drawn, expectedStroke) < costLimit) return 'correct';
  if (getMatchCost(reversed, expectedStroke) < costLimit) return 'wrongDirection';
  return Number.isFinite(otherCost) ? 'wrongOrder' : 'wrongShape';
}
