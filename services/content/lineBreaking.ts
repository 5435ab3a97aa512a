import { sumBy } from 'es-toolkit/math';

import { type FuriganaSegment, parseFurigana } from './furigana';

/** Segments that a line never breaks between: a character and any small kana or punctuation. */
export type Cluster = FuriganaSegment[];

/** A word with its particles. Lines break between word groups wherever they fit. */
export type WordGroup = Cluster[];

const NON_STARTER_PATTERN = /^[、。？！・」ーっゃゅょぁぃぅぇぉッャュョァィゥェォ]/;

/** Particles and auxiliaries, as pronounced, that stay on the line of the preceding word. */
const DEPENDENT_WORD_PATTERN =
  /^([わがおえにでとのもやかねん]|から|まで|だけ|かも|です|でした|します|しました)[、。？！]?$/;

export function joinBases(segments: readonly FuriganaSegment[]): string {
  return segments.map((segment) => segment.base).join('');
}

function splitIntoClusters(markup: string): Cluster[] {
  const segments = parseFurigana(markup).flatMap((segment) =>
    segment.reading ? [segment] : Array.from(segment.base, (base) => ({ base })),
  );
  const clusters: Cluster[] = [];
  for (const segment of segments) {
    const lastCluster = clusters.at(-1);
    if (lastCluster && NON_STARTER_PATTERN.test(segment.base)) lastCluster.push(segment);
    else clusters.push([segment]);
  }
  return clusters;
}

/** Returns the offset in the kana reading of each word that starts a group. */
function getGroupOffsets(pronunciation: string): Set<number> {
  const offsets = new Set<number>();
  let offset = 0;
  for (const word of pronunciation.match(/[^ 、。？！]+[、。？！]?/g) ?? []) {
    if (!DEPENDENT_WORD_PATTERN.test(word)) offsets.add(offset);
    offset += word.length;
  }
  return offsets;
}

/** Without its spaces, `pronunciation` has one character for each of the reading of `markup`. */
export function splitIntoWordGroups(markup: string, pronunciation: string): WordGroup[] {
  const groupOffsets = getGroupOffsets(pronunciation);
  const groups: WordGroup[] = [];
  let readingOffset = 0;
  for (const cluster of splitIntoClusters(markup)) {
    const lastGroup = groups.at(-1);
    if (lastGroup && !groupOffsets.has(readingOffset)) lastGroup.push(cluster);
    else groups.push([cluster]);
    readingOffset += sumBy(cluster, ({ base, reading }) => (reading ?? base).length);
  }
  return groups;
}

function wrapLines(words: readonly string[], columnCount: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of words) {
    if (line.length + word.length > columnCount) {
      lines.push(line);
      line = '';
    }
    line += word;
  }
  return [...lines, line];
}

/** Wraps `groups` into lines at the largest font size that fits `box`. */
export function fitLines(
  groups: readonly WordGroup[],
  box: { width: number; height: number },
  lineHeightRatio: number,
): { lines: string[]; fontSize: number } {
  const words = groups.map((group) => joinBases(group.flat()));
  for (let columnCount = Math.max(...words.map((word) => word.length)); ; columnCount += 1) {
    // One point of margin keeps rounding in the text engine from wrapping a full line.
    const fontSize = Math.floor((box.width - 1) / columnCount);
    const lines = wrapLines(words, columnCount);
    if (lines.length * fontSize * lineHeightRatio <= box.height) return { lines, fontSize };
  }
}
