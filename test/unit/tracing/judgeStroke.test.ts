import { range, uniq } from 'es-toolkit';

import { judgeStroke, type Point, type StrokeVerdict } from '@/services/tracing/judgeStroke';
import { createSeededRandom } from '@/test/support/seededRandom';

import { sampleStroke } from './fingerSimulation';
import { getStroke, getStrokes, STROKES_BY_CHARACTER } from './strokeData';

function traceStroke(character: string, index: number, pointCount = 40): Point[] {
  return sampleStroke(getStroke(character, index), pointCount);
}

/** Returns the distinct verdicts for taps at the start, middle and end of each stroke. */
function judgeTaps(character: string, createTap: (position: Point) => Point[]): StrokeVerdict[] {
  const strokes = getStrokes(character);
  return uniq(
    strokes.flatMap((stroke, index) =>
      sampleStroke(stroke, 3).map((position) => judgeStroke(createTap(position), strokes, index)),
    ),
  );
}

describe('accepted input', () => {
  test('an exact trace of every stroke of every character', () => {
    const rejectedCharacters = [...STROKES_BY_CHARACTER]
      .filter(([, strokes]) =>
        strokes.some(
          (stroke, index) => judgeStroke(sampleStroke(stroke, 40), strokes, index) !== 'correct',
        ),
      )
      .map(([character]) => character);

    expect(rejectedCharacters).toEqual([]);
  });

  test('a slightly wobbly 十', () => {
    const horizontal = range(14, 97, 2).map((x) => ({ x, y: 52 + 2.5 * Math.sin(x / 5) }));
    const vertical = range(12, 99, 2).map((y) => ({ x: 55 + 2.5 * Math.sin(y / 5), y }));

    const verdicts = [horizontal, vertical].map((points, index) =>
      judgeStroke(points, getStrokes('十'), index),
    );

    expect(verdicts).toEqual(['correct', 'correct']);
  });

  test('a stroke with a high-frequency tremor', () => {
    const points = range(12, 98).map((x) => ({ x, y: 52 + 2 * Math.sin(x / 1.5) }));

    expect(judgeStroke(points, getStrokes('一'), 0)).toBe('correct');
  });

  test('a fast flick of three points', () => {
    expect(judgeStroke(traceStroke('人', 0, 3), getStrokes('人'), 0)).toBe('correct');
  });

  test('a slow stroke of 1,000 points with sensor noise', () => {
    const random = createSeededRandom(1);
    const points = traceStroke('あ', 2, 1000).map(({ x, y }) => ({
      x: x + random() - 0.5,
      y: y + random() - 0.5,
    }));

    expect(judgeStroke(points, getStrokes('あ'), 2)).toBe('correct');
  });

  test('a stroke with duplicate points', () => {
    const points = traceStroke('一', 0).flatMap((point) => [point, point]);

    expect(judgeStroke(points, getStrokes('一'), 0)).toBe('correct');
  });

  test('the first stroke of 小 without its hook', () => {
    const points = sampleStroke(getStroke('小', 0), 40, 0.82);

    expect(judgeStroke(points, getStrokes('小'), 0)).toBe('correct');
  });
});

describe('wrong direction', () => {
  test('一 from right to left', () => {
    expect(judgeStroke(traceStroke('一', 0).reverse(), getStrokes('一'), 0)).toBe('wrongDirection');
  });

  test('the closed circle of ぴ in the opposite rotation', () => {
    const points = traceStroke('ぴ', 1).reverse();

    expect(judgeStroke(points, getStrokes('ぴ'), 1)).toBe('wrongDirection');
  });

  test('the last stroke of シ drawn downward, as in ツ', () => {
    expect(judgeStroke(traceStroke('シ', 2).reverse(), getStrokes('シ'), 2)).toBe('wrongDirection');
  });
});

describe('wrong order', () => {
  test('the vertical of 十 before the horizontal', () => {
    expect(judgeStroke(traceStroke('十', 1), getStrokes('十'), 0)).toBe('wrongOrder');
  });

  test('the next of two parallel strokes in 言', () => {
    expect(judgeStroke(traceStroke('言', 3), getStrokes('言'), 2)).toBe('wrongOrder');
  });

  test('a completed stroke drawn again', () => {
    expect(judgeStroke(traceStroke('言', 2), getStrokes('言'), 3)).toBe('wrongOrder');
  });
});

describe('wrong shape', () => {
  test('taps on the strokes of 言', () => {
    expect(judgeTaps('言', (position) => [position])).toEqual(['wrongShape']);
  });

  test('taps that slide slightly on the strokes of 言', () => {
    const verdicts = judgeTaps('言', ({ x, y }) => [
      { x, y },
      { x: x + 3, y: y + 2 },
    ]);

    expect(verdicts).toEqual(['wrongShape']);
  });

  test('empty input', () => {
    expect(judgeStroke([], getStrokes('一'), 0)).toBe('wrongShape');
  });

  test('half of a stroke', () => {
    const points = sampleStroke(getStroke('一', 0), 20, 0.5);

    expect(judgeStroke(points, getStrokes('一'), 0)).toBe('wrongShape');
  });

  test('a stroke far from the guide', () => {
    const points = traceStroke('一', 0).map(({ x, y }) => ({ x, y: y + 25 }));

    expect(judgeStroke(points, getStrokes('一'), 0)).toBe('wrongShape');
  });

  test('a diagonal instead of the corner of 口', () => {
    expect(judgeStroke(traceStroke('口', 1, 2), getStrokes('口'), 1)).toBe('wrongShape');
  });

  test('a straight line instead of the loop of す', () => {
    expect(judgeStroke(traceStroke('す', 1, 2), getStrokes('す'), 1)).toBe('wrongShape');
  });

  test('a scribble back and forth along the guide', () => {
    const forward = traceStroke('一', 0);
    const points = [...forward, ...forward.slice().reverse(), ...forward];

    expect(judgeStroke(points, getStrokes('一'), 0)).toBe('wrongShape');
  });
});

test('throws if expectedIndex is out of range', () => {
  expect(() => judgeStroke(traceStroke('一', 0), getStrokes('一'), 1)).toThrow(RangeError);
});
