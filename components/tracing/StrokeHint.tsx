import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { AnimatedStroke } from '@/components/strokes/AnimatedStroke';
import { useStrokeAnimation } from '@/hooks/useStrokeAnimation';
import { usePalette } from '@/providers/PaletteProvider';
import type { Stroke } from '@/services/content/schemas';
import { createStrokeTimeline } from '@/services/strokes/timeline';
import { flattenPath } from '@/services/tracing/flattenPath';

/** Draws `stroke` once from a dot at its start. */
export function StrokeHint({ stroke }: { stroke: Stroke }): ReactNode {
  const color = usePalette().vermilion;
  const timeline = createStrokeTimeline([stroke]);
  const { elapsedMs } = useStrokeAnimation(timeline);
  const [start] = flattenPath(stroke.path);
  return (
    <>
      {timeline.map((timedStroke) => (
        <AnimatedStroke
          key={timedStroke.path}
          stroke={timedStroke}
          elapsedMs={elapsedMs}
          color={color}
        />
      ))}
      <Circle cx={start?.x} cy={start?.y} r={3.6} fill={color} />
    </>
  );
}
