import { svgPathProperties } from 'svg-path-properties';

import { flattenPath } from '@/services/tracing/flattenPath';
import { getDistance, getPolylineLength, resamplePolyline } from '@/services/tracing/geometry';

import { STROKES_BY_CHARACTER } from './strokeData';

test.each([
  ['absolute curves', 'M10,10C20,0,40,0,50,10S60,50,30,40'],
  ['relative curves', 'm10,10c10-10,30-10,40,0s10,40-20,30'],
  ['an implicitly repeated command', 'M10 10c10-10 30-10 40 0 5 5 10 40-20 30'],
  ['numbers without separators', 'M10.5.5c.5.5 30-.5 40 20'],
])('agrees with svg-path-properties on %s', (_, path) => {
  const expectedPath = new svgPathProperties(path);
  const spacing = expectedPath.getTotalLength() / 10;

  const errors = resamplePolyline(flattenPath(path), 11).map((point, index) =>
    getDistance(point, expectedPath.getPointAtLength(index * spacing)),
  );

  expect(Math.max(...errors)).toBeLessThan(0.75);
});

test('reproduces the stored length of every stroke within 2%', () => {
  const mismatchedStrokes = [...STROKES_BY_CHARACTER.values()]
    .flat()
    .filter(
      ({ path, length }) => Math.abs(getPolylineLength(flattenPath(path)) / length - 1) > 0.02,
    );

  expect(mismatchedStrokes).toEqual([]);
});

test('throws on an unsupported command', () => {
  expect(() => flattenPath('M0,0A5,5,0,0,1,10,0')).toThrow('Unsupported command "A"');
});
