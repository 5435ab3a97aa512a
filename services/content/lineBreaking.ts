import type { FuriganaSegment } from './furigana';

/** Characters that Japanese typesetting never puts at the start of a line. */
const NON_STARTER_PATTERN = /^[、。？！・」ーっゃゅょぁぃぅぇぉッャュョァィゥェォ]/;

/** Regroups `segments` into the smallest runs between which a line may break. */
export function groupUnbreakableRuns(segments: readonly FuriganaSegment[]): FuriganaSegment[][] {
  const units = segments.flatMap((segment) =>
    segment.reading ? [segment] : Array.from(segment.base, (base) => ({ base })),
  );
  const runs: FuriganaSegment[][] = [];
  for (const unit of units) {
    const lastRun = runs.at(-1);
    if (lastRun && NON_STARTER_PATTERN.test(unit.base)) lastRun.push(unit);
    else runs.push([unit]);
  }
  return runs;
}

function countLines(runLengths: readonly number[], columnCount: number): number {
  let lineCount = 1;
  let lineLength = 0;
  for (const runLength of runLengths) {
    if (lineLength + runLength > columnCount) {
      lineCount += 1;
      lineLength = 0;
    }
    lineLength += runLength;
  }
  return lineCount;
}

const MIN_COLUMN_COUNT = 4;

/** Returns the largest font size at which full-width `text` fits in `box`. */
export function fitFontSize(
  text: string,
  box: { width: number; height: number },
  lineHeightRatio: number,
): number {
  const runLengths = groupUnbreakableRuns([{ base: text }]).map((run) => run.length);
  for (let columnCount = MIN_COLUMN_COUNT; ; columnCount += 1) {
    const fontSize = Math.floor(box.width / columnCount);
    const textHeight = countLines(runLengths, columnCount) * fontSize * lineHeightRatio;
    if (textHeight <= box.height) return fontSize;
  }
}
