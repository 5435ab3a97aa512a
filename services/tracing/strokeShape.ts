import type { Stroke } from '@/services/content/schemas';

import { flattenPath } from './flattenPath';
import {
  getCentroid,
  getDirection,
  getDistance,
  getPoint,
  getPolylineLength,
  getSegments,
  type Point,
  resamplePolyline,
  subtractPoints,
} from './geometry';

const SAMPLE_COUNT = 16;
/** Finger movement below this distance, in grid units, is touch sensor noise. */
const JITTER_RADIUS = 2;
/** Distance between the points of a flattened reference path, in grid units. */
const PATH_SPACING = 3;
const MAX_HOOK_LENGTH = 16;
const MAX_HOOK_FRACTION = 0.3;
/** A hook turns by more than 60 degrees. */
const MAX_HOOK_COSINE = 0.5;

/** A stroke in a form that does not depend on drawing speed or sampling rate. */
export interface StrokeShape {
  centroid: Point;
  /** Equidistant points, relative to `centroid`. */
  points: Point[];
  /** Unit vectors between successive `points`. */
  directions: Point[];
  length: number;
}

function createShape(polyline: readonly Point[]): StrokeShape {
  const samples = resamplePolyline(polyline, SAMPLE_COUNT);
  const centroid = getCentroid(samples);
  return {
    centroid,
    points: samples.map((sample) => subtractPoints(sample, centroid)),
    directions: getSegments(samples).map(getDirection),
    length: getPolylineLength(polyline),
  };
}

function removeJitter(points: readonly Point[]): Point[] {
  const retainedPoints: Point[] = [];
  for (const point of points) {
    const previous = retainedPoints[retainedPoints.length - 1];
    if (!previous || getDistance(previous, point) >= JITTER_RADIUS) retainedPoints.push(point);
  }
  return retainedPoints;
}

/** Returns the shape of the touch input `points`, or undefined if the input is a tap. */
export function createDrawnShape(points: readonly Point[]): StrokeShape | undefined {
  const retainedPoints = removeJitter(points);
  if (retainedPoints.length < 2) return undefined;
  return createShape([...retainedPoints.slice(0, -1), ...points.slice(-1)]);
}

/** Returns the index at which the final hook of `polyline` starts, if there is one. */
function findHookIndex(polyline: readonly Point[], length: number): number | undefined {
  const directions = getSegments(polyline).map(getDirection);
  const hookFraction = Math.min(MAX_HOOK_FRACTION, MAX_HOOK_LENGTH / length);
  const firstIndex = Math.max(2, Math.ceil(directions.length * (1 - hookFraction)));
  const finalDirection = getPoint(directions, directions.length - 1);
  for (let index = directions.length - 1; index >= firstIndex; index--) {
    const { x, y } = getPoint(directions, index - 1);
    if (x * finalDirection.x + y * finalDirection.y < MAX_HOOK_COSINE) return index;
  }
  return undefined;
}

function createReferenceShapes(stroke: Stroke): StrokeShape[] {
  const pointCount = Math.ceil(stroke.length / PATH_SPACING) + 1;
  const polyline = resamplePolyline(flattenPath(stroke.path), pointCount);
  const hookIndex = findHookIndex(polyline, stroke.length);
  const variants =
    hookIndex === undefined ? [polyline] : [polyline, polyline.slice(0, hookIndex + 1)];
  return variants.map(createShape);
}

const referenceShapeCache = new WeakMap<Stroke, StrokeShape[]>();

/** Returns the accepted shapes of `stroke`: complete and, if it ends in a hook, without the hook. */
export function getReferenceShapes(stroke: Stroke): StrokeShape[] {
  const shapes = referenceShapeCache.get(stroke) ?? createReferenceShapes(stroke);
  referenceShapeCache.set(stroke, shapes);
  return shapes;
}
