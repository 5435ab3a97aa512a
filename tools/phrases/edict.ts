import { existsSync, readFileSync } from 'node:fs';

const EDICT_PATH = '/usr/share/edict/edict';

/** Matches an entry whose headword is a run of kanji with optional okurigana: `入る [はいる]`. */
const ENTRY_PATTERN = /^(\p{Script=Han}+)([ぁ-ん]*) \[([ぁ-ん]+)\2\]/gmu;

/** Returns EDICT's readings as `base|reading` pairs without okurigana, such as `入|はい`. */
export function loadEdictPairs(): Set<string> {
  if (!existsSync(EDICT_PATH)) {
    throw new Error(`${EDICT_PATH} does not exist. Install the Debian package "edict".`);
  }
  const entries = new TextDecoder('euc-jp').decode(readFileSync(EDICT_PATH));
  return new Set(
    Array.from(entries.matchAll(ENTRY_PATTERN), ([, base, , reading]) => `${base}|${reading}`),
  );
}
