import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { SOURCE_DIRECTORY } from './paths';

/** Reads a tab-separated file in `source/`. Throws unless its header equals `columns`. */
export function readSourceTable<Column extends string>(
  fileName: string,
  columns: readonly Column[],
): Record<Column, string>[] {
  return parse<Record<string, string>>(readFileSync(path.join(SOURCE_DIRECTORY, fileName)), {
    delimiter: '\t',
    quote: false,
    skip_empty_lines: true,
    columns: (header: string[]): string[] => {
      assert.deepEqual(header, columns, `${fileName} must have the columns ${columns.join(', ')}`);
      return header;
    },
  });
}

export interface SourceExample {
  word: string;
  /** Hiragana in the kanji tables, romaji in the lesson table. */
  reading: string;
  meaning: string;
}

/** Parses a cell of the form `word=reading=meaning | word=reading=meaning`. */
export function parseExamples(cell: string): SourceExample[] {
  return cell.split(' | ').map((example) => {
    const [word, reading, meaning] = example.split('=');
    assert(word && reading && meaning, `Expected word=reading=meaning, received "${example}"`);
    return { word, reading, meaning };
  });
}
