import { useEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A reported offset this far from the requested one is the user's scrolling, or a screen reader's. */
const MAX_DRIFT_POINTS = 12;
const RESUME_DELAY_MS = 600;
/** Keeps the first frame after the app was in the background from jumping ahead. */
const MAX_FRAME_MS = 50;

interface AutoscrollOptions {
  isRunning: boolean;
  pointsPerSecond: number;
  onEndReached: () => void;
}

/** Scrolls on the UI thread. A touch holds it, and it continues from wherever the user scrolled to. */
export function useAutoscroll({ isRunning, pointsPerSecond, onEndReached }: AutoscrollOptions) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const viewportHeight = useSharedValue(0);
  const isPressed = useSharedValue(false);
  const isDragged = useSharedValue(false);
  const remainingDelayMs = useSharedValue(0);

  const handleScroll = useAnimatedScrollHandler({
    onBeginDrag: () => isDragged.set(true),
    onEndDrag: () => isDragged.set(false),
    onScroll: ({ contentOffset }) => {
      const isUserScroll =
        isDragged.get() ||
        remainingDelayMs.get() > 0 ||
        Math.abs(contentOffset.y - offset.get()) > MAX_DRIFT_POINTS;
      if (!isUserScroll) return;
      offset.set(contentOffset.y);
      remainingDelayMs.set(RESUME_DELAY_MS);
    },
  });

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (isPressed.get() || isDragged.get() || contentHeight.get() === 0 || viewportHeight.get() === 0) return;
    const frameMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
    if (remainingDelayMs.get() > 0) {
      remainingDelayMs.set(remainingDelayMs.get() - frameMs);
    } else if (offset.get() >= contentHeight.get() - viewportHeight.get()) {
      scheduleOnRN(onEndReached);
    } else {
      offset.set(offset.get() + (pointsPerSecond * frameMs) / 1_000);
      scrollTo(scrollRef, 0, offset.get(), false);
    }
  }, false);

  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);

  return {
    scrollViewProps: {
      ref: scrollRef,
      onScroll: handleScroll,
      onLayout: (event: LayoutChangeEvent) => viewportHeight.set(event.nativeEvent.layout.height),
      onContentSizeChange: (_: number, height: number) => contentHeight.set(height),
    },
    pressProps: { onPressIn: () => isPressed.set(true), onPressOut: () => isPressed.set(false) },
  };
}
