import type { ReactNode } from 'react';
import Animated, { interpolate, type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import type { TimedStroke } from '@/services/strokes/timeline';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface AnimatedStrokeProps {
  stroke: TimedStroke;
  elapsedMs: SharedValue<number>;
  color: string;
}

export function AnimatedStroke({ stroke, elapsedMs, color }: AnimatedStrokeProps): ReactNode {
  const { path, length, startMs, endMs } = stroke;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: interpolate(elapsedMs.get(), [startMs, endMs], [length, 0], 'clamp'),
    // A dash of zero length would still paint its round cap.
    strokeOpacity: elapsedMs.get() > startMs ? 1 : 0,
  }));
  return (
    <AnimatedPath
      testID="stroke"
      d={path}
      stroke={color}
      strokeDasharray={[length, 2 * length]}
      animatedProps={animatedProps}
    />
  );
}
