export interface FuriganaSegment {
  base: string;
  /** Absent when `base` is kana or punctuation. */
  reading?: string;
}

const SEGMENT_PATTERN = /\[([^|\]]+)\|([^\]]+)\]|[^[]+/g;

/** Splits markup such as `[駅|えき]はどこ` into annotated and plain segments. */
export function parseFurigana(markup: string): FuriganaSegment[] {
  return Array.from(markup.matchAll(SEGMENT_PATTERN), ([plainText, base, reading]) =>
    base ? { base, reading } : { base: plainText },
  );
}

/** Returns the text of `markup` with every annotated base replaced by its reading. */
export function getKanaReading(markup: string): string {
  return parseFurigana(markup)
    .map((segment) => segment.reading ?? segment.base)
    .join('');
}
