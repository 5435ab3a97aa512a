import { findOffsets } from '../indexing/corpus';

/**
 * Returns the offsets of `text` that pass `isValidStart` and where `term` may start with one typo.
 * One edit leaves either the part before the middle character or the part after it intact.
 */
export function findTypoStarts(
  text: string,
  term: string,
  isValidStart: (offset: number) => boolean,
): number[] {
  const middleIndex = Math.floor(term.length / 2);
  const starts = findOffsets(text, term.slice(0, middleIndex)).filter(isValidStart);
  findOffsets(text, term.slice(middleIndex + 1)).forEach((suffixOffset) => {
    const alignedStart = suffixOffset - middleIndex - 1;
    for (let start = alignedStart - 1; start <= alignedStart + 1; start += 1) {
      if (start >= 0 && isValidStart(start)) starts.push(start);
    }
  });
  return starts;
}

/** Returns the end offset of each span of `text` from `start` that is one edit from `term`. */
export function findTypoEnds(text: string, term: string, start: number): number[] {
  let index = 0;
  while (index < term.length && term[index] === text[start + index]) index += 1;
  if (index === term.length) return [];

  const offset = start + index;
  const remainder = term.slice(index + 1);
  const isSubstitution = text.startsWith(remainder, offset + 1);
  const isInsertion = text.startsWith(remainder, offset);
  const isShifted = term[index] === text[offset + 1];
  const isDeletion = isShifted && text.startsWith(remainder, offset + 2);
  const isTransposition =
    isShifted && remainder[0] === text[offset] && text.startsWith(remainder.slice(1), offset + 2);

  const end = start + term.length;
  const ends: number[] = [];
  if (isSubstitution || isTransposition) ends.push(end);
  if (isInsertion) ends.push(end - 1);
  if (isDeletion) ends.push(end + 1);
  return ends;
}
