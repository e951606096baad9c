import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { springs } from '../config/theme.ts';
import { playPressHaptic } from '../utils/haptics.ts';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  onPress: () => void;
  /** Use 0.98 for a full-width card or row. */
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button role, a spring on press and a light haptic. */
export function Touchable({ onPress, pressedScale = 0.96, style, ...pressableProps }: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    playPressHaptic();
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      style={[style, animatedStyle]}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(pressedScale, springs.press))}
      onPressOut={() => scale.set(withSpring(1, springs.press))}
    />
  );
}
