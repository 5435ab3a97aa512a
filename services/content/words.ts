import wordData from '@/content/words.json';

import { createCatalog } from './catalog';
import type { Word } from './schemas';

const words: readonly Word[] = wordData;

export const { get: getWord } = createCatalog(
  'word',
  words.map((entry) => ({ ...entry, id: entry.word })),
);
