import { readFileSync } from 'node:fs';
import path from 'node:path';

import { once } from 'es-toolkit';

import { EDRDG_DIRECTORY } from '../paths';

/** An entry starts with `headword [reading] /`, or with `headword /` when the headword is kana. */
const ENTRY_PATTERN = /^(\S+) (?:\[(\S+)\] )?\//gm;

const loadEntryKeys = once((): Set<string> => {
  const text = new TextDecoder('euc-jp').decode(readFileSync(path.join(EDRDG_DIRECTORY, 'edict')));
  const keys = new Set<string>();
  for (const [, headword, reading = headword] of text.matchAll(ENTRY_PATTERN)) {
    keys.add(`${headword}=${reading}`);
    keys.add(`${reading}=${reading}`);
  }
  return keys;
});

/** Returns whether EDICT has `word` with `reading`. For a word in kana, both are the same. */
export function hasEdictEntry(word: string, reading: string): boolean {
  return loadEntryKeys().has(`${word}=${reading}`);
}
