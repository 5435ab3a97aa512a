import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { StrokeCanvas } from '@/components/strokes/StrokeCanvas';
import { usePalette } from '@/providers/PaletteProvider';
import type { Stroke } from '@/services/content/schemas';
import { STROKE_GRID_SIZE } from '@/services/strokes/timeline';
import type { Point } from '@/services/tracing/judgeStroke';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const MAX_PAD_SIZE = 480;

function formatPathData(points: readonly Point[]): string {
  'worklet';
  return points.length > 0 ? `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}` : 'M0 0';
}

interface TracePadProps {
  strokes: readonly Stroke[];
  isEnabled: boolean;
  /** Receives the drawn points in stroke grid coordinates. */
  onStrokeEnd: (points: Point[]) => void;
  children: ReactNode;
}

/** The largest square that fits. The line follows the finger on the UI thread. */
export function TracePad({ strokes, isEnabled, onStrokeEnd, children }: TracePadProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [size, setSize] = useState(0);
  const points = useSharedValue<Point[]>([]);
  const gridScale = STROKE_GRID_SIZE / size;

  const appendPoint = ({ x, y }: Point): void => {
    'worklet';
    points.set([...points.get(), { x: x * gridScale, y: y * gridScale }]);
  };

  const drawGesture = Gesture.Pan()
    .withTestId('trace-gesture')
    .enabled(isEnabled)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => appendPoint(event))
    .onUpdate((event) => appendPoint(event))
    .onEnd((_event, isCompleted) => {
      if (isCompleted) scheduleOnRN(onStrokeEnd, points.get());
    })
    .onFinalize(() => points.set([]));

  const lineProps = useAnimatedProps(() => ({ d: formatPathData(points.get()) }));

  return (
    <View
      style={styles.area}
      testID="trace-area"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height, MAX_PAD_SIZE))
      }
    >
      <GestureDetector gesture={drawGesture}>
        <View
          testID="trace-pad"
          accessible
          role="img"
          aria-label={t('trace.pad')}
          collapsable={false}
        >
          <StrokeCanvas strokes={strokes} size={size}>
            {children}
            <AnimatedPath stroke={palette.accent} animatedProps={lineProps} />
          </StrokeCanvas>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
