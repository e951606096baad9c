import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { springs } from '../../config/theme.ts';

/** Longer than the activation distances of the pager and of a zoomed photo, whose gestures therefore take precedence. */
const ACTIVATION_DISTANCE = 24;
const DISMISSAL_DISTANCE = 120;
/** In points per second. */
const DISMISSAL_VELOCITY = 900;

/** Fills its parent, and moves `children` with a downward drag. */
export function SwipeDownDismissal({
  onDismiss,
  children,
}: {
  onDismiss: () => void;
  children: ReactNode;
}): ReactElement {
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));

  const swipe = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onChange(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      if (isCompleted && (translationY > DISMISSAL_DISTANCE || velocityY > DISMISSAL_VELOCITY)) scheduleOnRN(onDismiss);
      else dragDistance.set(withSpring(0, springs.sheet));
    });

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[styles.content, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
