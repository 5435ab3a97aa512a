import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';

const ACTIVATION_DISTANCE = 16;
const PAGE_CHANGE_DISTANCE = 60;
const ENTRY_OFFSET = 120;
/** Leaves the left edge to the system's back gesture. */
const BACK_GESTURE_WIDTH = 24;

interface PagerProps {
  pageCount: number;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  /** The page at `pageIndex`. */
  children: ReactNode;
}

/** Shows one page, which follows a horizontal swipe. A new page slides in from its own side. */
export function Pager({ pageCount, pageIndex, onPageChange, children }: PagerProps): ReactNode {
  const offset = useSharedValue(0);
  const previousIndex = useRef(pageIndex);

  useLayoutEffect(() => {
    const startOffset = Math.sign(pageIndex - previousIndex.current) * ENTRY_OFFSET;
    previousIndex.current = pageIndex;
    offset.set(
      withSequence(
        withTiming(startOffset, { duration: 0 }),
        withTiming(0, { duration: DURATION_MS.fade }),
      ),
    );
  }, [pageIndex, offset]);

  const swipeGesture = Gesture.Pan()
    .withTestId('pager-gesture')
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }) => {
      const nextIndex = pageIndex - Math.sign(translationX);
      const hasNextPage = nextIndex >= 0 && nextIndex < pageCount;
      if (hasNextPage && Math.abs(translationX) > PAGE_CHANGE_DISTANCE)
        scheduleOnRN(onPageChange, nextIndex);
      else offset.set(withTiming(0, { duration: DURATION_MS.fade }));
    });

  const pageStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <Animated.View style={[styles.page, pageStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, gap: SPACING.xl } });
