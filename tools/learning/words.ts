import assert from 'node:assert/strict';

import { uniqBy } from 'es-toolkit';

import { wordSchema, type Word } from '@/services/content/schemas';

import type { SourceExample } from './sourceTable';

const KANJI_RUN_PATTERN = /[\p{Script=Han}ヶ]+/gu;

/** Annotates each run of kanji in `word` with its part of `reading`, as in `[食|た]べる`. */
function buildFurigana(word: string, reading: string): string {
  const readingPattern = new RegExp(`^${word.replace(KANJI_RUN_PATTERN, '(.+)')}$`);
  const runReadings = readingPattern.exec(reading)?.slice(1);
  assert(runReadings, `The kana of ${word} do not match the reading ${reading}`);
  return word.replace(KANJI_RUN_PATTERN, (run) => `[${run}|${runReadings.shift()}]`);
}

export function buildWords(examples: SourceExample[]): Word[] {
  return uniqBy(examples, (example) => example.word).map(({ word, reading }) =>
    wordSchema.parse({ word, reading, furigana: buildFurigana(word, reading) }),
  );
}
