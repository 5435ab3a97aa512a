import { memoize, range } from 'es-toolkit';

import type { Stroke } from '@/services/content/schemas';
import { flattenPath } from '@/services/tracing/flattenPath';
import { resamplePolyline } from '@/services/tracing/geometry';
import type { Point } from '@/services/tracing/judgeStroke';

// Global lookups are slow inside the Jest sandbox.
const { atan2, ceil, cos, floor, log, max, min, PI, sin, sqrt } = Math;

// Distances are in grid units. One unit is about 3.1 points on a pad 340 points wide.
const OFFSET_DEVIATION = 2;
const MAX_SCALE_ERROR = 0.12;
const MAX_ROTATION = (7 * PI) / 180;
/** Sideways error of each end point, which rotates short strokes the most. */
const MAX_END_POINT_ERROR = 1.5;
const MAX_WOBBLE_AMPLITUDE = 1.5;
const MAX_OVERSHOOT = 4;
const MAX_UNDERSHOOT_FRACTION = 0.15;
const MAX_SENSOR_NOISE = 0.3;
const DROPPED_HOOK_PROBABILITY = 0.5;
const MIN_SAMPLE_SPACING = 0.7;
const MAX_SAMPLE_SPACING = 25;
/** A finger slows down in curves: each 30 degrees of turning yields at least one more sample. */
const MAX_TURN_PER_SAMPLE = PI / 6;
const GUIDE_SPACING = 2;

interface Guide {
  length: number;
  /** Distance at which the final hook starts. Equal to `length` if there is no hook. */
  hookDistance: number;
  totalTurn: number;
  /** Extrapolates linearly for a `distance` outside [0, length]. */
  getPose: (distance: number) => Point & { angle: number };
}

function getAngleDifference(first: number, second: number): number {
  const difference = atan2(sin(first - second), cos(first - second));
  return max(difference, -difference);
}

const getGuide = memoize(({ path, length }: Stroke): Guide => {
  const segmentCount = ceil(length / GUIDE_SPACING);
  const spacing = length / segmentCount;
  const vertices = resamplePolyline(flattenPath(path), segmentCount + 1);

  const getPose: Guide['getPose'] = (distance) => {
    const index = min(max(floor(distance / spacing), 0), segmentCount - 1);
    const [start, end] = vertices.slice(index, index + 2) as [Point, Point];
    const fraction = distance / spacing - index;
    return {
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
      angle: atan2(end.y - start.y, end.x - start.x),
    };
  };
  const getTurn = (from: number, to: number): number =>
    getAngleDifference(getPose(from).angle, getPose(to).angle);

  const distances = range(1, segmentCount).map((index) => index * spacing);
  const hookDistance = distances.find(
    (distance) =>
      length - distance <= min(14, length / 4) && getTurn(distance - 3, distance + 3) > PI / 2.5,
  );
  const totalTurn = distances.reduce(
    (total, distance) => total + getTurn(distance - spacing / 2, distance + spacing / 2),
    0,
  );
  return { length, hookDistance: hookDistance ?? length, totalTurn, getPose };
});

/** Returns `count` undistorted points along the first `fraction` of `stroke`. */
export function sampleStroke(stroke: Stroke, count: number, fraction = 1): Point[] {
  const { length, getPose } = getGuide(stroke);
  return range(count).map((index) => {
    const { x, y } = getPose((length * fraction * index) / (count - 1));
    return { x, y };
  });
}

/** Returns a distorted trace of `stroke`. `severity` multiplies every geometric error. */
export function simulateFingerStroke(stroke: Stroke, random: () => number, severity = 1): Point[] {
  const { length, hookDistance, totalTurn, getPose } = getGuide(stroke);
  const sampleError = (limit: number): number => (random() * 2 - 1) * limit * severity;
  const sampleOffset = (): number =>
    sqrt(-2 * log(1 - random())) * cos(2 * PI * random()) * OFFSET_DEVIATION * severity;
  const sampleOvershoot = (): number =>
    max(sampleError(MAX_OVERSHOOT), -length * MAX_UNDERSHOOT_FRACTION);

  const offset = { x: sampleOffset(), y: sampleOffset() };
  const scale = 1 + sampleError(MAX_SCALE_ERROR);
  const rotation =
    sampleError(MAX_ROTATION) +
    atan2(sampleError(MAX_END_POINT_ERROR) + sampleError(MAX_END_POINT_ERROR), length);
  const wobbleAmplitude = sampleError(MAX_WOBBLE_AMPLITUDE);
  const wobbleWavelength = 20 + random() * 30;
  const wobblePhase = random() * 2 * PI;
  const startDistance = -sampleOvershoot();
  const isHookDropped = hookDistance < length && random() < DROPPED_HOOK_PROBABILITY;
  const endDistance = isHookDropped ? hookDistance : length + sampleOvershoot();
  const spacing = MIN_SAMPLE_SPACING * (MAX_SAMPLE_SPACING / MIN_SAMPLE_SPACING) ** random();
  const segmentCount = max(2, ceil(length / spacing), ceil(totalTurn / MAX_TURN_PER_SAMPLE));
  const pivot = getPose(length / 2);

  return range(segmentCount + 1).map((index) => {
    const timingError = index === 0 || index === segmentCount ? 0 : (random() - 0.5) * 0.8;
    const progress = (index + timingError) / segmentCount;
    const distance = startDistance + (endDistance - startDistance) * progress;
    const pose = getPose(distance);
    const wobble = wobbleAmplitude * sin((2 * PI * distance) / wobbleWavelength + wobblePhase);
    const x = (pose.x - wobble * sin(pose.angle) - pivot.x) * scale;
    const y = (pose.y + wobble * cos(pose.angle) - pivot.y) * scale;
    return {
      x: pivot.x + offset.x + x * cos(rotation) - y * sin(rotation) + sampleError(MAX_SENSOR_NOISE),
      y: pivot.y + offset.y + x * sin(rotation) + y * cos(rotation) + sampleError(MAX_SENSOR_NOISE),
    };
  });
}
