import { sumBy } from 'es-toolkit';

import type { Stroke } from '@/services/content/schemas';

import { getDistance, getPoint, type Point } from './geometry';
import { getReferenceShapes, type StrokeShape } from './strokeShape';

// Distances are in grid units.
const MAX_OFFSET = 13;
const MIN_LENGTH_RATIO = 0.55;
const MAX_LENGTH_RATIO = 1.35;
/** Added to the maximum length, because a finger overshoots a dot as far as a long stroke. */
const OVERSHOOT_TOLERANCE = 9;
const BASE_SHAPE_TOLERANCE = 3.5;
const SHAPE_TOLERANCE_PER_LENGTH = 0.035;
/** Mean distance between unit direction vectors, equivalent to an angle of 32 degrees. */
const MAX_DIRECTION_ERROR = 0.55;
/** Converts a direction error to grid units. */
const DIRECTION_WEIGHT = 4;

function getMeanDistance(first: readonly Point[], second: readonly Point[]): number {
  return sumBy(first, (point, index) => getDistance(point, getPoint(second, index))) / first.length;
}

function getShapeCost(drawn: StrokeShape, reference: StrokeShape): number {
  const offset = getDistance(drawn.centroid, reference.centroid);
  if (offset > MAX_OFFSET) return Infinity;
  if (drawn.length < reference.length * MIN_LENGTH_RATIO) return Infinity;
  if (drawn.length > reference.length * MAX_LENGTH_RATIO + OVERSHOOT_TOLERANCE) return Infinity;

  const shapeError = getMeanDistance(drawn.points, reference.points);
  if (shapeError > BASE_SHAPE_TOLERANCE + reference.length * SHAPE_TOLERANCE_PER_LENGTH)
    return Infinity;

  const directionError = getMeanDistance(drawn.directions, reference.directions);
  if (directionError > MAX_DIRECTION_ERROR) return Infinity;

  return offset + shapeError + directionError * DIRECTION_WEIGHT;
}

/** Returns how far `drawn` is from `stroke`, in grid units, or Infinity beyond any tolerance. */
export function getMatchCost(drawn: StrokeShape, stroke: Stroke): number {
  return Math.min(...getReferenceShapes(stroke).map((shape) => getShapeCost(drawn, shape)));
}
