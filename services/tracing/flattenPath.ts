import { chunk } from 'es-toolkit';

import { addPoints, getPoint, type Point, subtractPoints } from './geometry';

const COMMAND_PATTERN = /[a-z][^a-z]*/gi;
const NUMBER_PATTERN = /-?\d*\.?\d+/g;
const CURVE_PARAMETERS = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1];
const POINT_COUNT_BY_COMMAND: Record<string, number> = { M: 1, m: 1, S: 2, s: 2, C: 3, c: 3 };

interface PathCommand {
  name: string;
  points: Point[];
}

function parseCommands(path: string): PathCommand[] {
  return (path.match(COMMAND_PATTERN) ?? []).flatMap((text) => {
    const name = text.charAt(0);
    const pointCount = POINT_COUNT_BY_COMMAND[name];
    if (!pointCount) throw new Error(`Unsupported command "${name}" in path "${path}"`);
    const coordinates = (text.match(NUMBER_PATTERN) ?? []).map(Number);
    const points = chunk(coordinates, 2).map(([x = 0, y = 0]) => ({ x, y }));
    return chunk(points, pointCount).map((commandPoints) => ({ name, points: commandPoints }));
  });
}

/** Returns points along the cubic Bézier curve with `controlPoints`, without its start point. */
function flattenCurve(controlPoints: Point[]): Point[] {
  const [start, first, second, end] = controlPoints as [Point, Point, Point, Point];
  const evaluateAxis = (axis: keyof Point, t: number): number =>
    (1 - t) ** 3 * start[axis] +
    3 * (1 - t) ** 2 * t * first[axis] +
    3 * (1 - t) * t ** 2 * second[axis] +
    t ** 3 * end[axis];
  return CURVE_PARAMETERS.map((t) => ({ x: evaluateAxis('x', t), y: evaluateAxis('y', t) }));
}

/**
 * Converts a KanjiVG path, which is one move followed by cubic curves, to a polyline.
 * `getPointAtLength` of svg-path-properties integrates numerically for each point, and takes about
 * 100 ms for a complex kanji without a JIT compiler.
 */
export function flattenPath(path: string): Point[] {
  const polyline: Point[] = [];
  let position: Point = { x: 0, y: 0 };
  let previousControl = position;

  for (const { name, points } of parseCommands(path)) {
    const type = name.toUpperCase();
    const targets = name === type ? points : points.map((point) => addPoints(position, point));
    if (type === 'M') {
      polyline.push(...targets);
    } else if (type === 'C') {
      polyline.push(...flattenCurve([position, ...targets]));
    } else {
      const reflectedControl = addPoints(position, subtractPoints(position, previousControl));
      polyline.push(...flattenCurve([position, reflectedControl, ...targets]));
    }
    position = getPoint(targets, targets.length - 1);
    previousControl = targets[targets.length - 2] ?? position;
  }
  return polyline;
}
