import { invariant, meanBy, sumBy } from 'es-toolkit';

/** A position on the 109 × 109 stroke grid. */
export interface Point {
  x: number;
  y: number;
}

export interface Segment {
  start: Point;
  end: Point;
  length: number;
}

export function getDistance(first: Point, second: Point): number {
  return ((first.x - second.x) ** 2 + (first.y - second.y) ** 2) ** 0.5;
}

export function getCentroid(points: readonly Point[]): Point {
  return { x: meanBy(points, ({ x }) => x), y: meanBy(points, ({ y }) => y) };
}

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(minuend: Point, subtrahend: Point): Point {
  return { x: minuend.x - subtrahend.x, y: minuend.y - subtrahend.y };
}

export function getPoint(points: readonly Point[], index: number): Point {
  const point = points[index];
  invariant(point !== undefined, '`index` is outside `points`');
  return point;
}

export function getSegments(points: readonly Point[]): Segment[] {
  return points.slice(1).map((end, index) => {
    const start = getPoint(points, index);
    return { start, end, length: getDistance(start, end) };
  });
}

export function getPolylineLength(points: readonly Point[]): number {
  return sumBy(getSegments(points), ({ length }) => length);
}

/** Returns the unit vector along `segment`, or the zero vector if its length is zero. */
export function getDirection({ start, end, length }: Segment): Point {
  return length === 0
    ? { x: 0, y: 0 }
    : { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

/** Returns `count` points at equal distances along the polyline, both end points included. */
export function resamplePolyline(points: readonly Point[], count: number): Point[] {
  const spacing = getPolylineLength(points) / (count - 1);
  const samples: Point[] = [];
  let offset = 0;
  for (const segment of getSegments(points)) {
    const { x, y } = getDirection(segment);
    for (; offset <= segment.length && samples.length < count - 1; offset += spacing) {
      samples.push({ x: segment.start.x + x * offset, y: segment.start.y + y * offset });
    }
    offset -= segment.length;
  }
  return [...samples, getPoint(points, points.length - 1)];
}
