import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/motion';

/** Scales and fades its content in once, on mount. Reanimated skips this under reduced motion. */
export function StampAnimation({ children }: PropsWithChildren): ReactNode {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS.stamp, easing: Easing.in(Easing.cubic) }));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [1.8, 1]) },
      { rotate: `${interpolate(progress.get(), [0, 1], [-20, -6])}deg` },
    ],
  }));

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
