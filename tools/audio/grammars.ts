import { uniq } from 'es-toolkit';

import type { Clip } from './clipCatalog';
import { PHONEMES_BY_MORA } from './morae';
import type { Grammar } from './recognizer';

/** The acoustic model cannot distinguish ゔ from ぶ. */
const MORAE = [...PHONEMES_BY_MORA.keys()].filter((mora) => !mora.startsWith('ゔ'));
const LONG_MORAE = MORAE.filter((mora) => mora !== 'ん' && mora !== 'っ').map(
  (mora) => `${mora}ー`,
);

/** Accepts any sequence of morae, with no knowledge of words. */
export const MORA_LOOP_GRAMMAR: Grammar = { words: [...MORAE, ...LONG_MORAE], isLoop: true };

/** Returns the word that represents `clip` in an identification grammar. */
export function getGrammarWord({ pronunciation }: Clip): string {
  return pronunciation.replaceAll(' ', '');
}

/** Accepts exactly one of `clips`. */
export function createIdentificationGrammar(clips: Clip[]): Grammar {
  return { words: uniq(clips.map(getGrammarWord)), isLoop: false };
}
