import type { Stroke } from '../content/schemas';

export const STROKE_GRID_SIZE = 109;

const MS_PER_GRID_UNIT = 7;
const STROKE_GAP_MS = 180;

export interface TimedStroke extends Stroke {
  startMs: number;
  endMs: number;
}

/** Schedules `strokes` one after another at a constant pen speed. */
export function createStrokeTimeline(strokes: readonly Stroke[]): TimedStroke[] {
  const timeline: TimedStroke[] = [];
  for (const stroke of strokes) {
    const startMs = (timeline.at(-1)?.endMs ?? 0) + STROKE_GAP_MS;
    timeline.push({
      ...stroke,
      startMs,
      endMs: startMs + Math.round(stroke.length * MS_PER_GRID_UNIT),
    });
  }
  return timeline;
}

/** Returns the time at which the first `strokeCount` strokes are complete. */
export function getCompletionTime(timeline: readonly TimedStroke[], strokeCount: number): number {
  return timeline[strokeCount - 1]?.endMs ?? 0;
}
