import { foldText } from '../folding/foldText';
import { foldNotation, type Notation } from '../folding/notations';

/** Replaces `{{number}}` in entries and the number in a query. A private-use code point. */
export const NUMBER_PLACEHOLDER = '\ue000';

const ENTRY_SEPARATOR = '\n';

export type Field = 'phrase' | 'synonym' | 'kanji' | 'reading' | 'example';

/** One searchable text of a phrase or kanji. */
export interface Entry {
  /** Index into `ALL_PHRASES` or `ALL_KANJI`. */
  itemIndex: number;
  field: Field;
  text: string;
  /** The example word whose spelling, reading or meaning is `text`. */
  exampleWord?: string;
}

/**
 * The entries of one notation as a single string. Hermes interprets JavaScript, so one native
 * string operation over all entries is much faster than a loop over them.
 */
export interface Corpus {
  notation: Notation;
  entries: readonly Entry[];
  /** The folded entries without spaces, each followed by `ENTRY_SEPARATOR`. */
  text: string;
  /** The offset in `text` of each entry, then `text.length`. */
  entryOffsets: readonly number[];
  /** 1 at each offset in `text` where a word starts or ends. */
  wordBoundaries: Uint8Array;
}

/** Returns every offset of the non-empty `substring` in `text`. */
export function findOffsets(text: string, substring: string): number[] {
  const offsets: number[] = [];
  let offset = text.indexOf(substring);
  while (offset !== -1) {
    offsets.push(offset);
    offset = text.indexOf(substring, offset + 1);
  }
  return offsets;
}

export function createCorpus(notation: Notation, entries: readonly Entry[]): Corpus {
  const sourceText = [...entries.map((entry) => entry.text), ''].join(ENTRY_SEPARATOR);
  const chunks = foldNotation(foldText(sourceText), notation).split(' ');
  const text = chunks.join('');

  const wordBoundaries = new Uint8Array(text.length + 1);
  let chunkOffset = 0;
  chunks.forEach((chunk) => {
    wordBoundaries[chunkOffset] = 1;
    chunkOffset += chunk.length;
  });

  const entryOffsets = [0];
  findOffsets(text, ENTRY_SEPARATOR).forEach((separatorOffset) => {
    wordBoundaries[separatorOffset] = 1;
    wordBoundaries[separatorOffset + 1] = 1;
    entryOffsets.push(separatorOffset + 1);
  });
  if (entryOffsets.length !== entries.length + 1) {
    throw new Error(`An entry of notation "${notation}" contains a line feed`);
  }

  return { notation, entries, text, entryOffsets, wordBoundaries };
}

export interface EntrySpan {
  entry: Entry;
  start: number;
  /** Exclusive: the offset of the entry's separator. */
  end: number;
}

/** Returns the entry that contains `offset` of `corpus.text`, by binary search. */
export function getEntrySpan({ entries, entryOffsets }: Corpus, offset: number): EntrySpan {
  let low = 0;
  let high = entries.length;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (entryOffsets[middle]! <= offset) low = middle;
    else high = middle;
  }
  return { entry: entries[low]!, start: entryOffsets[low]!, end: entryOffsets[high]! - 1 };
}
