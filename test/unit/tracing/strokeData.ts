import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SECTION_IDS } from '@/services/content/identifiers';
import type { Stroke } from '@/services/content/schemas';

const STROKES_DIRECTORY = join(__dirname, '../../../assets/strokes');

export const STROKES_BY_CHARACTER = new Map(
  SECTION_IDS.flatMap((section) =>
    Object.entries<Stroke[]>(
      JSON.parse(readFileSync(join(STROKES_DIRECTORY, `${section}.json`), 'utf8')),
    ),
  ),
);

export function getStrokes(character: string): Stroke[] {
  const strokes = STROKES_BY_CHARACTER.get(character);
  if (!strokes) throw new Error(`No strokes for character "${character}"`);
  return strokes;
}

export function getStroke(character: string, index: number): Stroke {
  const stroke = getStrokes(character)[index];
  if (!stroke) throw new Error(`No stroke at index ${index} of character "${character}"`);
  return stroke;
}
