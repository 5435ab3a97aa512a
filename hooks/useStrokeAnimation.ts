import { useEffect, useEffectEvent, useRef } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { getCompletionTime, type TimedStroke } from '@/services/strokes/timeline';

interface StrokeAnimation {
  elapsedMs: SharedValue<number>;
  replayStrokes: () => void;
  /** Draws one more stroke. After the last stroke, or during a replay, it starts from the first. */
  stepForward: () => void;
  stepBack: () => void;
}

/** Plays as soon as `timeline` has strokes. Under reduced motion Reanimated jumps to each end state. */
export function useStrokeAnimation(timeline: readonly TimedStroke[]): StrokeAnimation {
  const elapsedMs = useSharedValue(0);
  const targetStrokeCount = useRef(0);

  function animateStrokes(fromCount: number, toCount: number): void {
    const fromMs = getCompletionTime(timeline, fromCount);
    const toMs = getCompletionTime(timeline, toCount);
    targetStrokeCount.current = toCount;
    elapsedMs.set(
      withSequence(
        withTiming(fromMs, { duration: 0 }),
        withTiming(toMs, { duration: toMs - fromMs, easing: Easing.linear }),
      ),
    );
  }

  function replayStrokes(): void {
    animateStrokes(0, timeline.length);
  }

  function stepForward(): void {
    const drawnCount =
      targetStrokeCount.current === timeline.length ? 0 : targetStrokeCount.current;
    animateStrokes(drawnCount, drawnCount + 1);
  }

  function stepBack(): void {
    const drawnCount = Math.max(0, targetStrokeCount.current - 1);
    animateStrokes(drawnCount, drawnCount);
  }

  const startPlayback = useEffectEvent(replayStrokes);
  useEffect(() => startPlayback(), [timeline.length]);

  return { elapsedMs, replayStrokes, stepForward, stepBack };
}
