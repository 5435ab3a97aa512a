import type { Notation } from '../folding/notations';
import type { Corpus } from '../indexing/corpus';
import { createTerm, getSearchKey, type Term } from '../query/term';

/** Korean is included because its particles attach to words and its spaces are often omitted. */
const SEGMENTED_NOTATIONS: readonly Notation[] = ['ja', 'zh-Hans', 'zh-Hant', 'th', 'ko'];

/** A Latin word, or one character with its kana voicing marks, Hangul jamo or Thai signs. */
const INDIVISIBLE_UNIT =
  /[a-z0-9]+|[\u0e40-\u0e44]?.[\u3099\u309a\u0e30-\u0e3a\u0e47-\u0e4e\u1160-\u11ff]*/g;

/** The share of a term that may be left over as segments too short to be words. */
const MAX_DISCARDED_SHARE = 1 / 3;

/** Splits `text` from the left into the longest segments that occur in `corpus`. */
function splitLongestSegments(corpus: Corpus, text: string): string[] {
  const segments: string[] = [];
  let segment = '';
  for (const unit of text.match(INDIVISIBLE_UNIT) ?? []) {
    if (segment === '' || corpus.text.includes(getSearchKey(segment + unit, corpus.notation))) {
      segment += unit;
    } else {
      segments.push(segment);
      segment = unit;
    }
  }
  return [...segments, segment];
}

/** Returns the words of a `term` typed without spaces, or `term` alone when it has none. */
export function segmentTerm(corpus: Corpus, term: Term): Term[] {
  const { minSegmentLength } = term.script;
  if (!minSegmentLength || !SEGMENTED_NOTATIONS.includes(corpus.notation)) return [term];

  const segments = splitLongestSegments(corpus, term.text);
  const words = segments.filter((segment) => segment.length >= minSegmentLength);
  const discardedShare = 1 - words.join('').length / term.text.length;
  if (segments.length === 1 || discardedShare > MAX_DISCARDED_SHARE) return [term];
  return words.map((word) => createTerm(word));
}
