import type { SectionId } from '@/services/content/identifiers';
import { getLevel } from '@/services/content/levels';
import type { LearningItem, Stroke } from '@/services/content/schemas';

const STROKE_FILE_LOADERS: Record<SectionId, () => Promise<{ default: unknown }>> = {
  hiragana: () => import('@/assets/strokes/hiragana.json'),
  katakana: () => import('@/assets/strokes/katakana.json'),
  n5: () => import('@/assets/strokes/n5.json'),
  n4: () => import('@/assets/strokes/n4.json'),
  n3: () => import('@/assets/strokes/n3.json'),
  n2: () => import('@/assets/strokes/n2.json'),
  n1: () => import('@/assets/strokes/n1.json'),
};

export async function loadStrokes(item: LearningItem): Promise<Stroke[]> {
  const { section } = getLevel(item.levelId);
  const strokeFile = await STROKE_FILE_LOADERS[section]();
  const strokes = (strokeFile.default as Record<string, Stroke[]>)[item.id];
  if (!strokes) throw new Error(`Stroke file "${section}" has no item "${item.id}"`);
  return strokes;
}
