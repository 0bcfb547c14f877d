import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 14;
const MIN_SWIPE_DISTANCE = 60;
/** A flick counts as far as it would travel in this time. */
const FLICK_SECONDS = 0.08;
/** The fraction of the finger's movement that the content follows. */
const FOLLOW_RATIO = 0.4;

interface SwipeAreaProps {
  /** Receives 1 for a swipe to the left, and -1 for a swipe to the right. */
  onSwipe: (step: -1 | 1) => void;
  children: ReactNode;
}

export function SwipeArea({ onSwipe, children }: SwipeAreaProps) {
  const offsetX = useSharedValue(0);
  const followStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX * FOLLOW_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_SECONDS;
      if (!isCompleted || Math.abs(distance) < MIN_SWIPE_DISTANCE) return;
      // The next song enters from the opposite side.
      offsetX.set(-offsetX.get());
      scheduleOnRN(onSwipe, distance < 0 ? 1 : -1);
    })
    .onFinalize(() => offsetX.set(withTiming(0, { duration: 140 })));

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[styles.area, followStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
