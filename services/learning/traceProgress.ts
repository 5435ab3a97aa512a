import type { StrokeVerdict } from '../tracing/judgeStroke';

const MISSES_BEFORE_HINT = 3;

export interface TraceProgress {
  completedCount: number;
  /** Misses on the current stroke. */
  missCount: number;
  isHintVisible: boolean;
  lastMistake?: Exclude<StrokeVerdict, 'correct'>;
}

export const INITIAL_TRACE_PROGRESS: TraceProgress = {
  completedCount: 0,
  missCount: 0,
  isHintVisible: false,
};

export function applyVerdict(progress: TraceProgress, verdict: StrokeVerdict): TraceProgress {
  if (verdict === 'correct')
    return { ...INITIAL_TRACE_PROGRESS, completedCount: progress.completedCount + 1 };
  const missCount = progress.missCount + 1;
  const isHintVisible = progress.isHintVisible || missCount >= MISSES_BEFORE_HINT;
  return { ...progress, missCount, isHintVisible, lastMistake: verdict };
}
