import { inRange } from 'es-toolkit';
import { svgPathProperties } from 'svg-path-properties';
import { z } from 'zod';

import hiragana from '@/assets/strokes/hiragana.json';
import katakana from '@/assets/strokes/katakana.json';
import n1 from '@/assets/strokes/n1.json';
import n2 from '@/assets/strokes/n2.json';
import n3 from '@/assets/strokes/n3.json';
import n4 from '@/assets/strokes/n4.json';
import n5 from '@/assets/strokes/n5.json';
import allKana from '@/content/kana.json';
import allKanji from '@/content/kanji.json';
import levels from '@/content/levels.json';
import { SECTION_IDS } from '@/services/content/identifiers';
import { strokeSchema, type Stroke } from '@/services/content/schemas';

const GRID_SIZE = 109;
const SAMPLE_FRACTIONS = [0, 0.5, 1];

const strokeFiles = { hiragana, katakana, n5, n4, n3, n2, n1 };
const strokesById = z
  .record(z.string(), strokeSchema.array().min(1))
  .parse(Object.assign({}, ...Object.values(strokeFiles)));
const allStrokes = Object.values(strokesById).flat();

function getStrokes(itemId: string): Stroke[] {
  return strokesById[itemId] ?? [];
}

function sampleXCoordinates(strokes: Stroke[]): number[] {
  return strokes.flatMap(({ path, length }) => {
    const properties = new svgPathProperties(path);
    return SAMPLE_FRACTIONS.map((fraction) => properties.getPointAtLength(fraction * length).x);
  });
}

function isOutsideGrid(coordinate: number): boolean {
  return !inRange(coordinate, GRID_SIZE);
}

describe('stroke data', () => {
  test.each(SECTION_IDS)('the %s file has exactly the items of its section', (sectionId) => {
    const expectedIds = levels
      .filter((level) => level.section === sectionId)
      .flatMap((level) => level.itemIds);
    expect(Object.keys(strokeFiles[sectionId])).toEqual(expectedIds);
  });

  test('each kanji has strokeCount strokes', () => {
    expect(allKanji.filter(({ id, strokeCount }) => getStrokes(id).length !== strokeCount)).toEqual(
      [],
    );
  });

  test('each length equals the length of its path', () => {
    const mismatchedStrokes = allStrokes.filter(
      ({ path, length }) => Math.abs(new svgPathProperties(path).getTotalLength() - length) > 0.1,
    );
    expect(mismatchedStrokes).toEqual([]);
  });

  test('each label is inside the grid', () => {
    expect(allStrokes.filter(({ label }) => label.some(isOutsideGrid))).toEqual([]);
  });
});

describe('two-character kana', () => {
  const combinationIds = allKana.map((kana) => kana.id).filter((id) => id.length === 2);

  test('both characters fit the width of the grid', () => {
    const overflowingIds = combinationIds.filter((id) =>
      sampleXCoordinates(getStrokes(id)).some(isOutsideGrid),
    );
    expect(overflowingIds).toEqual([]);
  });

  test('the second character is to the right of the first', () => {
    const overlappingIds = combinationIds.filter((id) => {
      const firstStrokeCount = getStrokes(id.charAt(0)).length;
      const firstXCoordinates = sampleXCoordinates(getStrokes(id).slice(0, firstStrokeCount));
      const secondXCoordinates = sampleXCoordinates(getStrokes(id).slice(firstStrokeCount));
      return Math.max(...firstXCoordinates) >= Math.min(...secondXCoordinates);
    });
    expect(overlappingIds).toEqual([]);
  });

  test('きゃ has the strokes of both characters', () => {
    expect(getStrokes('きゃ')).toHaveLength(7);
  });
});
