import { useEffect, useEffectEvent } from 'react';

/** Runs `task` once, in the frame after the one that first paints the component. */
export function useAfterFirstPaint(task: () => unknown): void {
  const runTask = useEffectEvent(task);
  useEffect(() => {
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => runTask());
    });
    return () => cancelAnimationFrame(frameId);
  }, []);
}
