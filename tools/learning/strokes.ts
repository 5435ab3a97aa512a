import { round } from 'es-toolkit';
import { svgPathProperties } from 'svg-path-properties';

import { strokeSchema, type Stroke } from '@/services/content/schemas';

import { composeCombination } from './combinationLayout';
import { readKanjivgStrokes } from './dictionaries/kanjivg';

/** Returns the strokes of a kanji, a kana or a two-character kana combination. */
export function buildStrokes(itemId: string): Stroke[] {
  const [firstStrokes = [], secondStrokes] = [...itemId].map(readKanjivgStrokes);
  const strokes = secondStrokes ? composeCombination(firstStrokes, secondStrokes) : firstStrokes;
  return strokes.map(({ path, label }) => {
    const length = round(new svgPathProperties(path).getTotalLength(), 1);
    return strokeSchema.parse({ path, length, label });
  });
}
