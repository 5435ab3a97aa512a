import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { DOMParser } from '@xmldom/xmldom';
import kanjidicEntries, { type KanjiDic2Character } from 'kanjidic2-json';

import { EDRDG_DIRECTORY } from '../paths';

const entriesByChar = new Map(kanjidicEntries.map((entry) => [entry.literal, entry]));

/** In the returned entry, `jlpt` is Jonathan Waller's level: 5 for N5 down to 1 for N1. */
export function getKanjidicEntry(char: string): KanjiDic2Character {
  const entry = entriesByChar.get(char);
  assert(entry, `${char} is not in KANJIDIC`);
  return entry;
}

export function getKanjidicMeanings(char: string): string[] {
  return getKanjidicEntry(char).meanings?.en ?? [];
}

/** Returns all on and kun readings of `char`, without the dashes that mark prefixes and suffixes. */
export function getKanjidicReadings(char: string): string[] {
  const { readings } = getKanjidicEntry(char);
  const japaneseReadings = [...(readings?.ja_on ?? []), ...(readings?.ja_kun ?? [])];
  return japaneseReadings.map((reading) => reading.replaceAll('-', ''));
}

/** Maps each kanji of the four-level JLPT to its level: 4 is the easiest and 1 the hardest. */
export function readOldJlptLevels(): Map<string, number> {
  const xml = gunzipSync(readFileSync(path.join(EDRDG_DIRECTORY, 'kanjidic2.xml.gz')));
  const document = new DOMParser().parseFromString(xml.toString(), 'text/xml');
  const levelsByChar = new Map<string, number>();
  for (const entry of document.getElementsByTagName('character')) {
    const char = entry.getElementsByTagName('literal')[0]?.textContent;
    const level = entry.getElementsByTagName('jlpt')[0]?.textContent;
    if (char && level) {
      levelsByChar.set(char, Number(level));
    }
  }
  return levelsByChar;
}
